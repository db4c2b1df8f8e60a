import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { newPlayer, playersSaved } from '../../src/features/roster/rosterSlice';
import * as actions from '../../src/features/session/sessionActions';
import { selectActiveSessions, selectSession } from '../../src/features/session/sessionsSlice';
import { createSync } from '../../src/services/sync';
import { createAppStore } from '../../src/store';
import { loadShelf } from '../../src/store/shelves';
import { plannedSession } from './support/sessions';

// The real storage, with a place before each read and write for a test to watch or fail it.
const mockDisk = { getMany() {}, setMany() {} };
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage(database) {
    const real = jest.requireActual('@react-native-async-storage/async-storage');
    const storage = real.createAsyncStorage(database);
    for (const method of Object.keys(mockDisk)) {
      const proceed = storage[method];
      storage[method] = async values => {
        await mockDisk[method](values);
        return proceed(values);
      };
    }
    return storage;
  },
}));

let name, device, session;

beforeEach(() => {
  name = randomUUID();
  device = createAsyncStorage(name);
  session = plannedSession();
});
afterEach(() => jest.restoreAllMocks());

const spyOnDevice = method => jest.spyOn(mockDisk, method);
const start = () => actions.startSession(session);
const score = index => actions.saveResult(session.id, session.matches[index], 21, 15);

const launch = async () => {
  const { store, open, saved } = createAppStore(name);
  const run = async (...list) => {
    for (const action of list) await store.dispatch(action);
    await sleep(100); // redux-persist hands over its changes on a timer.
    await saved();
  };
  await open();
  return { store, saved, run, state: store.getState };
};

test('a restart keeps the roster, sessions and history', async () => {
  const before = await launch();
  const past = plannedSession();
  await before.run(playersSaved([newPlayer('Aoi')]), start(), score(0));
  await before.run(actions.startSession(past), actions.finishSession(past.id));

  const after = await launch();
  expect(after.state().roster.byId).toEqual(before.state().roster.byId);
  expect(selectActiveSessions(after.state())).toEqual([selectSession(before.state(), session.id)]);
  expect(Object.keys(after.state().history.byId)).toEqual([past.id]);
});

test('a tap writes one key, and a launch rewrites no session or summary', async () => {
  const past = plannedSession();
  await (await launch()).run(start(), actions.startSession(past), actions.finishSession(past.id));
  const setMany = spyOnDevice('setMany');
  const written = () => setMany.mock.calls.flatMap(([values]) => Object.keys(values));
  const app = await launch();
  await app.run(loadShelf('unsent'));
  expect(written().filter(key => key.includes(':'))).toEqual([]);

  setMany.mockClear();
  await app.run(score(0));
  expect(written()).toEqual([`session:${session.id}`]);
});

test('a double tap is queued once', async () => {
  const app = await launch();
  await app.run(start(), start(), score(0), score(0));
  expect(app.state().sessions.byId[session.id].outbox).toHaveLength(2);
});

test('a deleted session leaves only the word for the server', async () => {
  await (await launch()).run(start(), score(0), actions.finishSession(session.id));
  const app = await launch();
  const loading = app.store.dispatch(loadShelf('unsent'));
  await app.run(actions.deleteSession(session.id), () => loading);
  const keys = (await device.getAllKeys()).filter(key => key.includes(session.id));
  expect(keys).toEqual([`unsent:${session.id}`]);
  expect(app.state().sessions.byId[session.id].outbox).toMatchObject([{ type: 'delete' }]);
});

test.each([
  ['cut off', 'roster', '{"version":1,"data":{"byId":{"a'],
  ['from a newer release', 'roster', '{"version":2,"data":{"byId":{}}}'],
  ['of the wrong shape', 'session:a', '{"version":1,"data":{"id":"a"}}'],
  ['empty', 'summary:a', ''],
])('a value that is %s is set aside and reported, never overwritten', async (_, key, text) => {
  await device.setItem(key, text);
  const app = await launch();
  await app.run(playersSaved([newPlayer('Aoi')]), start());
  expect(app.state().storage).toMatchObject({ status: 'open', setAside: 1 });
  const aside = (await device.getAllKeys()).filter(found => found.startsWith('setAside:'));
  expect(Object.values(await device.getMany(aside))).toEqual([text]);
});

test('storage that fails to open is left alone, and opens on another try', async () => {
  await (await launch()).run(playersSaved([newPlayer('Aoi')]));
  const getMany = spyOnDevice('getMany').mockRejectedValue(new Error('Locked'));
  const { store, open } = createAppStore(name);
  await expect(open()).rejects.toThrow('Locked');
  expect(store.getState().storage.status).toBe('failed');
  getMany.mockRestore();
  await open();
  expect(Object.values(store.getState().roster.byId)).toMatchObject([{ name: 'Aoi' }]);
});

test('a failing write is reported and retried, and nothing is sent before it is saved', async () => {
  const app = await launch();
  const server = {
    onUser: onUid => onUid('uid'),
    fetchPlayers: async () => [],
    createSession: jest.fn(() => new Promise(() => {})),
    sources: { summariesSince: () => () => () => {} },
  };
  const sync = createSync({ ...app, connect: () => server });
  await app.run(sync.start);

  const setMany = spyOnDevice('setMany').mockRejectedValue(new Error('Disk full'));
  [start(), score(0)].forEach(app.store.dispatch);
  await sleep(100);
  expect(app.state().storage.saving).toBe(false);
  expect(server.createSession).not.toHaveBeenCalled();

  setMany.mockRestore();
  await app.run();
  sync.stop();
  expect(app.state().storage.saving).toBe(true);
  expect(server.createSession).toHaveBeenCalledTimes(1);
  expect(selectSession((await launch()).state(), session.id).matches[0].scoreA).toBe(21);
});
