import { db } from './database.js';

const lastInLine = new Map();

/**
 * Runs a transaction once this instance's earlier ones on a document have ended. A hall joins, or
 * regains its signal, at once, and transactions that collide wait seconds before they try again.
 */
export const transactInTurn = async ({ path }, work) => {
  const run = () => db.runTransaction(work);
  const turn = (lastInLine.get(path) ?? Promise.resolve()).then(run, run);
  lastInLine.set(path, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(path) === turn) lastInLine.delete(path);
  }
};
