const MESSAGES = {
  conflict: 'Updated by another device',
  deleted: 'Session was deleted',
  finished: 'This session is finished and read-only',
  forbidden: 'Only the organizer can do this',
  full: 'This session has no room for more phones',
  guessing: 'Too many wrong IDs. Try again in 10 minutes',
  replanned: 'This match was planned again with other players',
  stranger: 'Join this session first',
  unknown: 'No session with this ID',
};

/** `code` is for programs, `error` for people. The code "invalid" brings its own message. */
export const refuse = (code, error = MESSAGES[code]) => ({ code, error });
