// A session document is a checkpoint: the whole session as of its `asOf`. A result touches only its
// match document, so that listeners on a poor line download one match and not the schedule.
import { FieldValue } from 'firebase-admin/firestore';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import { catchUp, sessionKey } from '../../src/domain/operations/index.js';
import { summarize } from '../../src/domain/summary.js';
import { db, put, readAll } from './database.js';

export const sessionRef = address => db.collection('sessions').doc(sessionKey(address));
const summaryRef = ref => db.collection('summaries').doc(ref.id);

/** Later than the checkpoint, even if the instance that wrote it had a faster clock. */
export const timeAfter = session => Math.max(Date.now(), (session?.asOf ?? 0) + 1);

export const withAllResults = async (transaction, ref, checkpoint) => {
  const later = ref.collection('matches').where('updatedAt', '>', checkpoint.asOf);
  const { docs } = await transaction.get(later);
  return catchUp(checkpoint, { matches: docs.map(doc => doc.data()) });
};

export const withResultsOf = async (transaction, ref, checkpoint, matchIds) => {
  const refs = checkpoint.matches
    .filter(({ id }) => matchIds.includes(id))
    .map(({ id }) => ref.collection('matches').doc(id));
  return catchUp(checkpoint, { matches: await readAll(transaction, refs) });
};

/** Writes the match and pair documents that differ between two states of a session. */
export const writeParts = (transaction, ref, before, after) => {
  const extras = { matches: { memberUids: after.memberUids }, pairs: {} };
  for (const [part, extra] of Object.entries(extras)) {
    const refOf = ({ id }) => ref.collection(part).doc(id);
    const old = keyBy(before?.[part], 'id');
    for (const item of after[part]) {
      if (isEqual(item, old[item.id])) continue;
      put(transaction, refOf(item), { ...item, ...extra, sessionId: after.id });
    }
    for (const item of differenceBy(before?.[part], after[part], 'id')) {
      transaction.delete(refOf(item));
    }
  }
};

const writeSummary = (transaction, ref, { ownerUid, memberUids }, fields) =>
  put(transaction, summaryRef(ref), {
    ...fields,
    ownerUid,
    memberUids,
    changedAt: FieldValue.serverTimestamp(),
  });

/** `session` must hold all its results. Returns it as written. */
export const writeCheckpoint = (transaction, ref, before, session) => {
  const asOf = Math.max(timeAfter(session), ...session.matches.map(match => match.updatedAt));
  const checkpoint = put(transaction, ref, { ...session, asOf });
  if (before?.status === 'finished') {
    // Its `changedAt` stays, so that members who have the summary do not fetch it again.
    transaction.update(summaryRef(ref), { memberUids: session.memberUids });
  } else if (session.status === 'finished') {
    writeSummary(transaction, ref, session, summarize(session));
  }
  return checkpoint;
};

/** For a session that has no document: whether that is because it was deleted. */
export const hasTombstone = async (transaction, ref) =>
  (await transaction.get(summaryRef(ref))).exists;

/** It takes the summary's place, where members' History sees it and a late create is stopped. */
export const writeTombstone = (transaction, ref, session) => {
  transaction.delete(ref);
  writeSummary(transaction, ref, session, { sessionId: session.id, deleted: true });
};
