import { RESTING } from './board.js';
import { createMoves } from './moves.js';
import { createRests } from './rests.js';
import { BACK, FRONT, fitsSeat } from './roles.js';

/** How often a seat is worked on although none of its meetings is overused. */
const IDLE_SHARE = 0.12;
/** How often a seat that nobody takes is offered again together with its partner's. */
const SIDE_SHARE = 0.5;
/** Points by which a move's first half may exceed its share of the allowance. */
const LEEWAY = 2;
/** The fixed work, in steps, of looking at a seat and of making an offer. */
const VISIT_STEPS = 4;
const OFFER_STEPS = 8;

/** For each open seat, who may sit there, listed twice so that a scan can start anywhere. */
function listCandidates({ firstSeat }, rota) {
  const open = rota.flatMap(({ present, roles, lineUp }) => {
    const fitting = [BACK, FRONT].map(place => present.filter(one => fitsSeat(roles[one], place)));
    const doubled = fitting.map(players => players.concat(players));
    return lineUp.map((_, seat) => doubled[seat % 2]);
  });
  return Array(firstSeat).fill(null).concat(open);
}

/**
 * A random walk over schedules with fair rests that remembers the best: by partners, then by
 * opponents. Each visit to a seat draws an allowance, and makes the first move that costs no more.
 * A move changes two seats, so one of them costs at most half of it: that cheap test comes first.
 */
export function createWalk(board, rota, { split, random }) {
  const { seats, seatOf, roundOf, starts, firstSeat, partners, opponents, cost, floor } = board;
  const { prices: partnerPrices, fairPrices: fairPartnerPrices } = partners;
  const { prices: opponentPrices, fairPrices: fairOpponentPrices } = opponents;
  const candidates = listCandidates(board, rota);
  const best = { partners: Infinity };
  let nextSeat = firstSeat;
  let partnerWeight = 0;
  let allowance = 0;

  function keepIfBest() {
    if ((cost.partners - best.partners || cost.opponents - best.opponents) >= 0) return;
    const isPerfect = cost.partners <= floor.partners && cost.opponents <= floor.opponents;
    Object.assign(best, cost, { isPerfect, seats: seats.slice() });
  }

  const { swapPlayers, swapSides, tradeRests } = createMoves(
    board,
    createRests(board, rota),
    (asPartners, asOpponents) => partnerWeight * asPartners + asOpponents <= allowance,
  );

  function offerSeat(seat) {
    const holder = seats[seat];
    const weight = partnerWeight;
    const beside = partnerPrices[seat][seats[seat ^ 1]];
    const near = opponentPrices[seat][seats[seat ^ 2]];
    const far = opponentPrices[seat][seats[seat ^ 3]];
    const own = weight * partners.ownWeights[seat] + 2 * opponents.ownWeights[seat];
    const held = weight * beside[holder] + near[holder] + far[holder] - own;
    const limit = held + (allowance >> 1) + LEEWAY;
    const places = seatOf[roundOf[seat]];
    const players = candidates[seat];
    const first = (random() * players.length) >> 1;
    const end = first + (players.length >> 1);
    let steps = OFFER_STEPS;
    let at = first;
    while (at < end) {
      const player = players[at++];
      if (weight * beside[player] + near[player] + far[player] > limit) continue;
      const other = places[player];
      if (other === RESTING) {
        steps += tradeRests(seat, player);
      } else if (other >> 1 !== seat >> 1 && (!split || (other & 1) === (seat & 1))) {
        steps += swapPlayers(seat, other);
      }
      if (seats[seat] !== holder) break;
    }
    return steps + at - first;
  }

  function offerSide(seat) {
    const holder = seats[seat];
    const mate = seats[seat ^ 1];
    const near = opponentPrices[seat][seats[seat ^ 2]];
    const far = opponentPrices[seat][seats[seat ^ 3]];
    const own = 4 * opponents.ownWeights[seat];
    const limit = near[holder] + far[holder] + near[mate] + far[mate] - own + (allowance >> 1);
    const end = starts[roundOf[seat] + 1];
    const first = starts[roundOf[seat]] + (seat & 1);
    let steps = OFFER_STEPS + end - first;
    for (let other = first; other < end && seats[seat] === holder; other += 2) {
      const one = seats[other];
      const two = seats[other ^ 1];
      if (near[one] + far[one] + near[two] + far[two] <= limit && other >> 2 !== seat >> 2) {
        steps += swapSides(seat, other);
      }
    }
    return steps;
  }

  function advance(budget, rules) {
    partnerWeight = rules.partnerWeight;
    for (let steps = 0; steps < budget && !best.isPerfect; steps += VISIT_STEPS) {
      const seat = nextSeat;
      nextSeat = seat + 1 < seats.length ? seat + 1 : firstSeat;
      const holder = seats[seat];
      const facing = opponentPrices[seat][holder];
      const fair = fairOpponentPrices[seat];
      const mending = partnerPrices[seat][holder][seats[seat ^ 1]] > fairPartnerPrices[seat];
      const overused = mending || facing[seats[seat ^ 2]] > fair || facing[seats[seat ^ 3]] > fair;
      if (!overused && random() > IDLE_SHARE) continue;

      const odds = mending ? rules.mendingOdds : rules.odds;
      allowance = 0;
      for (let draw = random(); draw < odds; draw /= odds) allowance++;
      steps += offerSeat(seat);
      if (seats[seat] === holder && random() < SIDE_SHARE) steps += offerSide(seat);
      if (seats[seat] !== holder) keepIfBest();
    }
  }

  keepIfBest();
  return { best, advance };
}
