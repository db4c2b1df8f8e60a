import { isDone } from '../matches.js';
import { resultProblem } from '../scores.js';
import { refuse } from './refusals.js';

const NO_SCORE = { scoreA: null, scoreB: null };

const findMatch = (session, { matchId }) => session.matches.find(match => match.id === matchId);

/** Another device entered a result that this writer had not seen. */
const isStale = (match, operation, actor) =>
  isDone(match) && match.updatedAt !== operation.seenUpdatedAt && match.updatedBy !== actor.uid;

const write = (session, operation, actor, result) => {
  const match = findMatch(session, operation);
  if (!match) return refuse('replanned');
  if (Object.keys(result).every(key => match[key] === result[key])) return { session };
  if (isStale(match, operation, actor)) return { ...refuse('conflict'), match };
  // Strictly later, so that two writes in one millisecond are still told apart.
  const updatedAt = Math.max(actor.now, (match.updatedAt ?? 0) + 1);
  const updated = { ...match, ...result, updatedBy: actor.uid, updatedAt };
  const matches = session.matches.map(other => (other === match ? updated : other));
  return { session: { ...session, matches } };
};

export const score = (session, operation, actor) => {
  const { scoreA, scoreB } = operation;
  const problem = resultProblem(scoreA, scoreB);
  if (problem) return refuse('invalid', problem);
  return write(session, operation, actor, { state: 'done', scoreA, scoreB });
};

export const clear = (session, operation, actor) =>
  write(session, operation, actor, { state: 'scheduled', ...NO_SCORE });

/** A mark never displaces a result, and one that comes too late is no loss. */
export const mark = (session, operation, actor) => {
  const match = findMatch(session, operation);
  if (!match || isDone(match)) return { session };
  const state = operation.inProgress ? 'inProgress' : 'scheduled';
  return write(session, operation, actor, { state, ...NO_SCORE });
};
