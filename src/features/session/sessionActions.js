import { nanoid } from '@reduxjs/toolkit';
import { applyOperation, summarize } from '../../domain';
import { summaryRemoved, summarySaved } from '../history/historySlice';
import { actorOf, viewOf } from './sessionView';
import { operationQueued, selectActiveSessions, selectRecord } from './sessionsSlice';

export const newOperation = fields => ({ id: nanoid(), at: Date.now(), ...fields });

/** Checks an operation against what the screen shows and queues it. Returns the outcome. */
const perform = (sessionId, fields) => (dispatch, getState) => {
  const record = selectRecord(getState(), sessionId);
  const operation = newOperation(fields);
  const before = viewOf(record);
  const outcome = applyOperation(before, operation, actorOf(record, operation));
  // What changes nothing, such as the second of a double tap, is not queued.
  const idle = before && outcome.session === before;
  if (!outcome.error && !idle) dispatch(operationQueued({ sessionId, operation }));
  return outcome;
};

export const startSession = session => perform(session.id, { type: 'create', session });

/** `match` is the match as its writer saw it on opening the sheet. */
export const scoreFields = (match, scoreA, scoreB) => ({
  type: 'score',
  matchId: match.id,
  seenUpdatedAt: match.updatedAt,
  sideA: match.sideA,
  sideB: match.sideB,
  scoreA,
  scoreB,
});

export const saveResult = (sessionId, match, scoreA, scoreB) =>
  perform(sessionId, scoreFields(match, scoreA, scoreB));

export const clearResult = (sessionId, match) =>
  perform(sessionId, { type: 'clear', matchId: match.id, seenUpdatedAt: match.updatedAt });

export const markMatch = (sessionId, matchId, inProgress) =>
  perform(sessionId, { type: 'mark', matchId, inProgress });

export const replanSession = (sessionId, { change, seed, plan }) =>
  perform(sessionId, { type: 'replan', change, seed, plan });

export const renameSession = (sessionId, name) => perform(sessionId, { type: 'rename', name });

/** Gives a renamed player their new name in the active sessions that we organize. */
export const relabelPlayer = player => (dispatch, getState) => {
  for (const { id, entrants } of selectActiveSessions(getState())) {
    const entrant = entrants.find(({ playerId }) => playerId === player.id);
    if (entrant && entrant.label !== player.name) {
      dispatch(perform(id, { type: 'relabel', entrantId: entrant.id, label: player.name }));
    }
  }
};

export const finishSession = sessionId => dispatch => {
  const outcome = dispatch(perform(sessionId, { type: 'finish' }));
  if (outcome.session) dispatch(summarySaved({ ...summarize(outcome.session), organizer: true }));
  return outcome;
};

export const leaveSession = sessionId => perform(sessionId, { type: 'leave' });

/** Deletes a session that we organize, whether it is active or only in the history. */
export const deleteSession = sessionId => dispatch => {
  const outcome = dispatch(perform(sessionId, { type: 'delete' }));
  if (!outcome.error) dispatch(summaryRemoved(sessionId));
  return outcome;
};
