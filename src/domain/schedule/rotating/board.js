// A seat's partner is seat ^ 1; it faces seat ^ 2 and seat ^ 3.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import { createGoals } from './goals.js';

export const RESTING = -1;
export const AWAY = -2;

/** Seats a round greedily: each seat takes whoever repeats the fewest partners, then opponents. */
function seatGreedily(lineUp, start, { partners, opponents }, split) {
  const seated = [...lineUp];
  for (let seat = 0; seat < seated.length; seat++) {
    const price = from => {
      const asPartner = partners.prices[start + seat][seated[from]];
      const asOpponent = opponents.prices[start + seat][seated[from]];
      return (
        (seat & 1 ? 1000 * asPartner[seated[seat ^ 1]] : 0) +
        (seat & 2 ? asOpponent[seated[seat ^ 2]] + asOpponent[seated[seat ^ 3]] : 0)
      );
    };
    const best = minBy(range(seat, seated.length, split ? 2 : 1), price);
    [seated[seat], seated[best]] = [seated[best], seated[seat]];
  }
  return seated;
}

/**
 * The schedule under search, history included, as one row of seats: four to a match, two to a
 * side. `seatOf[round][player]` is a seat, RESTING or AWAY.
 */
export function* createBoard(evening, rota) {
  const { history, attendance, positions, split } = evening;
  const goals = createGoals(evening, rota);
  const { partners, opponents } = goals;
  const seats = [];
  const roundOf = [];
  const seatOf = [];
  const starts = [0];

  function addRound(lineUp) {
    const round = seatOf.length;
    seatOf.push(positions.map((_, one) => (attendance[round].includes(one) ? RESTING : AWAY)));
    for (const player of lineUp) {
      const seat = seats.push(player) - 1;
      roundOf.push(round);
      seatOf[round][player] = seat;
      if (seat & 1) {
        partners.record(seat, player, seats[seat ^ 1], 1);
      }
      if (seat & 2) {
        opponents.record(seat, player, seats[seat ^ 2], 1);
        opponents.record(seat, player, seats[seat ^ 3], 1);
      }
    }
    starts.push(seats.length);
  }

  function recordSeat(seat, sign) {
    const player = seats[seat];
    partners.record(seat, player, seats[seat ^ 1], sign);
    opponents.record(seat, player, seats[seat ^ 2], sign);
    opponents.record(seat, player, seats[seat ^ 3], sign);
  }

  /** Puts a player in a seat. Whoever sat there rests, unless they already have another seat. */
  function put(seat, player) {
    const places = seatOf[roundOf[seat]];
    if (places[seats[seat]] === seat) {
      places[seats[seat]] = RESTING;
    }
    recordSeat(seat, -1);
    seats[seat] = player;
    places[player] = seat;
    recordSeat(seat, 1);
  }

  history.forEach(addRound);
  for (const { lineUp, drafted } of rota) {
    yield;
    addRound(drafted ? lineUp : seatGreedily(lineUp, seats.length, goals, split));
  }
  return { ...goals, seats, roundOf, seatOf, starts, firstRound: history.length, put };
}
