import { lastRoundOf, nextRound } from '../matches.js';
import { planFixed } from './fixed/plan.js';
import { inPlayingOrder } from './match.js';
import { createRandom } from './random.js';
import { planRotating } from './rotating/plan.js';
import { inputProblem } from './validate.js';

/** The first round that may be planned again. Those before it are under way. */
const firstOpenRound = (matches, fromRound) =>
  Math.max(nextRound(matches), Math.min(fromRound ?? 1, lastRoundOf(matches) + 1));

function* plan(input, isReplan) {
  const error = inputProblem(input, isReplan);
  if (error) return { error };
  const matches = isReplan ? [...input.matches].sort(inPlayingOrder) : [];
  const { entrants, pairs, courts, rounds, positionSplit } = input;
  const request = {
    entrants,
    pairs,
    courts,
    rounds,
    positionSplit: Boolean(positionSplit),
    matches,
    firstOpenRound: isReplan ? firstOpenRound(matches, input.fromRound) : 1,
    random: createRandom(input.seed ?? 0),
  };
  return yield* input.pairing === 'fixed' ? planFixed(request) : planRotating(request);
}

/** Yields every few milliseconds and returns the result. Given `matches`, it is a replan. */
export const scheduleSteps = input => plan(input, Boolean(input?.matches));

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

export const generateSchedule = input => runSteps(plan(input, false));

export const replanSchedule = input => runSteps(plan(input, true));
