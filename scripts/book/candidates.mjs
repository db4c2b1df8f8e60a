// Finds the designs of one size that may be worth a place in the book.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import { LIMITS } from '../../src/domain/limits.js';
import {
  createRandom,
  defaultRounds,
  runSteps,
  shuffled,
} from '../../src/domain/schedule/index.js';
import { searchDesign, sizeKey } from '../../src/domain/schedule/rotating/book.js';
import { OPENING_ROUNDS } from '../../src/domain/schedule/rotating/scopes.js';
import {
  BEHIND_GREEDY,
  BROKEN_PROMISE,
  STEPS_PER_FLAW,
  createJudge,
  demandFor,
  isRequired,
} from './regret.mjs';
import { ringDesign } from './ring.mjs';

const MOST_ROUNDS = LIMITS.rounds.max;

/** With more players to a court than this, annealing does as well as a ring. */
const RING_PLAYERS_PER_COURT = 7;
const RINGS_PER_DEMAND = 5;
const MOST_RINGS = 60;
const REORDERINGS = 500;
const RECASTINGS = 100;

/** A try searches afresh, then goes over that result as a whole with a multiple of the effort. */
const FRESH_EFFORT = 2;
const POLISH_EFFORT = 8;
const TRIES_PER_DEMAND = 0.8;
const TRIES_BEHIND_GREEDY = 4;
const TRIES_FOR_A_PROMISE = 200;

const bestFor = (designs, rounds) => minBy(designs, ({ regrets }) => regrets[rounds - 1]);

/** Swaps rounds at random, and keeps each swap that is no worse for a schedule of `rounds`. */
function reordered(lineUps, rounds, judge, random) {
  const pick = () => Math.floor(random() * lineUps.length);
  return range(REORDERINGS).reduce(
    best => {
      const [one, other] = [pick(), pick()];
      const order = best.order.with(one, best.order[other]).with(other, best.order[one]);
      return bestFor([{ ...judge(order), order }, best], rounds);
    },
    { ...judge(lineUps), order: lineUps },
  );
}

function* findRings(size, judge, random) {
  const { players, courts, split } = size;
  if (players > RING_PLAYERS_PER_COURT * courts || (split && players % 2 === 1)) return;
  const wanted = Math.min(MOST_RINGS, RINGS_PER_DEMAND * demandFor(size, defaultRounds(players)));
  const rings = [];
  while (rings.length < wanted) {
    const ring = ringDesign(size, random);
    if (!ring) break;
    rings.push(ring);
  }
  for (const aim of rings.length > 0 ? [OPENING_ROUNDS, defaultRounds(players)] : []) {
    const rounds = Math.min(aim, rings[0].length);
    yield bestFor(
      rings.map(ring => reordered(ring, rounds, judge, random)),
      rounds,
    );
  }
}

/** The same rounds again and again, each time played by whichever cast follows on best. */
function replayed({ players, split }, opening, judge, random) {
  const recast = () => {
    const cast = shuffled(range(split ? Math.floor(players / 2) : players), random);
    const understudy = player =>
      split ? 2 * (cast[player >> 1] ?? player >> 1) + (player & 1) : cast[player];
    return opening.lineUps.map(lineUp => lineUp.map(understudy));
  };
  let design = opening;
  while (design.lineUps.length < MOST_ROUNDS) {
    const { lineUps } = design;
    const options = times(RECASTINGS, () => judge([...lineUps, ...recast()]));
    design = bestFor(options, options[0].lineUps.length);
  }
  return design;
}

/** The `designs` on offer, and the `regrets` of leaving each number of rounds to the device. */
export function findCandidates(size) {
  const judge = createJudge(size);
  const random = createRandom(sizeKey(size));
  const search = (rounds, options) => {
    const { lineUps } = runSteps(searchDesign(size, rounds, { random, ...options }));
    return judge([...(options.history ?? []), ...lineUps]);
  };

  const onDevice = times(MOST_ROUNDS, last => runSteps(searchDesign(size, last + 1)));
  const designs = onDevice.map(({ lineUps }) => judge(lineUps));
  const regrets = onDevice.map(({ spent }, last) =>
    isRequired(size, last + 1)
      ? BROKEN_PROMISE
      : designs[last].regrets[last] + spent / STEPS_PER_FLAW,
  );

  for (const ring of findRings(size, judge, random)) {
    const history = ring.lineUps;
    const longer = range(history.length + 1, MOST_ROUNDS + 1, 1);
    designs.push(judge(history), ...longer.map(rounds => search(rounds, { history })));
  }

  for (const rounds of range(MOST_ROUNDS, 0)) {
    const triesDue = () => {
      const regret = bestFor(designs, rounds).regrets[rounds - 1];
      if (regret >= BROKEN_PROMISE) return TRIES_FOR_A_PROMISE;
      // A search that stopped early had reached the floor.
      const isOpen =
        regret > 0 && (isRequired(size, rounds) || onDevice[rounds - 1].spent > STEPS_PER_FLAW / 2);
      const forDemand = isOpen ? Math.floor(TRIES_PER_DEMAND * demandFor(size, rounds)) : 0;
      return forDemand + (regret >= BEHIND_GREEDY ? TRIES_BEHIND_GREEDY : 0);
    };
    for (let tries = 0; tries < triesDue(); tries++) {
      const fresh = search(rounds, { effort: FRESH_EFFORT });
      designs.push(fresh, search(rounds, { draft: fresh.lineUps, effort: POLISH_EFFORT }));
    }
  }

  const lap =
    (size.split ? (size.players * size.players) / 2 : size.players * (size.players - 1)) /
    (4 * size.courts);
  if (Number.isInteger(lap) && lap < MOST_ROUNDS) {
    designs.push(replayed(size, judge(bestFor(designs, lap).lineUps.slice(0, lap)), judge, random));
  }
  return { size, designs, regrets };
}
