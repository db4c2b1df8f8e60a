// Regret is what the book minimises: how unfair a schedule is, weighed by how often it is asked for.
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { lineUpsOf, rotating } from '../../bench/schedule/evenings.mjs';
import { greedySchedule } from '../../bench/schedule/greedy.mjs';
import { isFairer, keepsPromises, measureEachRound } from '../../bench/schedule/measure.mjs';
import { isClubSize } from '../../bench/schedule/sizes.mjs';
import { LIMITS } from '../../src/domain/limits.js';
import { defaultRounds } from '../../src/domain/schedule/index.js';

const FLAWS = { partners: 60, partnersTwiceRunning: 10, opponents: 6, openingOpponents: 1 };
/** The search steps whose wait counts as much as the smallest flaw. */
export const STEPS_PER_FLAW = 5e5;
/** For a schedule that most runs of the baseline beat. */
export const BEHIND_GREEDY = 1e5;
const GREEDY_RUNS = 7;
export const BROKEN_PROMISE = 1e9;

const USUAL_ROUNDS = { min: 5, max: 12 };
const PLAYERS_PER_CROWDED_COURT = 8;
const DEMAND = { defaultRounds: 10, usualRounds: 5, split: 0.5, large: 0.25, crowded: 0.3 };

/** The default rounds of a club are promised at once, so they must be in the book. */
export const isRequired = (size, rounds) =>
  isClubSize(size) && rounds === defaultRounds(size.players);

/** A guess at how often a request is made, against 1 for a club that asks for many rounds. */
export function demandFor(size, rounds) {
  const applies = {
    defaultRounds: rounds === defaultRounds(size.players),
    usualRounds: USUAL_ROUNDS.min <= rounds && rounds <= USUAL_ROUNDS.max,
    split: size.split,
    large: !isClubSize(size),
    crowded: size.players > PLAYERS_PER_CROWDED_COURT * size.courts,
  };
  return Object.keys(DEMAND).reduce((demand, key) => demand * (applies[key] ? DEMAND[key] : 1), 1);
}

/** Returns a function that gives line-ups their `regrets`: one for stopping after each round. */
export function createJudge(size) {
  const rivals = times(GREEDY_RUNS, seed => {
    const schedule = greedySchedule(rotating({ ...size, rounds: LIMITS.rounds.max, seed }));
    return measureEachRound(size, lineUpsOf(schedule));
  });
  const demands = times(LIMITS.rounds.max, last => demandFor(size, last + 1));
  // A rival that lets some play two matches more than others has an easier task, and does not count.
  const rivalsAhead = (figures, last) =>
    rivals.filter(rival => rival[last].spread <= 1 && isFairer(rival[last], figures)).length;
  const regretOf = (figures, last) =>
    (keepsPromises(size, figures) ? 0 : BROKEN_PROMISE) +
    (rivalsAhead(figures, last) > GREEDY_RUNS / 2 ? BEHIND_GREEDY : 0) +
    demands[last] * sumBy(Object.keys(FLAWS), flaw => FLAWS[flaw] * figures[flaw]);
  return lineUps => ({
    lineUps,
    regrets: measureEachRound(size, lineUps.slice(0, LIMITS.rounds.max)).map(regretOf),
  });
}
