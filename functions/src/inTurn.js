const lastInLine = new Map();

/** Runs `work` once all that this instance was given earlier under the same `key` has ended. */
export const inTurn = async (key, work) => {
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(work, work);
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  }
};
