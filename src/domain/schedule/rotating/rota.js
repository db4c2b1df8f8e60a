import isEqual from 'lodash/isEqual.js';
import meanBy from 'lodash/meanBy.js';
import sortBy from 'lodash/sortBy.js';
import zip from 'lodash/zip.js';
import { waitLimit } from '../attendance.js';
import { queueAfter } from './queue.js';
import {
  ANY,
  BACK,
  FRONT,
  alternateRoles,
  assignRoles,
  fillableCourts,
  fitsSeat,
  withRole,
} from './roles.js';

/** What follows from who is present. A role with more players than the other must wait longer. */
function conditionsFor(present, { positions, split, courts, history }) {
  const roles = split ? assignRoles(present, positions, history) : positions;
  const courtCount = fillableCourts(present, positions, courts);
  const count = role => withRole(present, roles, role).length;
  const crowds = [2 * count(BACK) + count(ANY), 2 * count(FRONT) + count(ANY), present.length];
  const limits = roles.map(role => waitLimit(crowds[role], courtCount));
  return { present, roles, limits, seatCount: 4 * courtCount };
}

/** Orders players by their right to a seat. Between equals, either choice is fair. */
function byClaim(turns, limits) {
  const isDue = player => turns[player].wait > 0 && turns[player].wait >= limits[player];
  return (one, other) =>
    turns[other].owed - turns[one].owed ||
    isDue(other) - isDue(one) ||
    turns[one].load - turns[other].load;
}

/** Alternates backs and fronts, so that wherever the line is cut, few have to change role. */
function interleaveRoles(line, roles, turns) {
  const groups = [BACK, FRONT].map(role => withRole(line, roles, role));
  const neediestFirst = sortBy(groups, group => meanBy(group, player => turns[player].load));
  const mixed = zip(...neediestFirst)
    .flat()
    .filter(player => player !== undefined);
  return line.map(player => (roles[player] === ANY ? player : mixed.shift()));
}

function pickPlayers({ present, roles, limits, seatCount }, turns, { positions, split }) {
  const claim = byClaim(turns, limits);
  // Whoever plays both roles has twice the partners to choose from, so a spare match is theirs.
  const playsBoth = player => roles[player] === ANY;
  const line = [...present].sort(
    (one, other) =>
      claim(one, other) ||
      turns[one].recent - turns[other].recent ||
      playsBoth(other) - playsBoth(one) ||
      turns[other].wait - turns[one].wait ||
      one - other,
  );
  if (!split) return line.slice(0, seatCount);
  const mixed = interleaveRoles(line, roles, turns);
  const room = [seatCount / 2, seatCount / 2, seatCount];
  const playing = [...mixed]
    .sort((one, other) => claim(one, other) || mixed.indexOf(one) - mixed.indexOf(other))
    .filter(player => room[positions[player]]-- > 0)
    .slice(0, seatCount);
  return alternateRoles(playing, positions, roles);
}

function isFairLineUp(lineUp, { present, roles, limits, seatCount }, turns) {
  const claim = byClaim(turns, limits);
  const mayRest = one => lineUp.every(player => claim(player, one) <= 0);
  return (
    lineUp?.length === seatCount &&
    lineUp.every((player, seat) => present.includes(player) && fitsSeat(roles[player], seat)) &&
    present.every(player => lineUp.includes(player) || mayRest(player))
  );
}

/**
 * Decides who plays and who rests in each round after the history. The evening's `draft` is
 * followed for as long as it is fair. Each round records what the search needs to keep it so:
 * the queue's `turns` after it, and `limits`, the longest wait that each player may have by then.
 */
export function* planRota(evening) {
  const { history, attendance, draft } = evening;
  const { turns, openRound, closeRound } = queueAfter(evening);
  const rota = [];
  let conditions = null;
  let drafted = true;
  for (const present of attendance.slice(history.length)) {
    if (!isEqual(present, conditions?.present)) {
      conditions = conditionsFor(present, evening);
    }
    openRound(present, conditions.seatCount, conditions.roles);
    drafted = drafted && isFairLineUp(draft[rota.length], conditions, turns);
    const lineUp = drafted ? draft[rota.length] : pickPlayers(conditions, turns, evening);
    const limits = conditions.limits.map((limit, player) => (turns[player].owed ? 0 : limit));
    closeRound(lineUp);
    rota.push({ ...conditions, lineUp, drafted, limits, turns: turns.map(turn => ({ ...turn })) });
    yield;
  }
  return rota;
}
