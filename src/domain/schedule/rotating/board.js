import { findFloor } from './floors.js';
import { createLedger } from './ledger.js';
import { chooseScopes } from './scopes.js';

export const RESTING = -1;
export const AWAY = -2;

/** In the greedy start, one repeated partner outweighs any repeated opponents. */
const PARTNERS_FIRST = 1000;

/** Seats a round greedily: each seat takes whoever repeats the fewest partners, then opponents. */
function seatGreedily(lineUp, start, { partners, opponents }, split) {
  const seated = [...lineUp];
  const price = (seat, player) => {
    const beside = partners.prices[start + seat][player];
    const facing = opponents.prices[start + seat][player];
    return (
      (seat & 1 ? PARTNERS_FIRST * beside[seated[seat ^ 1]] : 0) +
      (seat & 2 ? facing[seated[seat ^ 2]] + facing[seated[seat ^ 3]] : 0)
    );
  };
  for (let seat = 0; seat < seated.length; seat++) {
    let lowest = price(seat, seated[seat]);
    for (let from = seat; from < seated.length && lowest > 0; from += split ? 2 : 1) {
      const player = seated[from];
      if (price(seat, player) < lowest) {
        lowest = price(seat, player);
        seated[from] = seated[seat];
        seated[seat] = player;
      }
    }
  }
  return seated;
}

/**
 * The schedule under search, history included, as one row of seats: four to a match, two to a side.
 * A seat's partner is `seat ^ 1`, and it faces `seat ^ 2` and `seat ^ 3`. Its side is `seat >> 1`,
 * and its match `seat >> 2`. `seatOf[round][player]` is a seat, RESTING or AWAY.
 */
export function* createBoard(evening, rota) {
  const { history, attendance, positions, split } = evening;
  const starts = [0];
  for (const lineUp of [...history, ...rota.map(round => round.lineUp)]) {
    starts.push(starts[starts.length - 1] + lineUp.length);
  }
  const scopes = chooseScopes(evening, rota, starts);
  const partners = createLedger(positions.length, scopes.partners, { meetingsPerMatch: 2 });
  const opponents = createLedger(positions.length, scopes.opponents, { meetingsPerMatch: 4 });
  const cost = { partners: 0, opponents: 0 };
  const seats = [];
  const roundOf = [];
  const seatOf = [];

  function addRound(lineUp) {
    const round = seatOf.push(positions.map(() => AWAY)) - 1;
    for (const player of attendance[round]) seatOf[round][player] = RESTING;
    for (const player of lineUp) {
      const seat = seats.push(player) - 1;
      roundOf.push(round);
      seatOf[round][player] = seat;
      if (seat & 1) cost.partners += partners.add(seat, player, seats[seat ^ 1]);
      if (seat & 2) {
        cost.opponents += opponents.add(seat, player, seats[seat ^ 2]);
        cost.opponents += opponents.add(seat, player, seats[seat ^ 3]);
      }
    }
  }

  /** Puts a player in a seat. Whoever sat there rests, unless they already have another seat. */
  function put(seat, player) {
    const places = seatOf[roundOf[seat]];
    const replaced = seats[seat];
    if (places[replaced] === seat) places[replaced] = RESTING;
    seats[seat] = player;
    places[player] = seat;
    partners.replace(seat, seats[seat ^ 1], replaced, player);
    opponents.replace(seat, seats[seat ^ 2], replaced, player);
    opponents.replace(seat, seats[seat ^ 3], replaced, player);
  }

  history.forEach(addRound);
  const open = { firstRound: history.length, firstSeat: seats.length };
  for (const { lineUp, drafted } of rota) {
    yield;
    addRound(drafted ? lineUp : seatGreedily(lineUp, seats.length, { partners, opponents }, split));
  }
  const floor = findFloor(evening, rota, scopes);
  return { ...open, seats, roundOf, seatOf, starts, partners, opponents, cost, floor, put };
}
