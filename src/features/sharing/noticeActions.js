import { clearResult, saveResult } from '../session/sessionActions';
import { noticeDismissed, noticesAdded } from './noticesSlice';

/** Answers a conflict with our own result. If the match has changed again, the notice says so. */
export const insistOnMine = notice => dispatch => {
  const { sessionId, mine, theirs } = notice;
  const { code, error, match } = dispatch(
    mine.scoreA === null
      ? clearResult(sessionId, theirs)
      : saveResult(sessionId, theirs, mine.scoreA, mine.scoreB),
  );
  dispatch(
    error
      ? noticesAdded([{ ...notice, code, error, theirs: match ?? null }])
      : noticeDismissed(notice.id),
  );
};
