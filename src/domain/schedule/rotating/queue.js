import meanBy from 'lodash/meanBy.js';
import { ANY } from './roles.js';

/**
 * Tracks, round by round, whose turn it is. For each player it holds:
 * - `load`: matches played, except that someone who arrives starts level with the others;
 * - `recent`: matches played since the latest arrival;
 * - `wait`: rounds sat out in a row;
 * - `isNew`: came with the latest arrival;
 * - `owed`: has arrived or returned, and has not played since.
 */
function createQueue(playerCount) {
  const turns = Array.from({ length: playerCount }, () => ({
    load: 0,
    recent: 0,
    wait: 0,
    isNew: false,
    owed: false,
    away: false,
  }));

  /** The usual load, but never so high that the match they are owed puts them two ahead. */
  function startingLoad(peers, share) {
    const usual = peers.length > 0 ? meanBy(peers, peer => turns[peer].load) : 0;
    return Math.max(Math.floor(usual), Math.min(Math.round(usual), Math.ceil(usual + share) - 1));
  }

  function openRound(present, seatCount, roles) {
    const stayers = present.filter(player => !turns[player].away);
    const arrivals = present.filter(player => turns[player].away);
    const share = Math.max(0, seatCount - arrivals.length) / Math.max(1, stayers.length);
    for (const player of arrivals) {
      const peers = stayers.filter(peer => roles[player] !== ANY && roles[peer] === roles[player]);
      turns[player].load = startingLoad(peers.length > 0 ? peers : stayers, share);
      turns[player].owed = true;
    }
    turns.forEach((turn, player) => {
      turn.away = !present.includes(player);
      if (arrivals.length > 0) Object.assign(turn, { recent: 0, isNew: arrivals.includes(player) });
    });
  }

  function closeRound(lineUp) {
    turns.forEach((turn, player) => {
      const plays = lineUp.includes(player);
      turn.wait = plays || turn.away ? 0 : turn.wait + 1;
      if (plays) {
        turn.load++;
        turn.recent++;
        turn.owed = false;
      }
    });
  }

  return { turns, openRound, closeRound };
}

/** The queue as it stands after the rounds in `history`. */
export function queueAfter({ history, attendance, positions }) {
  const queue = createQueue(positions.length);
  history.forEach((lineUp, round) => {
    queue.openRound([...new Set([...attendance[round], ...lineUp])], lineUp.length, positions);
    queue.closeRound(lineUp);
  });
  return queue;
}
