import partition from 'lodash/partition';

const RETRY_MS = 2000;

/**
 * Writes values to the device in order, keeping only the newest for each key. A write that fails
 * stays queued and is tried again; `onHealth` hears when saving stops and starts working.
 */
export const createWriteQueue = (storage, onHealth) => {
  const waiting = new Map();
  let running = null;
  let healthy = true;

  const report = ok => {
    if (ok !== healthy) onHealth((healthy = ok));
  };

  const writeBatch = async () => {
    const batch = [...waiting];
    const [kept, removed] = partition(batch, ([, value]) => value);
    // Writes go first: a value that moves to another key is never in neither place.
    if (kept.length) await storage.write(Object.fromEntries(kept));
    if (removed.length) await storage.remove(removed.map(([key]) => key));
    for (const [key, value] of batch) {
      if (waiting.get(key) === value) waiting.delete(key);
    }
  };

  const drain = async () => {
    while (waiting.size) {
      try {
        await writeBatch();
        report(true);
      } catch {
        report(false);
        await new Promise(resolve => setTimeout(resolve, RETRY_MS));
      }
    }
    running = null;
  };

  return {
    /** A null value removes the key. All that is put in one tick is written together. */
    put(key, value) {
      waiting.set(key, value);
      running ??= Promise.resolve().then(drain);
    },
    saved: async () => running,
  };
};
