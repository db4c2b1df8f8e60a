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
