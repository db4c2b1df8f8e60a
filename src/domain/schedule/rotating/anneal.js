// A seat's side is seat >> 1, its match seat >> 2, and its place in the side seat & 1.
import { createMoves } from './moves.js';
import { createRests } from './rests.js';

/** A few milliseconds of interpreted work. */
const STEPS_PER_SLICE = 2000;
/** The chance of taking a move that costs one point, at the start and at the end. */
const FIRST_ODDS = 0.35;
const LAST_ODDS = 0.03;
const NEGLIGIBLE_CHANCE = 1e-5;
/** Tries given to a seat whose partnership is overused, for each one that other seats get. */
const FOCUSED_TRIES = 16;
const SIDE_SWAP_SHARE = 0.15;
/** How likely a resting player is to be tried, against one on court. */
const BENCH_SHARE = 0.6;

/**
 * How moves are judged at `progress`, from 0 to 1. Repeated partners are cheap at first, which
 * lets opponents settle, and later outweigh them. Powers come from multiplying, which gives the
 * same bits in every engine.
 */
function rulesAt(progress) {
  const odds = FIRST_ODDS + (LAST_ODDS - FIRST_ODDS) * progress;
  const chances = [];
  for (let chance = 1; chance > NEGLIGIBLE_CHANCE; chance *= odds) {
    chances.push(chance);
  }
  return {
    chances,
    partnerWeight: Math.round(2 + 4 * progress * progress),
    /** While a partnership is being mended, the cost in opponents is halved this many times. */
    halvings: Math.floor(4 * progress * progress),
  };
}

/** A random walk over fair schedules that remembers the best: by partners, then by opponents. */
function createWalk(board, rota, { split, random }) {
  const { seats, roundOf, starts, partners, opponents, fairPrices } = board;
  const { prices } = partners;
  const rests = createRests(board, rota);
  const { benches } = rests;
  const firstSeat = starts[board.firstRound];
  const snapshot = () => ({
    seats: seats.slice(),
    partners: partners.cost,
    opponents: opponents.cost,
  });
  let best = snapshot();
  let seat = firstSeat;
  let mending = false;
  let { chances, partnerWeight, halvings } = rulesAt(0);

  const { swapPlayers, swapSides, tradeRests } = createMoves(board, rests, {
    considers: asPartners => partnerWeight * asPartners < chances.length,
    accepts(asPartners, asOpponents) {
      const cost = partnerWeight * asPartners + (mending ? asOpponents >> halvings : asOpponents);
      return cost <= 0 || (cost < chances.length && random() < chances[cost]);
    },
    onChange() {
      if ((partners.cost - best.partners || opponents.cost - best.opponents) < 0) {
        best = snapshot();
      }
    },
  });

  /** Tries one move on the current seat, and returns the steps that it took. */
  function tryMove() {
    const round = roundOf[seat];
    const start = starts[round];
    const size = starts[round + 1] - start;
    const bench = benches[round];
    const draw = random() * (size + BENCH_SHARE * bench.length);
    const place = draw | 0;
    if (place >= size) {
      return tradeRests(seat, bench[(random() * bench.length) | 0]);
    }
    const other = start + (split ? (place & ~1) | (seat & 1) : place);
    if (other >> 2 !== seat >> 2 && draw - place < SIDE_SWAP_SHARE) {
      return swapSides(seat, other);
    }
    return swapPlayers(seat, other >> 1 === seat >> 1 ? other ^ 2 : other);
  }

  return function advance(progress) {
    ({ chances, partnerWeight, halvings } = rulesAt(progress));
    let tries = 0;
    for (let steps = 0; steps < STEPS_PER_SLICE;) {
      mending = prices[seat][seats[seat]][seats[seat ^ 1]] > fairPrices[seat];
      steps += tryMove();
      if (!mending || ++tries === FOCUSED_TRIES) {
        seat = seat + 1 < seats.length ? seat + 1 : firstSeat;
        tries = 0;
      }
    }
    return best;
  };
}

/** Simulated annealing. It stops early on a schedule that counting shows cannot be bettered. */
export function* anneal(board, rota, evening) {
  const advance = createWalk(board, rota, evening);
  const isPerfect = best =>
    best.partners <= board.partnerFloor && best.opponents <= board.opponentFloor;
  let best = advance(0);
  for (
    let done = STEPS_PER_SLICE;
    done < evening.steps && !isPerfect(best);
    done += STEPS_PER_SLICE
  ) {
    yield;
    best = advance(done / evening.steps);
  }
  const starts = board.starts.slice(board.firstRound);
  return rota.map((_, round) => best.seats.slice(starts[round], starts[round + 1]));
}
