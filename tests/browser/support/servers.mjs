import { serveApp } from '../../../scripts/lib/serveApp.mjs';

/** Serves the app with no server and, when the emulators are running, again with them. */
export default async () => {
  const { EMULATOR_HOST, EMULATOR_PORTS } = process.env;
  const local = await serveApp();
  process.env.LOCAL_APP_URL = local.url;
  if (!EMULATOR_HOST) return local.stop;

  const shared = await serveApp({ settings: { EMULATOR_HOST, EMULATOR_PORTS } });
  process.env.SHARED_APP_URL = shared.url;
  return () => Promise.all([local.stop(), shared.stop()]);
};
