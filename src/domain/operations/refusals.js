const MESSAGES = {
  conflict: 'Updated by another device',
  deleted: 'Session was deleted',
  finished: 'This session is finished and read-only',
  forbidden: 'Only the organizer can do this',
  replanned: 'This match was planned again with other players',
};

/** `code` is for programs, `error` for people. The code "invalid" brings its own message. */
export const refuse = (code, error = MESSAGES[code]) => ({ code, error });
