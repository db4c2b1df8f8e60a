import { statSync } from 'node:fs';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { lineUpsOf, rotating, start } from '../../../bench/schedule/evenings.mjs';
import { keepsPromises, measure } from '../../../bench/schedule/measure.mjs';
import { ALL_SIZES, CLUB_GRID, isClubSize } from '../../../bench/schedule/sizes.mjs';
import { describeFairness, scheduleSteps } from '../../../src/domain/schedule/index.js';
import { readDesign, sizeKey } from '../../../src/domain/schedule/rotating/book.js';
import { DESIGNS } from '../../../src/domain/schedule/rotating/designs.js';
import { expectPlayable } from './checks.js';

test('the book is under 100 KB', () => {
  const file = require.resolve('../../../src/domain/schedule/rotating/designs.js');
  expect(statSync(file).size).toBeLessThan(100000);
});

test.each(Object.keys(DESIGNS))('every design for %s is playable and keeps the promises', key => {
  const size = ALL_SIZES.find(one => sizeKey(one) === key);
  const { players, courts, split } = size;
  const playsBoth = player => !split || (players % 2 === 1 && player === players - 1);
  const fits = (player, seat) =>
    player >= 0 && player < players && (playsBoth(player) || player % 2 === seat % 2);
  const isSound = lineUps =>
    lineUps.every(lineUp => new Set(lineUp.filter(fits)).size === 4 * courts) &&
    keepsPromises(size, measure(size, lineUps));
  const served = range(1, 31).filter(rounds => readDesign(size, rounds));
  expect(served).not.toEqual([]);
  expect(served.filter(rounds => isSound(readDesign(size, rounds)))).toEqual(served);
});

test('the default rounds of a club need no search, and repeat no partner unless split', () => {
  for (const size of ALL_SIZES.filter(isClubSize)) {
    const input = rotating({ ...size, rounds: undefined, seed: sizeKey(size) });
    const { done, value } = scheduleSteps(input).next();
    expect(done).toBe(true);
    expectPlayable({ ...input, ...value });
    expect(describeFairness({ ...input, ...value })).toMatchObject({
      rounds: size.players - 1,
      courtsUsed: size.courts,
      ...(!size.split && { repeatedPartners: 0 }),
    });
  }
});

test('opponents are spread evenly over the club grid, whenever the evening ends', () => {
  const survey = mostRounds =>
    CLUB_GRID.map(size => {
      const rounds = Math.min(mostRounds, size.players - 1);
      return measure(size, lineUpsOf(start(rotating({ ...size, rounds }))));
    });
  expect(sumBy(survey(30), 'opponents')).toBeLessThanOrEqual(49);
  expect(sumBy(survey(30), 'openingOpponents')).toBeLessThanOrEqual(100);
  expect(sumBy(survey(8), 'opponents')).toBeLessThanOrEqual(44);
  expect(sumBy(survey(8), 'partners')).toBe(0);
});

test.each([4, 5, 8, 9, 12, 13, 16, 17, 20, 21, 24, 25, 28, 29, 32])(
  '%i players on full courts face nobody more than twice',
  players => {
    expect(describeFairness(start(rotating({ players, courts: 8 }))).mostOpposed).toBe(2);
  },
);

test('the measure counts what an unfair schedule gets wrong', () => {
  const sameFour = [0, 1, 2, 3];
  expect(measure({ players: 5 }, [sameFour, sameFour])).toMatchObject({
    partners: 2,
    partnersTwiceRunning: 2,
    opponents: 4,
    spread: 2,
    wait: 2,
  });
});
