import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { nameKey, searchKey, searchKeyOf } from '../../domain';

/** Players by id. A deleted player stays, marked, since history refers to them. */
const rosterSlice = createSlice({
  name: 'roster',
  initialState: { byId: {} },
  reducers: {
    /** Adds or replaces whole players. */
    playersSaved(state, { payload: players }) {
      for (const player of players) state.byId[player.id] = player;
    },
  },
});

export const { playersSaved } = rosterSlice.actions;
export default rosterSlice.reducer;

export const newPlayer = (name, position = 'either') => ({
  id: nanoid(),
  name,
  position,
  createdAt: Date.now(),
  deleted: false,
});

export const searchPlayers = (players, query) => {
  const wanted = searchKey(query);
  return wanted ? players.filter(player => searchKeyOf(player).includes(wanted)) : players;
};

export const selectPlayersById = state => state.roster.byId;

/** Those who are not deleted, by name. */
export const selectRoster = createSelector(selectPlayersById, byId =>
  sortBy(
    Object.values(byId).filter(player => !player.deleted),
    searchKeyOf,
  ),
);

/** Everyone by `nameKey`. Of those who share a name, the one on the roster, or else the newest. */
export const selectPlayersByName = createSelector(
  selectPlayersById,
  byId =>
    new Map(
      sortBy(Object.values(byId), [player => !player.deleted, 'createdAt']).map(player => [
        nameKey(player.name),
        player,
      ]),
    ),
);
