import { refuse } from '../../src/domain/operations/index.js';
import { db, put, readAll } from './database.js';
import { transactInTurn } from './inTurn.js';
import { withAllResults, writeCheckpoint } from './sessionDocuments.js';

const MOST_MEMBERS = 200;
const WRONG_GUESSES = { most: 10, withinMs: 10 * 60 * 1000 };

/** Makes the caller a member of the session with this code. Returns `{session}` or a refusal. */
export const join = async (uid, code) => {
  const { docs } = await db.collection('sessions').where('code', '==', code).select().get();
  const found = docs.map(doc => doc.ref);
  const guessesRef = db.collection('guesses').doc(uid);

  const admit = async transaction => {
    const [guesses, checkpoint] = await readAll(transaction, [guessesRef, ...found]);
    const now = Date.now();
    const wrongAt = guesses?.wrongAt.filter(time => time > now - WRONG_GUESSES.withinMs) ?? [];
    if (wrongAt.length >= WRONG_GUESSES.most) return refuse('guessing');
    if (!checkpoint) {
      put(transaction, guessesRef, { wrongAt: [...wrongAt, now] });
      return refuse('unknown');
    }

    const [ref] = found;
    const session = await withAllResults(transaction, ref, checkpoint);
    if (session.memberUids.includes(uid)) return { session };
    if (session.memberUids.length >= MOST_MEMBERS) return refuse('full');
    const memberUids = [...session.memberUids, uid];
    return { session: writeCheckpoint(transaction, ref, session, { ...session, memberUids }) };
  };
  return transactInTurn(found[0] ?? guessesRef, admit);
};
