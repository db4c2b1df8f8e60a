import { NOT_REPAID, UNFAIR } from './rests.js';

// The work of each part of a move in steps, set so that a step takes a steady time.
const PRICING_STEPS = 10;
const TRADING_STEPS = 12;
const SEATING_STEPS = 6;
const TABLE_STEPS = 2;

/**
 * The three changes that the search tries. Each is priced from the ledgers without being made, and
 * is made only if `isAffordable(partnerChange, opponentChange)`. Each returns the steps that it took.
 */
export function createMoves(board, { seatInReturn, bringOn }, isAffordable) {
  const { seats, partners, opponents, cost, put } = board;
  const { prices: partnerPrices, ownWeights: partnerWeights } = partners;
  const { prices: opponentPrices, ownWeights: opponentWeights } = opponents;
  const reseating = SEATING_STEPS + TABLE_STEPS * (partners.upkeep + 2 * opponents.upkeep);

  function pay(asPartners, asOpponents) {
    if (!isAffordable(asPartners, asOpponents)) return false;
    cost.partners += asPartners;
    cost.opponents += asOpponents;
    return true;
  }

  function partnerChange(seat, player) {
    const prices = partnerPrices[seat][seats[seat ^ 1]];
    return prices[player] - prices[seats[seat]] + partnerWeights[seat];
  }

  function opponentChange(seat, player) {
    const table = opponentPrices[seat];
    const gained = table[player];
    const lost = table[seats[seat]];
    const one = seats[seat ^ 2];
    const other = seats[seat ^ 3];
    return gained[one] + gained[other] - lost[one] - lost[other] + 2 * opponentWeights[seat];
  }

  function swap(seat, otherSeat) {
    const player = seats[seat];
    put(seat, seats[otherSeat]);
    put(otherSeat, player);
  }

  /** Two players of different sides change places within a round. */
  function swapPlayers(seat, otherSeat) {
    const one = seats[seat];
    const other = seats[otherSeat];
    const asPartners = partnerChange(seat, other) + partnerChange(otherSeat, one);
    let asOpponents = opponentChange(seat, other) + opponentChange(otherSeat, one);
    if (seat >> 2 === otherSeat >> 2) {
      // Across one net, the two still face each other.
      asOpponents += 2 * (opponentPrices[seat][one][other] - opponentWeights[seat]);
    }
    if (!pay(asPartners, asOpponents)) return PRICING_STEPS;
    swap(seat, otherSeat);
    return PRICING_STEPS + 2 * reseating;
  }

  function sideChange(seat, fromSeat) {
    const table = partnerPrices[seat];
    const gained = table[seats[fromSeat]][seats[fromSeat ^ 1]];
    return gained - table[seats[seat]][seats[seat ^ 1]] + partnerWeights[seat];
  }

  /** Two sides of different matches change places within a round. */
  function swapSides(seat, otherSeat) {
    // Partners stay together, which costs nothing unless a lap ends between the two sides.
    const crossesLap = partnerPrices[seat] !== partnerPrices[otherSeat];
    const asPartners = crossesLap ? sideChange(seat, otherSeat) + sideChange(otherSeat, seat) : 0;
    const asOpponents =
      opponentChange(seat, seats[otherSeat]) +
      opponentChange(seat ^ 1, seats[otherSeat ^ 1]) +
      opponentChange(otherSeat, seats[seat]) +
      opponentChange(otherSeat ^ 1, seats[seat ^ 1]);
    if (!pay(asPartners, asOpponents)) return PRICING_STEPS;
    swap(seat, otherSeat);
    swap(seat ^ 1, otherSeat ^ 1);
    return PRICING_STEPS + 4 * reseating;
  }

  const faces = (seat, player) =>
    seats[seat ^ 2] === player || seats[seat ^ 3] === player ? 1 : 0;

  /** A resting player takes a seat, and hands over one in another round if the rests require it. */
  function tradeRests(seat, taker) {
    const returned = seatInReturn(seat, taker);
    if (returned === UNFAIR) return TRADING_STEPS;
    const giver = seats[seat];
    let asPartners = partnerChange(seat, taker);
    let asOpponents = opponentChange(seat, taker);
    if (returned !== NOT_REPAID) {
      // Meetings with someone who is in both matches only move from one round to the other.
      const samePartner = seats[seat ^ 1] === seats[returned ^ 1] ? 1 : 0;
      const sameOpponents = faces(returned, seats[seat ^ 2]) + faces(returned, seats[seat ^ 3]);
      asPartners += partnerChange(returned, giver);
      asPartners -= 2 * samePartner * partners.sharedWeight(seat, returned);
      asOpponents += opponentChange(returned, giver);
      asOpponents -= 2 * sameOpponents * opponents.sharedWeight(seat, returned);
    }
    if (!pay(asPartners, asOpponents)) return TRADING_STEPS + 2 * PRICING_STEPS;
    bringOn(seat, taker);
    if (returned !== NOT_REPAID) {
      bringOn(returned, giver);
    }
    return 2 * (TRADING_STEPS + PRICING_STEPS + reseating);
  }

  return { swapPlayers, swapSides, tradeRests };
}
