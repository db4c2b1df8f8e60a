// What the sync service does to a session's record as the server answers.
import intersectionBy from 'lodash/intersectionBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import without from 'lodash/without';
import {
  catchUp,
  CREATED_FIELDS,
  isDone,
  isParting,
  refuse,
  replayOperation,
  summarize,
} from '../../domain';
import { summaryRemoved, summarySaved } from '../history/historySlice';
import { newOperation, scoreFields } from '../session/sessionActions';
import { recordRemoved, recordUpdated, selectRecord } from '../session/sessionsSlice';
import { actorOf, isActive } from '../session/sessionView';
import { overwriteNotices, refusalNotices, sessionNotice, viewBefore } from './notices';
import { noticesAdded } from './noticesSlice';

const tell = notices => dispatch => notices.length && dispatch(noticesAdded(notices));

/** Takes in `{session, matches}` from a listener, or the reply to the operations `sent`. */
export const receiveNews =
  (sessionId, { refusals, ...news }, sent = []) =>
  (dispatch, getState) => {
    const record = selectRecord(getState(), sessionId);
    const settled = intersectionBy(record.outbox, sent, 'id');
    const waiting = settled.length ? without(record.outbox, ...settled) : record.outbox;
    const refusalOf = keyBy(refusals, 'id');
    const [refused, accepted] = partition(settled, ({ id }) => refusalOf[id]);
    const lost = refused.flatMap(one => refusalNotices(record, one, refusalOf[one.id]));

    if (accepted.some(isParting)) {
      dispatch(tell(lost));
      dispatch(recordRemoved(sessionId));
      return;
    }

    const session = catchUp(record.session, news);
    if (session !== record.session || settled.length) {
      dispatch(tell([...overwriteNotices(record, session, { accepted, waiting }), ...lost]));
      dispatch(recordUpdated({ id: sessionId, session, outbox: waiting }));
    }
    if (session.status === 'finished' && !waiting.some(isParting)) {
      dispatch(summarySaved({ ...summarize(session), organizer: record.organizer }));
    }
  };

export const receiveDeletion = sessionId => (dispatch, getState) => {
  const record = selectRecord(getState(), sessionId);
  const refusal = refuse('deleted');
  const session = record.session ?? record.outbox[0]?.session;
  if (session && !record.outbox.some(isParting)) {
    dispatch(tell([sessionNotice(session, 'sharing', refusal)]));
  }
  dispatch(tell(record.outbox.flatMap(operation => refusalNotices(record, operation, refusal))));
  dispatch(recordRemoved(sessionId));
  dispatch(summaryRemoved(sessionId));
};

/** Queues a session that we organize to be made under `uid`, which has no copy on the server. */
export const shareAfresh = (sessionId, uid) => (dispatch, getState) => {
  const record = selectRecord(getState(), sessionId);
  let { outbox } = record;
  if (record.session && !outbox.some(isParting)) {
    // In the new copy every result is ours, so a conflict has to be found now or never.
    const outcomeOf = one => replayOperation(viewBefore(record, one), one, actorOf(record, one));
    const [refused, kept] = partition(outbox, one => outcomeOf(one).code === 'conflict');
    const session = pick(record.session, CREATED_FIELDS);
    outbox = [newOperation({ type: 'create', session }), ...kept];
    if (isActive(record)) dispatch(tell([sessionNotice(session, 'sharing', { code: 'newId' })]));
    dispatch(tell(refused.flatMap(one => refusalNotices(record, one, outcomeOf(one)))));
  }
  dispatch(recordUpdated({ id: sessionId, session: null, outbox, uid }));
};

export const receiveRejoin = (session, uid) => dispatch => {
  dispatch(receiveNews(session.id, { session }));
  dispatch(recordUpdated({ id: session.id, uid }));
};

/** Our results in a copy of the session that its organizer has lost, to enter in the new one. */
const resultsToCarry = ({ session, uid }) =>
  (session?.matches ?? [])
    .filter(match => isDone(match) && match.updatedBy === uid)
    .map(match => newOperation(scoreFields(match, match.scoreA, match.scoreB)));

export const receiveJoin = (session, uid) => (dispatch, getState) => {
  const { sessions, history } = getState();
  if ((sessions.byId[session.id] ?? history.byId[session.id])?.organizer) return;
  const record = selectRecord(getState(), session.id);
  const outbox = record.outbox.filter(operation => !isParting(operation));
  const fresh = record.session?.ownerUid !== session.ownerUid && {
    session,
    uid,
    organizer: session.ownerUid === uid,
    outbox: [...resultsToCarry(record), ...outbox],
  };
  dispatch(recordUpdated({ id: session.id, outbox, ...fresh }));
  dispatch(receiveRejoin(session, uid));
};
