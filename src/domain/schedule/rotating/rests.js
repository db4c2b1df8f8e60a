import { AWAY, RESTING } from './board.js';
import { fitsSeat } from './roles.js';

export const UNFAIR = -1;
export const NOT_REPAID = -2;

/**
 * Lets the search change who rests without making the rests less fair. A player gives a seat to
 * someone who has played less, and takes one back in the round where the other would draw level.
 * The latest arrivals keep the turns that they were given, so their matches never bunch.
 */
export function createRests({ seats, roundOf, seatOf, firstRound, put }, rota) {
  const roundCount = seatOf.length;
  const byRound = pick => [...Array(firstRound).fill(null), ...rota.map(pick)];
  const loads = byRound(round => round.turns.map(turn => turn.load));
  const limits = byRound(round => round.limits);
  const roles = byRound(round => round.roles);
  const { turns } = rota[rota.length - 1];
  const recent = turns.map(turn => turn.recent);
  const isNew = turns.map(turn => turn.isNew);

  function mayRest(player, round, playsInstead) {
    let first = round;
    while (first > 0 && first - 1 !== playsInstead && seatOf[first - 1][player] === RESTING) {
      first--;
    }
    let last = round;
    do {
      if (last - first >= limits[last][player]) return false;
      last++;
    } while (last < roundCount && last !== playsInstead && seatOf[last][player] === RESTING);
    return true;
  }

  /** The later seat that `taker` must hand over in return for `seat`, NOT_REPAID or UNFAIR. */
  function laterSeat(seat, taker) {
    const giver = seats[seat];
    const round = roundOf[seat];
    let later = round;
    while (later < roundCount && loads[later][giver] > loads[later][taker]) {
      later++;
      if (later < roundCount && (seatOf[later][giver] === AWAY || seatOf[later][taker] === AWAY)) {
        return UNFAIR;
      }
    }
    if (later === round || !fitsSeat(roles[round][taker], seat) || !mayRest(giver, round, later)) {
      return UNFAIR;
    }
    if (later === roundCount) {
      // Between roles, a gift would leave one of them short of seats in the rounds that follow.
      const isSameRole = roles[round][giver] === roles[round][taker];
      return isSameRole && recent[giver] > recent[taker] ? NOT_REPAID : UNFAIR;
    }
    const returned = seatOf[later][taker];
    return fitsSeat(roles[later][giver], returned) && mayRest(taker, later, round)
      ? returned
      : UNFAIR;
  }

  /** The same, in either direction: a `taker` who is not behind hands over an earlier seat. */
  function seatInReturn(seat, taker) {
    const giver = seats[seat];
    const round = roundOf[seat];
    if (isNew[giver] || isNew[taker]) return UNFAIR;
    if (loads[round][giver] > loads[round][taker]) return laterSeat(seat, taker);
    for (let earlier = round - 1; earlier >= firstRound; earlier--) {
      const returned = seatOf[earlier][taker];
      if (returned >= 0 && seatOf[earlier][giver] === RESTING) {
        return laterSeat(returned, giver) === seat ? returned : UNFAIR;
      }
    }
    return UNFAIR;
  }

  function bringOn(seat, player) {
    const benched = seats[seat];
    for (let round = roundOf[seat]; round < roundCount; round++) {
      loads[round][benched]--;
      loads[round][player]++;
    }
    recent[benched]--;
    recent[player]++;
    put(seat, player);
  }

  return { seatInReturn, bringOn };
}
