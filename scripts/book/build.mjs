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
import { BEHIND_GREEDY, BROKEN_PROMISE } from './regret.mjs';
import { selectDesigns } from './select.mjs';

const WORKERS = 2;
/** The last design taken may pass this by 1 KB, and the file stays under 100 KB. */
const BOOK_BYTES = 98500;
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

const requestsWith = (least, pages) =>
  pages
    .flatMap(({ size, regrets }) =>
      regrets.flatMap((regret, last) => (regret >= least ? `${sizeKey(size)} x${last + 1}` : [])),
    )
    .join(', ');

async function writeBook() {
  const pages = selectDesigns(await searchAllSizes(), BOOK_BYTES);
  const broken = requestsWith(BROKEN_PROMISE, pages);
  if (broken) throw new Error(`No design keeps the promises for: ${broken}`);
  console.log(`Behind most runs of greedy: ${requestsWith(BEHIND_GREEDY, pages) || 'none'}`);
  const entries = pages.filter(page => page.entry).map(page => [sizeKey(page.size), page.entry]);
  const source = `// Written by \`npm run book\`, in the format that book.js describes. Do not edit.
    export const DESIGNS = ${JSON.stringify(Object.fromEntries(entries))};`;
  await writeFile(BOOK, await format(source, { ...(await resolveConfig(BOOK)), filepath: BOOK }));
}

if (isMainThread) await writeBook();
else parentPort.on('message', size => parentPort.postMessage(findCandidates(size)));
