import { serverSettings } from '../../src/api/settings';

const REAL = { FIREBASE_PROJECT_ID: 'club', FIREBASE_API_KEY: 'key' };
const EMULATED = { EMULATOR_HOST: '127.0.0.1' };

test('a release never points at an emulator', () => {
  expect(serverSettings(EMULATED, { release: true })).toBeNull();
  expect(serverSettings({ ...REAL, ...EMULATED }, { release: true })).toEqual({
    project: { projectId: 'club', apiKey: 'key' },
  });
});

test('a debug build on the emulators uses a demo project and the ports in firebase.json', () => {
  const { auth, firestore, functions } = require('../../firebase.json').emulators;
  expect(serverSettings({ ...REAL, ...EMULATED }, { release: false })).toMatchObject({
    project: { projectId: 'demo-doubles' },
    emulators: { auth: auth.port, firestore: firestore.port, functions: functions.port },
  });
});

test('blank settings mean no server', () => {
  expect(
    serverSettings({ FIREBASE_PROJECT_ID: '', EMULATOR_HOST: '' }, { release: false }),
  ).toBeNull();
});
