import { createSelector, createSlice } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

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
});

export const { noticesAdded, noticeDismissed } = noticesSlice.actions;
export default noticesSlice.reducer;

/** News of a whole session comes before the scores that it explains. */
export const selectNotices = createSelector(
  state => state.notices.byId,
  byId => sortBy(Object.values(byId), notice => Boolean(notice.mine)),
);
