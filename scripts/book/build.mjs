// Rewrites the book of designs. Every seed is fixed, so each run gives the same file.
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Worker, isMainThread, parentPort } from 'node:worker_threads';
import times from 'lodash/times.js';
import { format, resolveConfig } from 'prettier';
import { ALL_SIZES } from '../../bench/schedule/sizes.mjs';
import { sizeKey } from '../../src/domain/schedule/rotating/book.js';
import { findCandidates } from './candidates.mjs';
import { BROKEN_PROMISE } from './regret.mjs';
import { selectDesigns } from './select.mjs';

const WORKERS = 2;
/** The last design taken may pass this by 1 KB, and the file stays under 100 KB. */
const BOOK_BYTES = 97000;
const BOOK = fileURLToPath(
  new URL('../../src/domain/schedule/rotating/designs.js', import.meta.url),
);

async function searchAllSizes() {
  const found = [];
  const pending = ALL_SIZES.entries();
  const work = async () => {
    const worker = new Worker(new URL(import.meta.url));
    for (const [index, size] of pending) {
      worker.postMessage(size);
      [found[index]] = await once(worker, 'message');
      console.log(`Searched ${sizeKey(size)} (${index + 1} of ${ALL_SIZES.length})`);
    }
    await worker.terminate();
  };
  await Promise.all(times(WORKERS, work));
  return found;
}

async function writeBook() {
  const pages = selectDesigns(await searchAllSizes(), BOOK_BYTES);
  const broken = pages.filter(page => page.regrets.some(regret => regret >= BROKEN_PROMISE));
  if (broken.length > 0) {
    throw new Error(`No design keeps the promises for ${broken.map(page => sizeKey(page.size))}`);
  }
  const entries = pages.filter(page => page.entry).map(page => [sizeKey(page.size), page.entry]);
  const source = `// Written by \`npm run book\`, in the format that book.js describes. Do not edit.
    export const DESIGNS = ${JSON.stringify(Object.fromEntries(entries))};`;
  await writeFile(BOOK, await format(source, { ...(await resolveConfig(BOOK)), filepath: BOOK }));
}

if (isMainThread) await writeBook();
else parentPort.on('message', size => parentPort.postMessage(findCandidates(size)));
