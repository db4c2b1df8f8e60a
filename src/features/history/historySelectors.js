import { createSelector } from '@reduxjs/toolkit';
import { oldestFirst, peopleOf } from '../../domain';
import { selectPlayersById } from '../roster/rosterSlice';

export const selectHistoryLoaded = state => state.history.loaded;
export const selectSummary = (state, sessionId) => state.history.byId[sessionId];

export const selectSummaries = createSelector(
  state => state.history.byId,
  byId => oldestFirst(Object.values(byId)),
);

/** What a backup holds, and what one is merged into. */
export const selectClub = createSelector(selectSummaries, selectPlayersById, (summaries, byId) => ({
  summaries,
  players: Object.values(byId),
}));

export const selectPeople = createSelector(selectClub, club =>
  peopleOf(club.summaries, club.players),
);
