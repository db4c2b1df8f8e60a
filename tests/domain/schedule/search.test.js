import { createHash } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { rotating } from '../../../bench/schedule/evenings.mjs';
import { hasFairRests, measure } from '../../../bench/schedule/measure.mjs';
import { ALL_SIZES } from '../../../bench/schedule/sizes.mjs';
import { createRandom, runSteps } from '../../../src/domain/schedule/index.js';
import { createBoard } from '../../../src/domain/schedule/rotating/board.js';
import { searchDesign } from '../../../src/domain/schedule/rotating/book.js';
import { describeEvening } from '../../../src/domain/schedule/rotating/evening.js';
import { planRota } from '../../../src/domain/schedule/rotating/rota.js';
import { createWalk } from '../../../src/domain/schedule/rotating/walk.js';

const eveningOf = size =>
  describeEvening({ ...rotating(size), rounds: 30, matches: [], firstOpenRound: 1 });

test('the search starts from fair rests at every size', () => {
  const startsFair = size => {
    const lineUps = runSteps(planRota(eveningOf(size))).map(round => round.lineUp);
    return hasFairRests(size, measure(size, lineUps));
  };
  expect(ALL_SIZES.filter(size => !startsFair(size))).toEqual([]);
});

test.each([
  { players: 11, courts: 2 },
  { players: 17, courts: 1 },
  { players: 10, courts: 2, split: true },
  { players: 15, courts: 2, split: true },
])('a wild walk over %o keeps the rests fair and the running cost exact', size => {
  const evening = { ...eveningOf(size), random: createRandom('walk') };
  const rota = runSteps(planRota(evening));
  const board = runSteps(createBoard(evening, rota));
  const before = [...board.seats];
  createWalk(board, rota, evening).advance(2e5, { odds: 0.9, mendingOdds: 0.9, partnerWeight: 1 });
  expect(board.seats).not.toEqual(before);

  const lineUps = chunk(board.seats, 4 * size.courts);
  expect(hasFairRests(size, measure(size, lineUps))).toBe(true);
  const walked = rota.map((round, at) => ({ ...round, lineUp: lineUps[at], drafted: true }));
  expect(board.cost).toEqual(runSteps(createBoard(evening, walked)).cost);
});

test('a search comes in many slices, and two can run side by side', () => {
  const search = () => searchDesign({ players: 22, courts: 5 }, 12);
  const [one, other] = [search(), search()];
  expect(range(150).some(() => one.next().done || other.next().done)).toBe(false);
  expect(runSteps(one)).toEqual(runSteps(search()));
});

// The book leaves out what the search does well. If this fails, run `npm run book`, then update it.
test('the search still finds what it found when the book was built', () => {
  const found = [
    { players: 19, courts: 3, split: false },
    { players: 14, courts: 3, split: true },
    { players: 27, courts: 6, split: true },
  ].map(size => runSteps(searchDesign(size, 26)).lineUps);
  expect(createHash('sha1').update(String(found)).digest('hex')).toBe(
    'c73e959e86ce415b9d6fccb366a52ad3793b062a',
  );
});
