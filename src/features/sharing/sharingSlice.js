import { createSlice } from '@reduxjs/toolkit';

/**
 * What the server holds for `uid`: `players` has a digest of each player that it was sent (null
 * until it has been asked), and `historyAsOf` is the time of the last summary fetched.
 */
const NEW_ACCOUNT = { uid: null, players: null, historyAsOf: { seconds: 0, nanoseconds: 0 } };

export const SHARING_KEPT = Object.keys(NEW_ACCOUNT);

const digestOf = ({ name, position, deleted }) => [name, position, deleted].join();

const sharingSlice = createSlice({
  name: 'sharing',
  initialState: { enabled: false, ...NEW_ACCOUNT },
  reducers: {
    sharingEnabled(state) {
      state.enabled = true;
    },
    signedIn(state, { payload: uid }) {
      if (uid !== state.uid) Object.assign(state, NEW_ACCOUNT, { uid });
    },
    /** With `all`, the server has these players and no others. */
    playersSynced(state, { payload: { uid, players, all } }) {
      if (uid !== state.uid) return;
      if (all) state.players = {};
      for (const player of players) state.players[player.id] = digestOf(player);
    },
    historyFetched(state, { payload: asOf }) {
      state.historyAsOf = asOf;
    },
  },
});

export const { sharingEnabled, signedIn, playersSynced, historyFetched } = sharingSlice.actions;
export default sharingSlice.reducer;

export const selectCanShare = state => state.sharing.enabled;

export const selectIsPending = (state, sessionId) =>
  selectCanShare(state) && state.sessions.byId[sessionId]?.outbox.length > 0;

export const selectUnsyncedPlayers = ({ roster, sharing }) =>
  Object.values(roster.byId).filter(player => sharing.players?.[player.id] !== digestOf(player));
