import { createSlice } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import union from 'lodash/union';

/**
 * `rounds` is null until the organizer departs from the default. `positions` holds those that
 * differ from the roster's for this session, and `couples` the fixed pairs as two player ids.
 */
const BLANK_DRAFT = {
  name: '',
  mode: 'simple',
  pairing: 'rotating',
  positionSplit: false,
  courts: 2,
  playerCount: 8,
  pairCount: 4,
  rounds: null,
  playerIds: [],
  positions: {},
  couples: [],
};

/** The New session form; the form of the `last` session with named players; the last fixed pairs. */
const setupSlice = createSlice({
  name: 'setup',
  initialState: { draft: BLANK_DRAFT, last: null, lastCouples: [] },
  reducers: {
    draftEdited(state, { payload: fields }) {
      Object.assign(state.draft, fields);
    },
    playersCheckedIn({ draft }, { payload: ids }) {
      draft.playerIds = union(draft.playerIds, ids);
    },
    playersCheckedOut({ draft }, { payload: ids }) {
      draft.playerIds = difference(draft.playerIds, ids);
      draft.couples = draft.couples.filter(couple => !couple.some(id => ids.includes(id)));
    },
    lastSetupRecalled(state) {
      state.draft = { ...state.last, name: state.draft.name };
    },
    draftStarted(state) {
      const { mode, pairing, couples } = state.draft;
      if (mode === 'detailed') state.last = state.draft;
      if (mode === 'detailed' && pairing === 'fixed') state.lastCouples = couples;
      state.draft = BLANK_DRAFT;
    },
  },
});

export const { draftEdited, playersCheckedIn, playersCheckedOut, lastSetupRecalled, draftStarted } =
  setupSlice.actions;
export default setupSlice.reducer;
