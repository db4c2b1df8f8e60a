import { isWithin, LIMITS } from '../limits.js';
import { playersOf } from '../matches.js';
import { POSITION_ERROR, positionBalance } from './positions.js';

const TOO_FEW_ERROR = 'At least 2 pairs and at least 4 players are required';

const MOST_PAIRS = LIMITS.players.max / 2;
/** Room for the largest round robin on one court, and for the rounds that absences leave empty. */
const LAST_POSSIBLE_ROUND = MOST_PAIRS * MOST_PAIRS;

const isGiven = value => value !== undefined && value !== null;
const isRound = value => isWithin(value, { min: 1, max: LAST_POSSIBLE_ROUND });
const hasRepeats = list => new Set(list).size < list.length;
const nameOf = entrant => entrant.label ?? entrant.id;
const isCouple = (ids, byId) =>
  Array.isArray(ids) && ids.length === 2 && byId.has(ids[0]) && byId.has(ids[1]);

// A span may end before it starts: someone added before round 1 is away from 1 to 0.
const isSpan = span =>
  isRound(span?.from) && (!isGiven(span.to) || span.to === 0 || isRound(span.to));

const rangeProblem = (name, value, limit) =>
  isWithin(value, limit)
    ? null
    : `${name} must be a whole number from ${limit.min} to ${limit.max}`;

function settingsProblem({ pairing, courts, rounds, seed }) {
  if (pairing !== 'fixed' && pairing !== 'rotating') {
    return "Pairing must be 'fixed' or 'rotating'";
  }
  if (isGiven(seed) && typeof seed !== 'number' && typeof seed !== 'string') {
    return 'The seed must be a number or a string';
  }
  const hasRounds = pairing === 'rotating' && isGiven(rounds);
  return (
    rangeProblem('Courts', courts, LIMITS.courts) ??
    (hasRounds ? rangeProblem('Rounds', rounds, LIMITS.rounds) : null)
  );
}

function entrantProblem(entrant) {
  if (typeof entrant?.id !== 'string' || entrant.id === '') return 'Every player needs a text id';
  const { position, away } = entrant;
  if (isGiven(position) && !['back', 'front', 'either'].includes(position)) {
    return `The position of ${nameOf(entrant)} must be back, front or either`;
  }
  if (isGiven(away) && !(Array.isArray(away) && away.every(isSpan))) {
    return `The rounds that ${nameOf(entrant)} is away must be a list of round numbers, from and to`;
  }
  return null;
}

function entrantsProblem({ entrants }) {
  if (!Array.isArray(entrants) || entrants.length < LIMITS.players.min) return TOO_FEW_ERROR;
  if (entrants.length > LIMITS.players.max) {
    return `A session can have at most ${LIMITS.players.max} players`;
  }
  return (
    Array.from(entrants, entrantProblem).find(isGiven) ??
    (hasRepeats(entrants.map(entrant => entrant.id)) ? 'A player is listed twice' : null)
  );
}

function pairsProblem({ entrants, pairs }, byId) {
  if (entrants.length % 2 === 1) return 'Fixed pairing needs an even number of selected players';
  if (!Array.isArray(pairs) || !Array.from(pairs).every(pair => isCouple(pair?.entrantIds, byId))) {
    return 'Every pair needs two of the selected players';
  }
  const paired = pairs.flatMap(pair => pair.entrantIds);
  const twice = paired.find((id, index) => paired.indexOf(id) < index);
  if (isGiven(twice)) return `${nameOf(byId.get(twice))} is paired more than once`;
  const single = entrants.find(entrant => !paired.includes(entrant.id));
  return single ? `${nameOf(single)} needs a partner` : null;
}

function pairPositionsProblem({ pairs }, byId) {
  for (const pair of pairs) {
    const [one, other] = pair.entrantIds.map(id => byId.get(id));
    if (positionBalance([one, other]).missing) {
      return `${nameOf(one)} and ${nameOf(other)} are both ${one.position} players. Each pair needs one back and one front`;
    }
  }
  return null;
}

function matchesProblem({ pairing, matches, fromRound }, byId) {
  if (isGiven(fromRound) && !isRound(fromRound)) {
    return 'The round to plan from must be a round number';
  }
  if (!Array.isArray(matches)) return 'Planning again needs the list of matches so far';
  const booked = new Set();
  for (const match of matches) {
    if (!isRound(match?.round) || !isWithin(match.court, LIMITS.courts)) {
      return 'Every match needs a round and a court';
    }
    if (pairing === 'rotating' && match.round > LIMITS.rounds.max) {
      return rangeProblem('Rounds', match.round, LIMITS.rounds);
    }
    if (!isCouple(match.sideA, byId) || !isCouple(match.sideB, byId)) {
      return `A match in round ${match.round} has a player who is not in this session`;
    }
    for (const id of playersOf(match)) {
      if (booked.has(`${match.round} ${id}`)) {
        return `${nameOf(byId.get(id))} plays twice in round ${match.round}`;
      }
      booked.add(`${match.round} ${id}`);
    }
  }
  return null;
}

/** Says what is wrong with a request for a schedule, or returns null. */
export function inputProblem(input, isReplan) {
  const problem = settingsProblem(input ?? {}) ?? entrantsProblem(input);
  if (problem) return problem;
  const { pairing, entrants, positionSplit } = input;
  const fixed = pairing === 'fixed';
  const byId = new Map(entrants.map(entrant => [entrant.id, entrant]));
  // Arrivals and exits may unbalance a session that is under way. An odd player out comes first.
  const mustBalance = positionSplit && !isReplan && !(fixed && entrants.length % 2 === 1);
  if (mustBalance && positionBalance(entrants).missing) return POSITION_ERROR;
  return (
    (fixed ? pairsProblem(input, byId) : null) ??
    (fixed && positionSplit ? pairPositionsProblem(input, byId) : null) ??
    (isReplan ? matchesProblem(input, byId) : null)
  );
}
