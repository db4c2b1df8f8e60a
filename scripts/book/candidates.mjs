// Finds the designs of one size that may be worth a place in the book.
import range from 'lodash/range.js';
import { LIMITS } from '../../src/domain/limits.js';
import { createRandom, defaultRounds, runSteps } from '../../src/domain/schedule/index.js';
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
import { ringDesigns } from './ring.mjs';
import { bestFor, reordered, replayed } from './variations.mjs';

const ROUND_COUNTS = range(LIMITS.rounds.min, LIMITS.rounds.max + 1);

/** With more players to a court than this, annealing does as well as a ring. */
const RING_PLAYERS_PER_COURT = 6;
const RINGS_PER_DEMAND = 40;
const RING_PATIENCE_PER_DEMAND = 1e7;
const HIGHEST_RING_DEMAND = 10;

/** A try is the device's own search with another seed, and this many times the steps. */
const EFFORT = 4;
const TRIES_PER_DEMAND = 4;
const TRIES_BEHIND_GREEDY = 40;
const TRIES_FOR_A_PROMISE = 400;

const hasRolesFixed = ({ players, split }) => !split || players % 2 === 0;

function search(rounds, history, { size, judge, random }) {
  const { lineUps } = runSteps(searchDesign(size, rounds, { history, random, effort: EFFORT }));
  return judge([...history, ...lineUps]);
}

/** The best ring for a usual evening and for the default rounds, each also carried on by search. */
function designsFromRings(job) {
  const { size, judge, random } = job;
  const { players, courts } = size;
  if (players > RING_PLAYERS_PER_COURT * courts || !hasRolesFixed(size)) return [];
  const demand = Math.min(HIGHEST_RING_DEMAND, demandFor(size, defaultRounds(players)));
  const limits = { count: demand * RINGS_PER_DEMAND, patience: demand * RING_PATIENCE_PER_DEMAND };
  const rings = ringDesigns(size, random, limits);
  if (rings.length === 0) return [];
  // When several rest at a time, their turns fix the order of the rounds.
  const isOrderFree = players - 4 * courts <= 1;
  return [OPENING_ROUNDS, defaultRounds(players)].flatMap(aim => {
    const rounds = Math.min(aim, rings[0].length);
    const judged = rings.map(ring => (isOrderFree ? reordered(ring, rounds, job) : judge(ring)));
    const best = bestFor(judged, rounds);
    const longer = ROUND_COUNTS.slice(best.lineUps.length);
    return [best, ...longer.map(total => search(total, best.lineUps, job))];
  });
}

function designsFromReplay(designs, job) {
  const { players, courts, split } = job.size;
  const lap = (players * (split ? players / 2 : players - 1)) / (4 * courts);
  return hasRolesFixed(job.size) && ROUND_COUNTS.includes(lap)
    ? [replayed(bestFor(designs, lap).lineUps.slice(0, lap), job)]
    : [];
}

function triesDue(regret, demand) {
  if (regret >= BROKEN_PROMISE) return TRIES_FOR_A_PROMISE;
  if (regret >= BEHIND_GREEDY) return TRIES_BEHIND_GREEDY;
  return regret > 0 ? Math.floor(demand) * TRIES_PER_DEMAND : 0;
}

/** The `designs` on offer, and the `regrets` of leaving each number of rounds to the device. */
export function findCandidates(size) {
  const job = { size, judge: createJudge(size), random: createRandom(sizeKey(size)) };
  const onDevice = ROUND_COUNTS.map(rounds => {
    const { lineUps, spent } = runSteps(searchDesign(size, rounds));
    return { rounds, design: job.judge(lineUps), delay: spent / STEPS_PER_FLAW };
  });

  const designs = [...onDevice.map(({ design }) => design), ...designsFromRings(job)];
  for (const { rounds, delay } of [...onDevice].reverse()) {
    // A search that ended at once had reached the floor.
    const demand = delay < 1 ? 0 : demandFor(size, rounds);
    const regret = () => bestFor(designs, rounds).regrets[rounds - 1];
    for (let tries = 0; tries < triesDue(regret(), demand); tries++) {
      designs.push(search(rounds, [], job));
    }
  }
  designs.push(...designsFromReplay(designs, job));

  const regrets = onDevice.map(({ rounds, design, delay }) =>
    isRequired(size, rounds)
      ? BROKEN_PROMISE
      : design.regrets[rounds - 1] + demandFor(size, rounds) * delay,
  );
  return { size, designs, regrets };
}
