import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import { playersOf } from '../../matches.js';
import { isAway } from '../attendance.js';
import { ANY, roleOf } from './roles.js';

/** Restates a request in the search's terms, where a player is their place among the entrants. */
export function describeEvening({
  entrants,
  matches,
  firstOpenRound,
  rounds,
  courts,
  positionSplit,
  random,
}) {
  const players = range(entrants.length);
  const playerOf = new Map(entrants.map((entrant, player) => [entrant.id, player]));
  const byRound = groupBy(matches, 'round');
  const numbers = range(1, Math.max(rounds + 1, firstOpenRound));
  const lineUps = numbers.map(round =>
    (byRound[round] ?? []).flatMap(playersOf).map(id => playerOf.get(id)),
  );
  return {
    positions: entrants.map(entrant => (positionSplit ? roleOf(entrant) : ANY)),
    split: positionSplit,
    attendance: numbers.map(round => players.filter(player => !isAway(entrants[player], round))),
    history: lineUps.slice(0, firstOpenRound - 1),
    draft: lineUps.slice(firstOpenRound - 1).filter(lineUp => lineUp.length > 0),
    courts,
    random,
  };
}
