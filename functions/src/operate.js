import differenceBy from 'lodash/differenceBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import without from 'lodash/without.js';
import {
  applyOperation,
  CALL_LIMITS,
  isOnOneMatch,
  refuse,
  writtenSince,
} from '../../src/domain/operations/index.js';
import { reserveCode } from './codes.js';
import { db, put, readAll } from './database.js';
import { transactInTurn } from './inTurn.js';
import {
  hasTombstone,
  sessionRef,
  timeAfter,
  withAllResults,
  withResultsOf,
  writeCheckpoint,
  writeParts,
  writeTombstone,
} from './sessionDocuments.js';

// More than one call's worth: a stalled call can arrive after those that followed its repeat.
const RECEIPTS_KEPT = 3 * CALL_LIMITS.operations;

/** The session after `operations`, and for each a receipt: its id, with any refusal. */
const applyAll = (start, operations, actor) => {
  let session = start;
  const receipts = operations.map(operation => {
    const { session: next, ...refusal } = applyOperation(session, operation, actor);
    if (!refusal.error) {
      const leaving = operation.type === 'leave';
      session = leaving ? { ...session, memberUids: without(session.memberUids, actor.uid) } : next;
    }
    return { id: operation.id, ...refusal };
  });
  return { session, receipts };
};

/** What a caller who holds the checkpoint `asOf` lacks. */
const newsFor = (uid, asOf, session) => {
  if (!session?.memberUids.includes(uid)) return {};
  return session.asOf === asOf ? { matches: writtenSince(session) } : { session };
};

/** As much of the session as `operations` depend on is up to date in the result. */
const readFor = (transaction, ref, checkpoint, operations) => {
  if (!operations.every(isOnOneMatch)) return withAllResults(transaction, ref, checkpoint);
  const matchIds = operations.map(operation => operation.matchId);
  return withResultsOf(transaction, ref, checkpoint, matchIds);
};

const transact = async (transaction, ref, uid, { ownerUid, sessionId, asOf, operations }) => {
  const receiptsRef = ref.collection('receipts').doc(uid);
  const [checkpoint, { receipts: earlier = [] } = {}] = await readAll(transaction, [
    ref,
    receiptsRef,
  ]);
  const fresh = checkpoint ? differenceBy(operations, earlier, 'id') : operations;
  const organizer = uid === ownerUid;

  if (checkpoint) {
    if (fresh.length && !checkpoint.memberUids.includes(uid)) return refuse('stranger');
  } else {
    // A delete can overtake its own create, and leaves a tombstone for it to find.
    const needsNoSession = organizer && ['create', 'delete'].includes(operations[0].type);
    if (!needsNoSession || (await hasTombstone(transaction, ref))) return refuse('deleted');
  }

  const before = checkpoint && (await readFor(transaction, ref, checkpoint, operations));
  const applied = applyAll(before, fresh, { uid, organizer, now: timeAfter(before) });
  const receipts = [...earlier, ...applied.receipts];
  let { session } = applied;

  if (session === null) {
    writeTombstone(transaction, ref, before ?? { id: sessionId, ownerUid, memberUids: [] });
  } else if (session && fresh.length) {
    if (!before) session = { ...session, code: await reserveCode(transaction), memberUids: [uid] };
    writeParts(transaction, ref, before, session);
    if (session !== before && !fresh.every(isOnOneMatch)) {
      session = writeCheckpoint(transaction, ref, before, session);
    }
    put(transaction, receiptsRef, { receipts: receipts.slice(-RECEIPTS_KEPT) });
  }

  const refusals = intersectionBy(receipts, operations, 'id').filter(receipt => receipt.error);
  return { refusals, ...newsFor(uid, asOf, session) };
};

/**
 * Applies a caller's operations in order, in one transaction, each at most once. Returns a refusal
 * of the whole call, or `{refusals}` with what the caller lacks of the session.
 */
export const operate = async (uid, request) => {
  const ref = sessionRef(request);
  const reply = await transactInTurn(ref, transaction => transact(transaction, ref, uid, request));
  const deleting = uid === request.ownerUid && request.operations.at(-1).type === 'delete';
  // Also on a repeat, in case the first call died half way.
  if (deleting && !(await ref.get()).exists) await db.recursiveDelete(ref);
  return reply;
};
