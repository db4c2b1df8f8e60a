import sortBy from 'lodash/sortBy.js';
import { isStarted, playersOf, playsIn, ROLES } from './matches.js';
import { isAway, newMatch } from './schedule/index.js';

const roleIn = (match, entrantId) => ROLES[playersOf(match).indexOf(entrantId) % 2];
const canPlay = ({ position }, role) => !ROLES.includes(position) || position === role;
const matchInRound = (session, round, entrantId) =>
  session.matches.find(match => match.round === round && playsIn(match, entrantId));

/** Who can take a player's place: those resting, then those due on a `court` in that round. */
export const swapCandidates = (session, match, outId) => {
  const leaving = session.entrants.find(entrant => entrant.id === outId);
  const ownSide = match.sideA.includes(outId) ? match.sideA : match.sideB;
  const isFree = (entrant, theirs) => {
    if (ownSide.includes(entrant.id) || isAway(entrant, match.round)) return false;
    if (theirs && (isStarted(theirs) || isAway(leaving, match.round))) return false;
    if (!session.positionSplit) return true;
    return (
      canPlay(entrant, roleIn(match, outId)) &&
      (!theirs || canPlay(leaving, roleIn(theirs, entrant.id)))
    );
  };
  const free = session.entrants.flatMap(entrant => {
    const theirs = matchInRound(session, match.round, entrant.id);
    return isFree(entrant, theirs) ? { ...entrant, court: theirs?.court ?? null } : [];
  });
  return sortBy(free, entrant => entrant.court ?? 0);
};

/** Two players trade places in one round, and the rounds after it are left to be planned again. */
export const swapPlayer = (session, { matchId, outId, inId }) => {
  const target = session.matches.find(match => match.id === matchId);
  if (session.pairing === 'fixed') return { error: 'Fixed pairs cannot swap players' };
  if (!target || !playsIn(target, outId)) return { error: 'That match was planned again' };
  if (isStarted(target)) return { error: 'That match has already started' };
  if (!swapCandidates(session, target, outId).some(entrant => entrant.id === inId)) {
    return { error: 'That player is not free to take this place' };
  }
  const trade = id => ({ [outId]: inId, [inId]: outId })[id] ?? id;
  const involved = [target, matchInRound(session, target.round, inId)];
  const traded = ({ round, court, sideA, sideB }) =>
    newMatch({
      pairing: session.pairing,
      round,
      court,
      sideA: sideA.map(trade),
      sideB: sideB.map(trade),
    });
  return {
    matches: session.matches.map(match => (involved.includes(match) ? traded(match) : match)),
    fromRound: target.round + 1,
  };
};
