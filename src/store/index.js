import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import history, { historyLoaded } from '../features/history/historySlice';
import roster from '../features/roster/rosterSlice';
import sessions from '../features/session/sessionsSlice';
import setup from '../features/setup/setupSlice';
import notices from '../features/sharing/noticesSlice';
import sharing, { SHARING_KEPT } from '../features/sharing/sharingSlice';
import { openDeviceStorage } from './deviceStorage';
import { loadShelf, shelvesMiddleware } from './shelves';
import storageStatus, {
  itemsSetAside,
  savingChanged,
  storageFailed,
  storageOpened,
} from './storageSlice';
import { createWriteQueue } from './writeQueue';

/** The fields that redux-persist keeps, under one key for each slice. Shelves keep the rest. */
const KEPT = { roster: ['byId'], setup: ['draft', 'last', 'lastCouples'], sharing: SHARING_KEPT };

const readSlices = async storage => {
  const read = async ([key, fields]) => {
    const [state] = await storage.read([key], data => fields.some(name => name in data));
    return [key, state];
  };
  return Object.fromEntries(await Promise.all(Object.entries(KEPT).map(read)));
};

/**
 * Makes the store over the device database `name`. `open()` loads what the first screen needs and
 * then the history. Thunks get `{storage, saved}`; `saved()` resolves once all is on the device.
 */
export const createAppStore = name => {
  const storage = openDeviceStorage(name, count => store.dispatch(itemsSetAside(count)));
  const writes = createWriteQueue(storage, works => store.dispatch(savingChanged(works)));
  let stored;

  // redux-persist starts afresh, over the old data, when its own read fails. So we read for it.
  const kept = (key, reducer) =>
    persistReducer(
      {
        key,
        keyPrefix: '',
        whitelist: KEPT[key],
        serialize: false,
        timeout: 0,
        getStoredState: async () => stored[key],
        storage: { setItem: async (_, state) => writes.put(key, { ...state }) },
      },
      reducer,
    );

  const store = configureStore({
    reducer: {
      history,
      notices,
      sessions,
      roster: kept('roster', roster),
      setup: kept('setup', setup),
      sharing: kept('sharing', sharing),
      storage: storageStatus,
    },
    // Both development checks walk the whole history on every action.
    middleware: defaults =>
      defaults({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: { storage, saved: writes.saved } },
      }).concat(shelvesMiddleware(writes)),
  });

  const load = shelf => store.dispatch(loadShelf(shelf));

  const open = async () => {
    try {
      if (!stored) {
        [stored] = await Promise.all([readSlices(storage), load('session'), load('notice')]);
        await new Promise(resolve => persistStore(store, null, resolve));
      }
      store.dispatch(storageOpened());
      await load('summary');
      store.dispatch(historyLoaded());
    } catch (error) {
      store.dispatch(storageFailed());
      throw error;
    }
  };

  return { store, open, saved: writes.saved };
};
