import { serverSettings } from '../../../src/api/settings';

if (!process.env.EMULATOR_PORTS) throw new Error('These tests need the emulators: run `npm test`.');

export const SETTINGS = serverSettings(process.env, { release: false });
