// Serves the app in a browser, with Firebase's emulators behind it when they can run.
import { parseArgs } from 'node:util';
import { startEmulators } from './lib/emulators.mjs';
import { serveApp } from './lib/serveApp.mjs';

// A browser keeps its data by address, so the port is the same from run to run.
const { values } = parseArgs({
  options: { sample: { type: 'boolean' }, port: { type: 'string', default: '5173' } },
});

const tryEmulators = async () => {
  console.log('Starting Firebase’s emulators…');
  try {
    return await startEmulators();
  } catch (error) {
    console.log(`${error.message}\nRunning without sharing: sessions stay in one browser.`);
    return null;
  }
};

const emulators = await tryEmulators();
console.log('Building the app…');
const app = await serveApp({ port: Number(values.port), settings: emulators?.settings });

console.log(`\nOpen ${app.url}${values.sample ? '?sample' : ''}\n`);
if (values.sample) console.log(`Sample data is never shared. Your own is at ${app.url}`);
if (emulators) console.log('To join a session by its ID, use a second browser profile.');
console.log('Ctrl-C stops everything.');

process.once('SIGINT', async () => {
  await Promise.all([app.stop(), emulators?.stop()]);
  process.exit();
});
