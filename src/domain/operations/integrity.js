import isEqual from 'lodash/isEqual.js';
import { isWithin, LIMITS } from '../limits.js';
import { isDone, playersOf } from '../matches.js';
import { newMatch } from '../schedule/index.js';
import { resultProblem } from '../scores.js';
import { ROUND_NUMBERS } from './shapes.js';

const STATES = ['scheduled', 'inProgress', 'done'];

const hasRepeats = list => new Set(list).size !== list.length;
const sideKey = side => [...side].sort().join();

const lineupProblem = ({ pairing, entrants, pairs }) => {
  const ids = entrants.map(entrant => entrant.id);
  const playerIds = entrants.map(entrant => entrant.playerId).filter(Boolean);
  if (hasRepeats(ids) || hasRepeats(playerIds)) return 'A player is entered twice';
  if (hasRepeats(pairs.map(pair => pair.id))) return 'A pair is entered twice';
  const paired = pairs.flatMap(pair => pair.entrantIds).sort();
  return isEqual(paired, pairing === 'fixed' ? ids.sort() : [])
    ? null
    : 'The pairs do not match the players';
};

/** Why `slots`, from anywhere, are not a playable schedule for this line-up; or null. */
export const scheduleProblem = ({ pairing, entrants, pairs }, slots) => {
  const known = new Set(entrants.map(entrant => entrant.id));
  const fixedSides = new Set(pairs.map(pair => sideKey(pair.entrantIds)));
  const isSide = side =>
    Array.isArray(side) &&
    side.length === 2 &&
    side.every(id => known.has(id)) &&
    (pairing !== 'fixed' || fixedSides.has(sideKey(side)));
  const isPlaced = slot =>
    isWithin(slot?.round, ROUND_NUMBERS) && isWithin(slot.court, LIMITS.courts);

  if (!slots.every(isPlaced)) return 'A match has no valid round and court';
  if (!slots.every(slot => isSide(slot.sideA) && isSide(slot.sideB))) {
    return 'A match has a side that is not in this session';
  }
  const bookings = slots.flatMap(slot =>
    [slot.court, ...playersOf(slot)].map(booked => `${slot.round} ${booked}`),
  );
  if (hasRepeats(bookings)) return 'A player or court is used twice in one round';
  if (hasRepeats(slots.map(slot => newMatch({ ...slot, pairing }).id))) {
    return 'Two pairs meet twice';
  }
  return lineupProblem({ pairing, entrants, pairs });
};

export const stateProblem = match => {
  if (!STATES.includes(match.state)) return 'A match has an unknown state';
  return isDone(match) ? resultProblem(match.scoreA, match.scoreB) : null;
};
