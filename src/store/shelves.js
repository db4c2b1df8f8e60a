import chunk from 'lodash/chunk';
import { summariesAdded } from '../features/history/historySlice';
import { isActive, viewOf } from '../features/session/sessionView';
import { recordsLoaded } from '../features/session/sessionsSlice';
import { noticesAdded } from '../features/sharing/noticesSlice';

const KEYS_PER_READ = 50;

/**
 * Items that are stored one to a key, as `shelf:id`, so that a tap writes only what it changed.
 * `session` holds active sessions; `unsent` holds ended ones that the server has yet to hear of.
 */
const SHELVES = {
  session: { loaded: recordsLoaded, isWhole: record => Array.isArray(viewOf(record).matches) },
  unsent: { loaded: recordsLoaded, isWhole: record => Array.isArray(record.outbox) },
  summary: {
    loaded: summariesAdded,
    isWhole: ({ rows, pairRows, matches }) => [rows, pairRows, matches].every(Array.isArray),
  },
  notice: { loaded: noticesAdded, isWhole: notice => Boolean(notice.id) },
};

/** For each slice with a `byId`, the shelf that an item belongs on, or null for none. */
const SHELF_OF = {
  sessions: record => {
    if (isActive(record)) return 'session';
    return record.outbox.length ? 'unsent' : null;
  },
  history: () => 'summary',
  notices: () => 'notice',
};

const fromDevice = new WeakSet();

export const loadShelf =
  shelf =>
  async (dispatch, getState, { storage }) => {
    const { loaded, isWhole } = SHELVES[shelf];
    const keys = (await storage.keys()).filter(key => key.startsWith(`${shelf}:`));
    const items = [];
    for (const some of chunk(keys, KEYS_PER_READ)) {
      items.push(...(await storage.read(some, isWhole)));
    }
    // Immer walks every new object that is not frozen, and a long history has 100,000 of them.
    items.forEach(item => fromDevice.add(Object.freeze(item)));
    dispatch(loaded(items));
  };

const queueChanges = (writes, shelfOf, before, after) => {
  for (const id of Object.keys({ ...before, ...after })) {
    if (before[id] === after[id]) continue;
    const [from, to] = [before[id], after[id]].map(item => item && shelfOf(item));
    if (from && from !== to) writes.put(`${from}:${id}`, null);
    if (to && !fromDevice.delete(after[id])) writes.put(`${to}:${id}`, after[id]);
  }
};

/** Keeps the shelves in step with the store. */
export const shelvesMiddleware = writes => store => next => action => {
  const before = store.getState();
  const result = next(action);
  const after = store.getState();
  for (const [slice, shelfOf] of Object.entries(SHELF_OF)) {
    const [was, is] = [before[slice].byId, after[slice].byId];
    if (was !== is) queueChanges(writes, shelfOf, was, is);
  }
  return result;
};
