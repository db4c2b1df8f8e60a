import { createWalk } from './walk.js';

/** Slower cooling than this, for each player and open seat, gains less than cooling again. */
const STEPS_PER_CHOICE = 1000;
const MOST_PASSES = 4;
const STAGES_PER_PASS = 200;

/** The chance that a move may cost one point more, at the start of a pass and at its end. */
const FIRST_ODDS = 0.65;
const LAST_ODDS = 0.15;

/** Repeated partners are cheap at first, which lets opponents settle. By this stage they must go. */
const MENDING_STAGE = 140;
const FIRST_PARTNER_WEIGHT = 1.5;
const MENDING_PARTNER_WEIGHT = 4;
const MENDING_ODDS = 0.85;

/** Only + - * and / are used, which give the same bits in every engine. */
function rulesAt(stage) {
  const ease = (from, to, progress) => from + (to - from) * progress * progress;
  const odds = ease(FIRST_ODDS, LAST_ODDS, stage / STAGES_PER_PASS);
  const urgency = stage / MENDING_STAGE;
  return {
    odds,
    mendingOdds: ease(odds, MENDING_ODDS, Math.min(1, urgency)),
    partnerWeight: Math.round(ease(FIRST_PARTNER_WEIGHT, MENDING_PARTNER_WEIGHT, urgency)),
  };
}

/**
 * Simulated annealing. Returns the best seats found, at once if they cannot be bettered. It draws up
 * to `share` of `budget.steps`, and holds the mending stage for as long as `budget.overtime` lasts.
 */
export function* anneal(board, rota, evening, { budget, share }) {
  const { seats, firstSeat, cost, floor } = board;
  const { best, advance } = createWalk(board, rota, evening);
  const steps = share * budget.steps;
  const choices = evening.positions.length * (seats.length - firstSeat);
  const stepsPerPass = Math.min(steps, STEPS_PER_CHOICE * choices);
  const stepsPerStage = stepsPerPass / STAGES_PER_PASS;
  const stages = STAGES_PER_PASS * Math.min(MOST_PASSES, Math.floor(steps / stepsPerPass));
  let done = 0;
  while (done < stages && !best.isPerfect) {
    yield;
    const stage = done % STAGES_PER_PASS;
    advance(stepsPerStage * (evening.effort ?? 1), rulesAt(stage));
    if (stage === MENDING_STAGE && cost.partners > floor.partners && budget.overtime > 0) {
      budget.overtime -= stepsPerStage;
    } else {
      budget.steps -= stepsPerStage;
      done++;
    }
  }
  return best.seats;
}
