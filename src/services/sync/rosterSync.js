import chunk from 'lodash/chunk';
import { selectPlayersById } from '../../features/roster/rosterSlice';
import { playersSynced, selectUnsyncedPlayers } from '../../features/sharing/sharingSlice';
import { receivePlayers } from '../../features/sharing/accountActions';
import { observe } from '../../store/observe';
import { keepTrying } from './retry';

const PLAYERS_PER_WRITE = 250;

/** Copies the roster to its user's collection, and brings back players that the device has lost. */
export const syncRoster = ({ store, server, uid, onError }) => {
  const task = keepTrying(async () => {
    const { sharing, roster } = store.getState();
    const synced = sharing.players && Object.keys(sharing.players);
    if (!synced?.every(id => roster.byId[id])) {
      store.dispatch(receivePlayers(uid, await server.fetchPlayers(uid)));
    }
    for (const players of chunk(selectUnsyncedPlayers(store.getState()), PLAYERS_PER_WRITE)) {
      await server.savePlayers(uid, players);
      store.dispatch(playersSynced({ uid, players }));
    }
  }, onError);

  const unobserve = observe(store, selectPlayersById, task.run);
  return {
    run: task.run,
    stop() {
      unobserve();
      task.stop();
    },
  };
};
