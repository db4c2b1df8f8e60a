import { EMULATOR_HOST, EMULATOR_PORTS, FIREBASE_API_KEY, FIREBASE_PROJECT_ID } from '@env';
import { Platform } from 'react-native';
import { serverSettings } from './api/settings';
import { sharingEnabled } from './features/sharing/sharingSlice';
import { reportError, startCrashReports } from './services/crashReports';
import { createSync } from './services/sync';
import { createAppStore } from './store';

const settings = serverSettings(
  { EMULATOR_HOST, EMULATOR_PORTS, FIREBASE_API_KEY, FIREBASE_PROJECT_ID },
  // The browser build is for the demo and the tests, and is never released.
  { release: !__DEV__ && Platform.OS !== 'web' },
);

const prepareSync = (store, saved) => {
  const connect = async () => {
    const [api, { watchConnectivity }] = await Promise.all([
      import('./api/server'),
      import('./services/connectivity'),
    ]);
    watchConnectivity(sync.wake);
    return api.connect(settings);
  };
  const sync = createSync({ store, saved, connect, report: reportError });
  store.dispatch(sharingEnabled());
  return sync;
};

/**
 * Starts reading the device's data at once, while the first screen is being set up; Firebase and
 * Sentry load after it. `sample` names a database of sample data to open in place of the user's
 * own, with nothing synced.
 */
export const launch = ({ sample } = {}) => {
  const { store, open: openStore, saved } = createAppStore(sample ?? 'doubles-bracket');
  const sync = settings && !sample ? prepareSync(store, saved) : null;

  const startServices = () => {
    startCrashReports();
    sync?.start();
  };
  const open = () => openStore().then(() => setTimeout(startServices), reportError);

  open();
  return { store, open, sync, sample: Boolean(sample) };
};
