import fc from 'fast-check';
import set from 'lodash/set.js';
import { fixed, rotating, start } from '../../../bench/schedule/evenings.mjs';
import {
  describeFairness,
  generateSchedule,
  newMatch,
  positionBalance,
  replanSchedule,
} from '../../../src/domain/schedule/index.js';
import { withAbsence, withPositions } from './checks.js';

const [five, six, eight] = [5, 6, 8].map(players => rotating({ players, courts: 2 }));
const paired = (...ids) => ({ ...fixed(2, 1), pairs: ids.map(entrantIds => ({ entrantIds })) });

test.each([
  ["Pairing must be 'fixed' or 'rotating'", undefined],
  ['Courts must be a whole number from 1 to 8', { ...eight, courts: 9 }],
  ['Courts must be a whole number from 1 to 8', { ...eight, courts: 1.5 }],
  ['Rounds must be a whole number from 1 to 30', { ...eight, rounds: 0 }],
  ['The seed must be a number or a string', { ...eight, seed: {} }],
  ['At least 2 pairs and at least 4 players are required', rotating({ players: 3, courts: 1 })],
  ['At least 2 pairs and at least 4 players are required', fixed(1, 1)],
  ['at most 48 players', rotating({ players: 49, courts: 1 })],
  ['A player is listed twice', { ...eight, entrants: [...eight.entrants, eight.entrants[0]] }],
  ['The rounds that P1 is away', withAbsence(eight, 'e1', { from: 'soon' })],
  ["Needs equal back and front players (or 'either')", withPositions(eight, 'bbbfffff')],
  ["Needs equal back and front players (or 'either')", withPositions(five, 'bbfff')],
  ["Needs equal back and front players (or 'either')", withPositions(fixed(2, 1), 'bbbf')],
  ['P1 and P3 are both back players', withPositions(fixed(2, 1), 'bfbf')],
  [
    'Fixed pairing needs an even number of selected players',
    { ...fixed(2, 1), entrants: five.entrants },
  ],
  ['Every pair needs two of the selected players', paired(['e1', 'e2'], ['e3', 'e10'])],
  ['P2 is paired more than once', paired(['e1', 'e2'], ['e2', 'e3'])],
  ['P3 needs a partner', paired(['e1', 'e2'])],
])('refuses with "%s"', (message, input) => {
  expect(generateSchedule(input)).toEqual({ error: expect.stringContaining(message) });
});

test('no value in any field makes planning throw', () => {
  const fields = (
    'pairing courts rounds seed fromRound positionSplit entrants entrants.0 entrants.0.id ' +
    'entrants.0.position entrants.0.away entrants.0.away.0 entrants.0.away.0.from pairs pairs.0 ' +
    'pairs.0.entrantIds matches matches.0 matches.0.round matches.0.sideA matches.0.state'
  ).split(' ');
  const answers = (isFixed, field, value) => {
    const input = set(
      start(isFixed ? fixed(3, 1) : rotating({ players: 5, courts: 1 })),
      field,
      value,
    );
    return [generateSchedule(input), replanSchedule(input)].every(
      ({ error, matches }) => typeof error === 'string' || matches.length > 0,
    );
  };
  const values = fc.oneof(fc.anything(), fc.integer({ min: -1, max: 40 }));
  fc.assert(fc.property(fc.boolean(), fc.constantFrom(...fields), values, answers), {
    seed: 5,
    numRuns: 300,
  });
});

test('the balance says which position is short, and counts no position as either', () => {
  expect(positionBalance(withPositions(six, 'bffff-').entrants)).toEqual({
    backs: 1,
    fronts: 4,
    eithers: 1,
    missing: { position: 'back', count: 2 },
  });
  expect(positionBalance(withPositions(six, 'bbbfe-').entrants).missing).toBeNull();
});

test('the fairness figures count repeats and waits, but not rounds away', () => {
  const sides = { pairing: 'rotating', court: 1, sideA: ['e1', 'e2'], sideB: ['e3', 'e4'] };
  const matches = [1, 2, 3].map(round => newMatch({ ...sides, round }));
  expect(matches[2].id).toBe('3_e1_e2_e3_e4');
  expect(describeFairness(withAbsence({ ...five, matches }, 'e5', { from: 1, to: 1 }))).toEqual({
    rounds: 3,
    courtsUsed: 1,
    fewestMatches: 0,
    mostMatches: 3,
    repeatedPartners: 4,
    unavoidableRepeats: 0,
    mostOpposed: 3,
    longestWait: 2,
  });
  expect(describeFairness(start(fixed(5, 2)))).toEqual({
    rounds: 5,
    courtsUsed: 2,
    fewestMatches: 4,
    mostMatches: 4,
    repeatedPartners: 0,
    unavoidableRepeats: 0,
    mostOpposed: 1,
    longestWait: 1,
  });
});
