// What the sync service does with the user's own documents: their summaries and their players.
import last from 'lodash/last';
import omit from 'lodash/omit';
import partition from 'lodash/partition';
import reject from 'lodash/reject';
import { isParting, nameKey } from '../../domain';
import { summariesAdded } from '../history/historySlice';
import { playersSaved, selectPlayersById, selectPlayersByName } from '../roster/rosterSlice';
import { selectRecord } from '../session/sessionsSlice';
import { historyFetched, playersSynced } from './sharingSlice';
import { receiveDeletion } from './syncActions';

const FILING = ['changedAt', 'format', 'memberUids', 'ownerUid'];

/** Anyone can give their session the id of another, so the owner has to match as well. */
const isAboutOurCopy = ({ sessions, history, sharing }, { sessionId, ownerUid }) => {
  const held = sessions.byId[sessionId] ?? history.byId[sessionId];
  const ourOwner = held?.organizer ? sharing.uid : held?.session?.ownerUid;
  return !ourOwner || ourOwner === ownerUid;
};

const isLater = (one, other) =>
  (one.seconds - other.seconds || one.nanoseconds - other.nanoseconds) > 0;

/** Takes each document in once, so that a summary that the user has removed stays away. */
export const receiveSummaries = documents => (dispatch, getState) => {
  const state = getState();
  const { uid, historyAsOf } = state.sharing;
  const unseen = documents.filter(({ changedAt }) => isLater(changedAt, historyAsOf));
  if (!unseen.length) return;
  const isWanted = found =>
    isAboutOurCopy(state, found) && !selectRecord(state, found.sessionId).outbox.some(isParting);
  const isOurs = ({ ownerUid }) => ownerUid === uid;
  const forDevice = found => ({ ...omit(found, FILING), organizer: isOurs(found) });

  const [tombstones, summaries] = partition(unseen.filter(isWanted), 'deleted');
  dispatch(summariesAdded(summaries.map(forDevice)));
  reject(tombstones, isOurs).forEach(({ sessionId }) => dispatch(receiveDeletion(sessionId)));
  const { seconds, nanoseconds } = last(unseen).changedAt;
  dispatch(historyFetched({ seconds, nanoseconds }));
};

/** The device's roster is the master. A lost player whose name is taken again returns as deleted. */
export const receivePlayers = (uid, players) => (dispatch, getState) => {
  const byName = selectPlayersByName(getState());
  const isTaken = ({ name }) => byName.get(nameKey(name))?.deleted === false;
  const lost = players
    .filter(({ id }) => !selectPlayersById(getState())[id])
    .map(player => (isTaken(player) ? { ...player, deleted: true } : player));
  dispatch(playersSaved(lost));
  dispatch(playersSynced({ uid, players, all: true }));
};
