import { createSelector, createSlice } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { operationQueued } from '../session/sessionsSlice';
import { isResult, noticeId } from './notices';

/** What the user has yet to be told about their own writes. A notice stays until it is answered. */
const noticesSlice = createSlice({
  name: 'notices',
  initialState: { byId: {} },
  reducers: {
    noticesAdded(state, { payload: notices }) {
      for (const notice of notices) state.byId[notice.id] = notice;
    },
    noticeDismissed(state, { payload: id }) {
      delete state.byId[id];
    },
  },
  // Entering the match's result anew answers its notice.
  extraReducers: builder =>
    builder.addCase(operationQueued, (state, { payload: { sessionId, operation } }) => {
      if (isResult(operation)) delete state.byId[noticeId(sessionId, operation.matchId)];
    }),
});

export const { noticesAdded, noticeDismissed } = noticesSlice.actions;
export default noticesSlice.reducer;

/** News of a whole session comes before the scores that it explains. */
export const selectNotices = createSelector(
  state => state.notices.byId,
  byId => sortBy(Object.values(byId), notice => Boolean(notice.mine)),
);
