import sortBy from 'lodash/sortBy.js';
import { isStarted, playersOf, playsIn } from '../../../src/domain/matches.js';
import { scheduleProblem } from '../../../src/domain/operations/integrity.js';
import { isAway } from '../../../src/domain/schedule/index.js';

export function frozen(value) {
  Object.values(value)
    .filter(part => part && typeof part === 'object')
    .forEach(frozen);
  return Object.freeze(value);
}

/** Gives the entrants positions, one letter each. Any other letter leaves the position unset. */
export const withPositions = (input, letters) => ({
  ...input,
  positionSplit: true,
  entrants: input.entrants.map((entrant, index) => ({
    ...entrant,
    position: { b: 'back', f: 'front', e: 'either' }[letters[index]] ?? null,
  })),
});

export const withAbsence = (input, id, span) => ({
  ...input,
  entrants: input.entrants.map(one => (one.id === id ? { ...one, away: [span] } : one)),
});

export const entrantOf = ({ entrants }, id) => entrants.find(entrant => entrant.id === id);

export const roundsOf = ({ matches }, id) =>
  matches.filter(match => playsIn(match, id)).map(match => match.round);

export const matchesIn = ({ matches }, round) => matches.filter(match => match.round === round);

/** What every schedule must satisfy, whatever led to it. */
export function expectPlayable(session) {
  const { error, matches, positionSplit } = session;
  expect(error).toBeUndefined();
  expect(scheduleProblem(session, matches)).toBeNull();
  const ids = list => list.map(match => match.id);
  expect(ids(matches)).toEqual(ids(sortBy(matches, 'round', 'court')));
  const misplaces = match =>
    playersOf(match).some((id, seat) => {
      const entrant = entrantOf(session, id);
      const isOutOfPosition = positionSplit && entrant.position === ['front', 'back'][seat % 2];
      return isOutOfPosition || isAway(entrant, match.round);
    });
  expect(matches.filter(match => !isStarted(match) && misplaces(match))).toEqual([]);
}
