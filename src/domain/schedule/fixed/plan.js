import { isAway, leavingRound } from '../attendance.js';
import { newMatch, playersOf } from '../match.js';

export function* planFixed({ entrants, pairs, courts, matches, firstOpenRound }) {
  yield;
  const result = matches.filter(match => match.round < firstOpenRound);
  const members = match => entrants.filter(entrant => playersOf(match).includes(entrant.id));
  let left = pairs
    .flatMap((a, i) => pairs.slice(i + 1).map(b => ({ sideA: a.entrantIds, sideB: b.entrantIds })))
    .map(sides => newMatch({ pairing: 'fixed', ...sides }))
    .filter(match => !result.some(kept => kept.id === match.id));
  for (let round = firstOpenRound; left.length > 0; round++) {
    const busy = [];
    left = left.filter(match => {
      if (members(match).some(entrant => leavingRound(entrant) <= round)) return false;
      const blocked = members(match).some(one => busy.includes(one) || isAway(one, round));
      if (blocked || busy.length === courts * 4) return true;
      busy.push(...members(match));
      result.push({ ...match, round, court: busy.length / 4 });
      return false;
    });
  }
  return { matches: result };
}
