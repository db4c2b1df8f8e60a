import { anneal } from './anneal.js';
import { createBoard } from './board.js';
import { planRota } from './rota.js';

/**
 * Plans the rounds of an evening that follow its history. Returns their `lineUps`, and `isPerfect`
 * when counting shows that none could be fairer.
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
  const rota = yield* planRota(evening);
  const board = yield* createBoard(evening, rota);
  yield;
  const { seats, isPerfect } = yield* anneal(board, rota, evening);
  const starts = board.starts.slice(board.firstRound);
  const lineUps = rota.map((_, round) => seats.slice(starts[round], starts[round + 1]));
  return { lineUps, isPerfect };
}
