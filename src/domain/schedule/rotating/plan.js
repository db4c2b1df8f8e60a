import { defaultRounds, tooFewError, usableCourts } from '../attendance.js';
import { lastRound, newMatch } from '../match.js';
import { POSITION_ERROR, positionBalance } from '../positions.js';
import { shuffled } from '../random.js';
import { readDesign } from './book.js';
import { describeEvening } from './evening.js';
import { alternateRoles, fillableCourts, roleOf } from './roles.js';
import { searchLineUps } from './search.js';
import { settleRoundsUnderWay } from './substitutes.js';

/** About 200 ms of interpreted work for a club, and 1 s for 48. Tiny groups have little to search. */
function stepBudget(players) {
  const clubSteps = 220000;
  return players <= 24
    ? Math.min(clubSteps, 2500 * players * players)
    : clubSteps + 40000 * (players - 24);
}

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

/** The book's line-ups, for an evening that starts afresh with everyone there; otherwise null. */
function lookUpDesign({ firstOpenRound, courts, positionSplit }, entrants, rounds) {
  if (firstOpenRound > 1 || entrants.some(entrant => entrant.away?.length > 0)) {
    return null;
  }
  let cast = entrants.map((_, player) => player);
  if (positionSplit) {
    if (entrants.length % 2 === 1 || positionBalance(entrants).missing) {
      return null;
    }
    const positions = entrants.map(roleOf);
    cast = alternateRoles(cast, positions, positions);
  }
  return readDesign(cast, usableCourts(cast.length, courts), positionSplit, rounds);
}

function unplayableRound({ attendance, history, positions, courts }) {
  for (let round = history.length + 1; round <= attendance.length; round++) {
    const present = attendance[round - 1];
    if (present.length < 4) {
      return tooFewError(round);
    }
    if (fillableCourts(present, positions, courts) === 0) {
      return `${POSITION_ERROR}: round ${round} would not have two of each`;
    }
  }
  return null;
}

function* planBySearch(request, design) {
  const { entrants, firstOpenRound, rounds } = request;
  const kept = settleRoundsUnderWay(request);
  if (rounds < firstOpenRound) {
    return { matches: kept };
  }
  yield;
  const planned = request.matches.filter(match => match.round >= firstOpenRound);
  const evening = describeEvening({ ...request, matches: [...kept, ...planned] });
  const error = unplayableRound(evening);
  if (error) {
    return { error };
  }
  yield;
  const lineUps = yield* searchLineUps({
    ...evening,
    draft: design ?? evening.draft,
    steps: stepBudget(entrants.length),
  });
  return { matches: [...kept, ...toMatches(lineUps, entrants, firstOpenRound)] };
}

export function* planRotating(request) {
  const entrants = shuffled(request.entrants, request.random);
  const usualRounds = defaultRounds(entrants.length);
  const rounds = request.rounds ?? (lastRound(request.matches) || usualRounds);
  const design = lookUpDesign(request, entrants, rounds);
  if (design && rounds === usualRounds) {
    return { matches: toMatches(design, entrants, 1) };
  }
  return yield* planBySearch({ ...request, entrants, rounds }, design);
}
