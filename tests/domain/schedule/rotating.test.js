import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { lineUpsOf, rotating, start } from '../../../bench/schedule/evenings.mjs';
import { greedySchedule } from '../../../bench/schedule/greedy.mjs';
import { hasFairRests, keepsPromises, measure } from '../../../bench/schedule/measure.mjs';
import { ALL_SIZES } from '../../../bench/schedule/sizes.mjs';
import { waitLimit } from '../../../src/domain/schedule/attendance.js';
import { describeFairness, generateSchedule } from '../../../src/domain/schedule/index.js';
import { expectPlayable, frozen, withPositions } from './checks.js';

const requests = fc
  .tuple(fc.constantFrom(...ALL_SIZES), fc.nat(29), fc.oneof(fc.integer(), fc.string()))
  .map(([size, fewer, seed]) => ({ ...size, rounds: 30 - fewer, seed }));

test.each([
  [8, 2, 0],
  [12, 2, 1],
  [7, 1, 2],
  [16, 2, 2],
  [9, 1, 3],
  [24, 1, 6],
])('%i players on %i courts wait at most %i rounds', (players, courts, limit) => {
  expect(waitLimit(players, courts)).toBe(limit);
});

test('any request gets full courts, even rests, short waits and evenly used partners', () => {
  const isFair = request => {
    const session = start(frozen(rotating(request)));
    expectPlayable(session);
    expect(session.matches).toHaveLength(request.rounds * request.courts);
    return keepsPromises(request, measure(request, lineUpsOf(session)));
  };
  fc.assert(fc.property(requests, isFair), { seed: 1, numRuns: 150 });
});

test('partners and opponents repeat less than with plain greedy, in the opening too', () => {
  const sample = fc.sample(requests, { seed: 2, numRuns: 60, unbiased: true });
  const [ours, greedy] = [generateSchedule, greedySchedule].map(generate =>
    sample.map(request => measure(request, lineUpsOf(generate(rotating(request))))),
  );
  for (const figure of ['partners', 'opponents', 'openingOpponents']) {
    expect(sumBy(ours, figure)).toBeLessThan(sumBy(greedy, figure));
  }
});

test.each([
  ['bbbfeeee', 0],
  ['fffffee-eb', 0],
  ['bbbfeeeeeee', 1],
  ['eeeeeeeffffff', 1],
])('with positions %s, %i of the "either" players must change role', (letters, changing) => {
  const size = { players: letters.length, courts: 2 };
  const session = start(withPositions(rotating(size), letters));
  expectPlayable(session);
  expect(hasFairRests(size, measure(size, lineUpsOf(session)))).toBe(true);
  const sides = session.matches.flatMap(match => [match.sideA, match.sideB]);
  const playsBoth = ({ id }) => [0, 1].every(place => sides.some(side => side[place] === id));
  expect(session.entrants.filter(playsBoth)).toHaveLength(changing);
});

test.each([
  [{ players: 4, courts: 1, rounds: 9 }, 12],
  [{ players: 8, courts: 2, rounds: 10 }, 12],
  [{ players: 10, courts: 2, split: true }, 11],
  [{ players: 13, courts: 3, rounds: 8, split: true }, 4],
])('%o repeats only the %i partners that it must, and none twice running', (request, repeats) => {
  const session = start(rotating(request));
  expect(describeFairness(session)).toMatchObject({
    repeatedPartners: repeats,
    unavoidableRepeats: repeats,
  });
  expect(measure(request, lineUpsOf(session)).partnersTwiceRunning).toBe(0);
});

test.each([14, 44])('the seed alone decides the schedule of %i players', players => {
  const withSeed = seed => generateSchedule(rotating({ players, courts: 3, seed }));
  expect(withSeed('a')).toEqual(withSeed('a'));
  expect(withSeed('a')).not.toEqual(withSeed('b'));
});

test('ids may be any text', () => {
  const ids = ['__proto__', 'constructor', '葵 🎾', '0', 'a,b'];
  const session = start({ pairing: 'rotating', courts: 1, entrants: ids.map(id => ({ id })) });
  expect(describeFairness(session)).toMatchObject({ fewestMatches: 3, repeatedPartners: 0 });
});
