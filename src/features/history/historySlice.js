import { createSlice } from '@reduxjs/toolkit';

/** Summaries by session id. On the device each also has `organizer`: whether we ran it. */
const historySlice = createSlice({
  name: 'history',
  initialState: { byId: {}, loaded: false, restoring: false },
  reducers: {
    /** Adds those that are new. */
    summariesAdded(state, { payload: summaries }) {
      for (const summary of summaries) state.byId[summary.sessionId] ??= summary;
    },
    /** Adds or replaces one. */
    summarySaved(state, { payload: summary }) {
      state.byId[summary.sessionId] = summary;
    },
    summaryRemoved(state, { payload: sessionId }) {
      delete state.byId[sessionId];
    },
    historyLoaded(state) {
      state.loaded = true;
    },
    /** Whether a backup is being read. */
    restoringChanged(state, { payload: restoring }) {
      state.restoring = restoring;
    },
  },
});

export const { summariesAdded, summarySaved, summaryRemoved, historyLoaded, restoringChanged } =
  historySlice.actions;
export default historySlice.reducer;
