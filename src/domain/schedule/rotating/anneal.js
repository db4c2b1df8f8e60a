import { createWalk } from './walk.js';

// The budget is in steps, never in time, so that every device finds the same schedule. One step is
// the work of weighing one player for one seat.
const CLUB_SIZE = 24;
/** With overtime, about 200 ms of interpreted work for a club, rising to 1 s for 48 players. */
const CLUB_STEPS = 2.2e6;
const STEPS_PER_EXTRA_PLAYER = 0.35e6;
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
/** The share of the budget that may be added to hold that stage until they have gone. */
const OVERTIME = 0.5;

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

function planPasses(players, openSeats) {
  const budget = CLUB_STEPS + STEPS_PER_EXTRA_PLAYER * Math.max(0, players - CLUB_SIZE);
  const stepsPerPass = Math.min(budget, STEPS_PER_CHOICE * players * openSeats);
  return { stepsPerPass, passes: Math.min(MOST_PASSES, Math.floor(budget / stepsPerPass)) };
}

/** Simulated annealing. Returns the best seats found, at once if they cannot be bettered. */
export function* anneal(board, rota, evening) {
  const { positions, effort = 1 } = evening;
  const { seats, firstSeat, cost, floor } = board;
  const { best, advance } = createWalk(board, rota, evening);
  const { stepsPerPass, passes } = planPasses(positions.length, seats.length - firstSeat);
  const stages = passes * STAGES_PER_PASS;
  let overtime = OVERTIME * stages;
  for (let done = 0; done < stages && !best.isPerfect;) {
    yield;
    const stage = done % STAGES_PER_PASS;
    advance((effort * stepsPerPass) / STAGES_PER_PASS, rulesAt(stage));
    if (stage === MENDING_STAGE && cost.partners > floor.partners && overtime > 0) overtime--;
    else done++;
  }
  return best;
}
