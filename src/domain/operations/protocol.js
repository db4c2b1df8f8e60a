// What the app and the server must agree on, besides the operations themselves.

/** Where the functions run. Keep it the same as the location of the Firestore database. */
export const REGION = 'us-central1';

/** Every Firestore document carries this as `format`. */
export const DOCUMENT_FORMAT = 1;

/** The most that one call may carry. The largest single operation takes under 80,000 characters. */
export const CALL_LIMITS = { operations: 200, characters: 128000 };

/** A session's document id. It holds the owner's uid, so nobody can take another's. */
export const sessionKey = ({ ownerUid, sessionId }) => `${ownerUid}_${sessionId}`;
