import { createSelector, createSlice } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import { isActive, viewOf } from './sessionView';

/**
 * This device's record of one session: `session` is the server's last state (null until it has
 * one), `outbox` the operations it has yet to confirm, `uid` the user that it knows us as, and `me`
 * the entrant who holds the phone.
 */
const newRecord = id => ({ id, session: null, outbox: [], organizer: true, uid: null, me: null });

const sessionsSlice = createSlice({
  name: 'sessions',
  initialState: { byId: {} },
  reducers: {
    recordsLoaded(state, { payload: records }) {
      for (const record of records) {
        // An active record beside an ended one is what a crash left of a move between shelves.
        const held = state.byId[record.id];
        if (!held || isActive(held)) state.byId[record.id] = record;
      }
    },
    /** Takes the record's `id` and the fields to set. */
    recordUpdated(state, { payload: fields }) {
      Object.assign((state.byId[fields.id] ??= newRecord(fields.id)), fields);
    },
    recordRemoved(state, { payload: sessionId }) {
      delete state.byId[sessionId];
    },
    operationQueued(state, { payload: { sessionId, operation } }) {
      const record = (state.byId[sessionId] ??= newRecord(sessionId));
      if (operation.type === 'delete') record.outbox = [];
      record.outbox.push(operation);
    },
    selfChosen(state, { payload: { sessionId, entrantId } }) {
      state.byId[sessionId].me = entrantId;
    },
  },
});

export const { recordsLoaded, recordUpdated, recordRemoved, operationQueued, selfChosen } =
  sessionsSlice.actions;
export default sessionsSlice.reducer;

export const selectRecord = (state, id) => state.sessions.byId[id] ?? newRecord(id);
export const selectSession = (state, id) => viewOf(selectRecord(state, id));
export const selectIsOrganizer = (state, id) => selectRecord(state, id).organizer;
export const selectIsActive = (state, id) => isActive(selectRecord(state, id));
export const selectSelf = (state, id) => selectRecord(state, id).me;

export const selectActiveSessions = createSelector(
  state => state.sessions.byId,
  byId => orderBy(Object.values(byId).filter(isActive).map(viewOf), 'createdAt', 'desc'),
);
