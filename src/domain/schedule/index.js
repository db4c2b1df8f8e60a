export { defaultRounds, isAway, usableCourts } from './attendance.js';
export { describeFairness } from './fairness.js';
export { newMatch } from './match.js';
export { POSITION_ERROR, positionBalance } from './positions.js';
export { createRandom, shuffled } from './random.js';
export { generateSchedule, replanSchedule, runSteps, scheduleSteps } from './schedule.js';
