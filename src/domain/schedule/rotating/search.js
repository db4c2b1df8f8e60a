import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { anneal } from './anneal.js';
import { createBoard } from './board.js';
import { planRota } from './rota.js';

// The budget is in steps, never in time, so that every device finds the same schedule. One step is
// the work of weighing one player for one seat.
const CLUB_SIZE = 24;
/** With overtime, about 200 ms of interpreted work for a club, rising to 1 s for 48 players. */
const CLUB_STEPS = 1.3e6;
const STEPS_PER_EXTRA_PLAYER = 0.27e6;
/** The share that may be added while a partnership repeats that might not have to. */
const OVERTIME = 0.5;

// A long schedule comes out fairer when it is settled a few rounds at a time, with a look at the
// rounds after them. The last rounds have the least choice of partners, and are settled together.
const ROUNDS_AT_A_TIME = 6;
const ROUNDS_AHEAD = 4;
const LAST_ROUNDS = 8;

function overlappingWindows(first, end) {
  const lead = Math.max(0, end - first - LAST_ROUNDS);
  const count = Math.ceil(lead / ROUNDS_AT_A_TIME);
  const startOf = index => first + Math.round((index * lead) / count);
  const leading = times(count, at => ({ from: startOf(at), to: startOf(at + 1) + ROUNDS_AHEAD }));
  return first < end ? [...leading, { from: first + lead, to: end }] : [];
}

/** The runs of rounds to search in turn. A draft that is still fair gives way only to a better whole. */
function* planWindows(evening) {
  const { attendance, history, draft } = evening;
  const draftEnd = history.length + draft.length;
  const rota = yield* planRota({ ...evening, attendance: attendance.slice(0, draftEnd) });
  const whole = { from: history.length, to: attendance.length };
  return rota[draft.length - 1]?.drafted
    ? [...overlappingWindows(draftEnd, whole.to), whole]
    : overlappingWindows(whole.from, whole.to);
}

function* searchWindow(evening, lineUps, { from, to }, funds) {
  const part = {
    ...evening,
    attendance: evening.attendance.slice(0, to),
    history: lineUps.slice(0, from),
    draft: lineUps.slice(from),
  };
  const rota = yield* planRota(part);
  const board = yield* createBoard(part, rota);
  const seats = yield* anneal(board, rota, part, funds);
  return times(to, round => seats.slice(board.starts[round], board.starts[round + 1]));
}

/**
 * Plans the rounds of an evening that follow its history. Returns their `lineUps`, and the steps
 * `spent` on them.
 *
 * Players are numbers from 0. A line-up lists a round's players in seat order: four to a match, two
 * to a side, and under a position split the back first. An evening has:
 * - `positions`: BACK, FRONT or ANY for each player, and `split`, whether they matter;
 * - `attendance`: who is present in each round, past and to come;
 * - `history`: the line-ups that cannot change;
 * - `draft`: line-ups to start from, which may be none, too few or out of date;
 * - `courts`, `random`, and optionally `effort`, which multiplies the length of the search.
 */
export function* searchLineUps(evening) {
  const { positions, history, draft } = evening;
  const steps = CLUB_STEPS + STEPS_PER_EXTRA_PLAYER * Math.max(0, positions.length - CLUB_SIZE);
  const budget = { steps, overtime: OVERTIME * steps };
  const windows = yield* planWindows(evening);
  const lengthOf = ({ from, to }) => to - from;
  let lineUps = [...history, ...draft];
  while (windows.length > 0) {
    const share = lengthOf(windows[0]) / sumBy(windows, lengthOf);
    lineUps = yield* searchWindow(evening, lineUps, windows.shift(), { budget, share });
  }
  return { lineUps: lineUps.slice(history.length), spent: steps - budget.steps };
}
