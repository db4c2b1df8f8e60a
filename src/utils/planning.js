const SLICE_MS = 24;

export const newSeed = () => Math.floor(Math.random() * 2 ** 32);

/** Runs a search from the domain, letting the screen draw between slices of it. */
export const runInSlices = async (steps, signal) => {
  while (!signal?.aborted) {
    const until = Date.now() + SLICE_MS;
    do {
      const { done, value } = steps.next();
      if (done) return value;
    } while (Date.now() < until);
    await new Promise(resolve => setTimeout(resolve));
  }
  return null;
};
