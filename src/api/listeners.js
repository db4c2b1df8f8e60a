import { collection, doc, onSnapshot, query, Timestamp, where } from 'firebase/firestore';
import { sessionKey } from '../domain';

/** Passes on only what the server has confirmed: offline, the cache says all is missing. */
const listen = (target, onConfirmed, onError) =>
  onSnapshot(
    target,
    { includeMetadataChanges: true },
    snapshot => !snapshot.metadata.fromCache && onConfirmed(snapshot),
    onError,
  );

const listenForNewer = (path, uid, field, since) => (onData, onError) =>
  listen(
    query(path, where('memberUids', 'array-contains', uid), where(field, '>', since)),
    snapshot => onData(snapshot.docs.map(found => found.data())),
    onError,
  );

/** Each makes a source: a function of `(onData, onError)` that returns the way to stop listening. */
export const listenersOn = db => ({
  /** Gives null once the session is deleted. */
  session: address => (onData, onError) =>
    listen(
      doc(db, 'sessions', sessionKey(address)),
      snapshot => onData(snapshot.data() ?? null),
      onError,
    ),

  matchesSince: (address, uid, asOf) =>
    listenForNewer(
      collection(db, 'sessions', sessionKey(address), 'matches'),
      uid,
      'updatedAt',
      asOf,
    ),

  /** Oldest first, tombstones included. */
  summariesSince: (uid, { seconds, nanoseconds }) =>
    listenForNewer(
      collection(db, 'summaries'),
      uid,
      'changedAt',
      new Timestamp(seconds, nanoseconds),
    ),
});
