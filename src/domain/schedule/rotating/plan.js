import { defaultRounds, isAway, usableCourts } from '../attendance.js';
import { lastRound, newMatch, playersOf } from '../match.js';
import { shuffled } from '../random.js';
import { TOO_FEW_ERROR } from '../validate.js';

export function* planRotating({ entrants, courts, rounds, matches, firstOpenRound, random }) {
  const total = rounds ?? (lastRound(matches) || defaultRounds(entrants.length));
  const result = matches.filter(match => match.round < firstOpenRound);
  const played = id => result.filter(match => playersOf(match).includes(id)).length;
  for (let round = firstOpenRound; round <= total; round++) {
    const present = entrants.filter(entrant => !isAway(entrant, round)).map(({ id }) => id);
    if (present.length < 4) return { error: TOO_FEW_ERROR };
    const queue = shuffled(present, random).sort((a, b) => played(a) - played(b));
    for (let court = 1; court <= usableCourts(present.length, courts); court++) {
      const sides = { sideA: queue.splice(0, 2), sideB: queue.splice(0, 2) };
      result.push(newMatch({ pairing: 'rotating', round, court, ...sides }));
    }
    yield;
  }
  return { matches: result };
}
