import mapValues from 'lodash/mapValues.js';
import { deviceValues } from '../../../web/sampleSeason.mjs';

/** In the page: replaces what AsyncStorage holds with `entries`, if given, and returns it all. */
const exchange = async entries => {
  const outcome = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = request.oncomplete = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const opening = indexedDB.open('doubles-bracket', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
  const table = (await outcome(opening)).transaction('entries', 'readwrite').objectStore('entries');
  if (entries) table.clear();
  for (const [key, text] of Object.entries(entries ?? {})) table.put(text, key);
  const [keys, texts] = [table.getAllKeys(), table.getAll()];
  await outcome(table.transaction);
  return Object.fromEntries(keys.result.map((key, index) => [key, texts.result[index]]));
};

/** All that the device has stored, as `{key: text}`. */
export const dumpDevice = ({ page }) => page.evaluate(exchange);

/** Closes the app, leaves exactly `entries` (as from `dumpDevice`) on the device, and opens it. */
export const loadDevice = async (phone, entries) => {
  const { page } = phone;
  const app = page.url();
  const blank = new URL('/closed', app).href;
  // A page with no icon makes the browser ask for one, and log that it is missing.
  const body = '<link rel="icon" href="data:,">';
  await page.route(blank, route => route.fulfill({ contentType: 'text/html', body }));
  await page.goto(blank);
  await page.evaluate(exchange, entries);
  await page.unroute(blank);
  await page.goto(app);
  await phone.find('tab', 'Home').waitFor();
};

/** Restarts the app with only `{players, summaries}`, as from `sampleSeason`, on the device. */
export const loadSeason = (phone, season) =>
  loadDevice(
    phone,
    mapValues(deviceValues(season), data => JSON.stringify({ version: 1, data })),
  );
