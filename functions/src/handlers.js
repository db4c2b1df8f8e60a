// A malformed request throws. Every outcome that the app expects is returned as data, because the
// client cannot tell a thrown "not-found" or "internal" from a missing function or a dead line.
import { join } from './join.js';
import { operate } from './operate.js';
import { checked, createRequest, joinRequest, updateRequest } from './requests.js';

/** Takes a create and whatever was done after it, so an evening played offline needs one call. */
export const createSession = (uid, data) => {
  const { operations } = checked(createRequest, data);
  return operate(uid, { ownerUid: uid, sessionId: operations[0].session.id, operations });
};

export const updateSession = (uid, data) =>
  data?.join === undefined
    ? operate(uid, checked(updateRequest, data))
    : join(uid, checked(joinRequest, data).join);
