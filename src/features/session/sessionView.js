import { replayOperation } from '../../domain';

const ENDINGS = ['finish', 'delete', 'leave'];

// The last result of each queued operation, so that one more tap costs one more step.
const steps = new WeakMap();

export const actorOf = ({ uid, organizer }, operation) => ({ uid, organizer, now: operation.at });

/** What the screens show: the server's last state with the outbox on top. Null once it is gone. */
export const viewOf = record =>
  record.outbox.reduce((session, operation) => {
    const step = steps.get(operation);
    if (step?.from === session && step.uid === record.uid) return step.to;
    const outcome = replayOperation(session, operation, actorOf(record, operation));
    const to = outcome.error ? session : outcome.session;
    steps.set(operation, { from: session, uid: record.uid, to });
    return to;
  }, record.session);

export const isActive = ({ session, outbox }) =>
  (session ? session.status === 'active' : outbox[0]?.type === 'create') &&
  !outbox.some(operation => ENDINGS.includes(operation.type));
