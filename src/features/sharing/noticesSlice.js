import { createSlice } from '@reduxjs/toolkit';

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
