// A notice holds all that it shows, because it can outlive its session. `code` and `error` are
// those of the refusal. One about a result also has `sides` (the names), `mine` and `theirs`.
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { isDone, namerOf, refuse } from '../../domain';
import { viewOf } from '../session/sessionView';

const scoresOf = ({ scoreA = null, scoreB = null } = {}) => ({ scoreA, scoreB });
export const isResult = ({ type }) => type === 'score' || type === 'clear';

export const noticeId = (sessionId, topic) => `${sessionId}:${topic}`;

export const sessionNotice = (session, topic, fields) => ({
  id: noticeId(session.id, topic),
  sessionId: session.id,
  sessionName: session.name,
  ...fields,
});

/** There is one for each match at most: a writer's later result takes the place of the earlier. */
const resultNotice = (session, match, mine, { match: theirs, ...refusal }) =>
  sessionNotice(session, match.id, {
    ...pick(refusal, ['code', 'error']),
    sides: [match.sideA, match.sideB].map(side => namerOf(session)(side).filter(Boolean)),
    mine: scoresOf(mine),
    theirs: theirs ?? null,
  });

/** The session as it stood on this device just before a queued operation. */
export const viewBefore = (record, operation) =>
  viewOf({ ...record, outbox: record.outbox.slice(0, record.outbox.indexOf(operation)) });

/** What to tell the writer of a queued operation that was refused: nothing, if nothing is lost. */
export const refusalNotices = (record, operation, refusal) => {
  const session = viewBefore(record, operation);
  if (operation.type === 'score') {
    return [resultNotice(session, { ...operation, id: operation.matchId }, operation, refusal)];
  }
  if (refusal.code === 'deleted' || operation.type === 'mark') return [];
  if (operation.type === 'clear') {
    const match = session.matches.find(({ id }) => id === operation.matchId);
    return match && refusal.code !== 'replanned' ? [resultNotice(session, match, {}, refusal)] : [];
  }
  if (operation.type === 'finish' && refusal.code === 'finished') return [];
  return [sessionNotice(session, operation.id, pick(refusal, ['code', 'error']))];
};

/**
 * Notices of this device's results that another has replaced in `session`, the server's new state.
 * `accepted` operations count too: a result can be replaced before its own reply gets through.
 */
export const overwriteNotices = (record, session, { accepted, waiting }) => {
  const mine = {
    ...keyBy(
      record.session?.matches.filter(match => isDone(match) && match.updatedBy === record.uid),
      'id',
    ),
    ...keyBy(accepted.filter(isResult), 'matchId'),
  };
  const undecided = keyBy(waiting.filter(isResult), 'matchId');
  const matches = keyBy(session.matches, 'id');
  return Object.entries(mine).flatMap(([id, result]) => {
    const match = matches[id];
    const stands = isEqual(scoresOf(match), scoresOf(result));
    if (stands || undecided[id] || result.type === 'clear') return [];
    const refusal = { ...refuse(match ? 'conflict' : 'replanned'), match };
    return resultNotice(session, { ...result, id }, result, refusal);
  });
};
