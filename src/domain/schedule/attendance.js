import { LIMITS } from '../limits.js';

export const defaultRounds = playerCount =>
  Math.max(LIMITS.rounds.min, Math.min(playerCount - 1, LIMITS.rounds.max));

export const usableCourts = (playerCount, courts) => Math.min(courts, Math.floor(playerCount / 4));

const isOpen = span => span.to === null || span.to === undefined;

export const isAway = (entrant, round) =>
  (entrant.away ?? []).some(span => span.from <= round && (isOpen(span) || round <= span.to));

/** The round from which an entrant is gone until further notice, or Infinity. */
export const leavingRound = entrant =>
  Math.min(...(entrant.away ?? []).filter(isOpen).map(span => span.from));

/** Most rounds in a row that anyone sits out. One spare round lets crowded groups mix. */
export function waitLimit(playerCount, courts) {
  const playing = 4 * usableCourts(playerCount, courts);
  const resting = playerCount - playing;
  return Math.ceil(resting / playing) + (2 * resting > playing ? 1 : 0);
}

export const tooFewError = round =>
  `At least 4 players are required, and round ${round} would have fewer`;
