import { isWithin, LIMITS } from './limits.js';

const { min, max } = LIMITS.score;
const NOT_A_SCORE = `A score is a whole number from ${min} to ${max}`;

export const MISSING_SCORE = 'Enter both scores';

/** Why two scores are not a result, or null. A missing score is null. */
export const resultProblem = (scoreA, scoreB) => {
  if ([scoreA, scoreB].some(score => score !== null && !isWithin(score, LIMITS.score)))
    return NOT_A_SCORE;
  if (scoreA === null || scoreB === null) return MISSING_SCORE;
  return scoreA === scoreB ? 'Scores cannot be tied' : null;
};

/** A typed score or count: null when blank, NaN when it is anything but digits of either width. */
export const readNumber = text => {
  const digits = text.normalize('NFKC').trim();
  if (!digits) return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};
