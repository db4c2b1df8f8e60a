import { lastRoundOf } from '../../matches.js';
import { defaultRounds, leavingRound, tooFewError, usableCourts } from '../attendance.js';
import { newMatch } from '../match.js';
import { POSITION_ERROR, positionBalance } from '../positions.js';
import { shuffled } from '../random.js';
import { readDesign, searchDesign } from './book.js';
import { describeEvening } from './evening.js';
import { alternateRoles, fillableCourts, roleOf } from './roles.js';
import { searchLineUps } from './search.js';
import { settleRoundsUnderWay } from './substitutes.js';

function toMatches(lineUps, entrants, firstRound) {
  const matches = [];
  lineUps.forEach((lineUp, index) => {
    for (let seat = 0; seat < lineUp.length; seat += 4) {
      matches.push(
        newMatch({
          pairing: 'rotating',
          round: firstRound + index,
          court: seat / 4 + 1,
          sideA: [entrants[lineUp[seat]].id, entrants[lineUp[seat + 1]].id],
          sideB: [entrants[lineUp[seat + 2]].id, entrants[lineUp[seat + 3]].id],
        }),
      );
    }
  });
  return matches;
}

/** The entrants in a design's order, or null unless the same balanced group plays from the start. */
function castFor({ entrants, firstOpenRound, positionSplit }) {
  const cast = entrants.filter(entrant => !entrant.away?.length);
  const isSteady = entrants.every(entrant => !entrant.away?.length || leavingRound(entrant) === 1);
  if (firstOpenRound > 1 || !isSteady || cast.length < 4) return null;
  if (!positionSplit) return cast;
  if (positionBalance(cast).missing) return null;
  const positions = cast.map(roleOf);
  return alternateRoles([...cast.keys()], positions, positions).map(player => cast[player]);
}

function* planByDesign({ courts, rounds, positionSplit }, cast) {
  const players = cast.length;
  const size = { players, courts: usableCourts(players, courts), split: positionSplit };
  const lineUps = readDesign(size, rounds) ?? (yield* searchDesign(size, rounds)).lineUps;
  return { matches: toMatches(lineUps, cast, 1) };
}

function unplayableRound({ attendance, history, positions, courts }) {
  for (let round = history.length + 1; round <= attendance.length; round++) {
    const present = attendance[round - 1];
    if (present.length < 4) return tooFewError(round);
    if (fillableCourts(present, positions, courts) === 0) {
      return `${POSITION_ERROR}: round ${round} would not have two of each`;
    }
  }
  return null;
}

function* planAroundChanges(request) {
  const { entrants, firstOpenRound, rounds } = request;
  const kept = yield* settleRoundsUnderWay(request);
  if (rounds < firstOpenRound) return { matches: kept };
  const planned = request.matches.filter(match => match.round >= firstOpenRound);
  const evening = describeEvening({ ...request, matches: [...kept, ...planned] });
  const error = unplayableRound(evening);
  if (error) return { error };
  yield;
  const { lineUps } = yield* searchLineUps(evening);
  return { matches: [...kept, ...toMatches(lineUps, entrants, firstOpenRound)] };
}

export function planRotating(given) {
  const entrants = shuffled(given.entrants, given.random);
  const rounds = given.rounds ?? (lastRoundOf(given.matches) || defaultRounds(entrants.length));
  const request = { ...given, entrants, rounds };
  const cast = castFor(request);
  return cast ? planByDesign(request, cast) : planAroundChanges(request);
}
