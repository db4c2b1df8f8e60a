import takeWhile from 'lodash/takeWhile';
import { CALL_LIMITS } from '../../domain';
import { selectRecord } from '../../features/session/sessionsSlice';
import { isActive } from '../../features/session/sessionView';
import {
  receiveDeletion,
  receiveNews,
  receiveRejoin,
  shareAfresh,
} from '../../features/sharing/syncActions';
import { keepListening, keepTrying } from './retry';

const ENVELOPE_CHARACTERS = 1000;

const nextBatch = outbox => {
  let room = CALL_LIMITS.characters - ENVELOPE_CHARACTERS;
  const fits = (operation, index) => (room -= JSON.stringify(operation).length) > 0 || !index;
  return takeWhile(outbox.slice(0, CALL_LIMITS.operations), fits);
};

/** Keeps one session in step with the server: sends its outbox, and listens while it is active. */
export const linkSession = ({ store, saved, server, uid, onError }, sessionId) => {
  const current = () => selectRecord(store.getState(), sessionId);
  const address = { ownerUid: current().organizer ? uid : current().session.ownerUid, sessionId };
  let listeners = [];
  let stopped = false;
  let turnedAway = false;

  // A reply can outlive its link, as when the uid has changed since the call.
  const dispatch = action => !stopped && store.dispatch(action);

  const stopListening = () => {
    listeners.forEach(stop => stop());
    listeners = [];
  };

  const onTurnedAway = () => {
    turnedAway = true;
    task.run();
  };

  const listen = ({ asOf }) => {
    // A result can arrive before the checkpoint that has its match, so it is offered again then.
    let matches = [];
    const onMatches = found => {
      matches = found;
      dispatch(receiveNews(sessionId, { matches }));
    };
    const onSession = session => {
      if (session) dispatch(receiveNews(sessionId, { session, matches }));
      // Only this device deletes a session that it organizes, so the server may have lost it.
      else if (current().organizer) onTurnedAway();
      else dispatch(receiveDeletion(sessionId));
    };
    const onSessionError = error => {
      if (error.code === 'permission-denied' && !current().organizer) onTurnedAway();
      else onError(error);
    };
    listeners = [
      keepListening(server.sources.session(address), onSession, onSessionError),
      keepListening(server.sources.matchesSince(address, uid, asOf), onMatches, onError),
    ];
  };

  /** For when the server does not know this uid in this session. */
  const regainAccess = async ({ organizer, session }) => {
    if (organizer) {
      stopListening();
      dispatch(shareAfresh(sessionId, uid));
    } else {
      const reply = await server.updateSession({ join: session.code });
      if (reply.code === 'unknown') dispatch(receiveDeletion(sessionId));
      else if (reply.error) throw Object.assign(new Error(reply.error), { code: reply.code });
      else dispatch(receiveRejoin(reply.session, uid));
    }
    turnedAway = false;
  };

  const send = async ({ organizer, session, outbox }) => {
    const operations = nextBatch(outbox);
    // Otherwise a crash could leave the server with a session that its organizer does not have.
    await saved();
    if (stopped) return;
    const reply = await (operations[0].type === 'create'
      ? server.createSession({ operations })
      : server.updateSession({ ...address, asOf: session?.asOf, operations }));

    if (!reply.error) dispatch(receiveNews(sessionId, reply, operations));
    else if (reply.code === 'stranger' || (organizer && session)) onTurnedAway();
    else dispatch(receiveDeletion(sessionId));
  };

  const task = keepTrying(async () => {
    if (turnedAway || current().uid !== uid) await regainAccess(current());
    if (stopped) return;
    const record = current();
    if (!isActive(record)) stopListening();
    else if (record.session && !listeners.length) listen(record.session);
    if (record.outbox.length) await send(record);
  }, onError);

  return {
    run: task.run,
    stop() {
      stopped = true;
      task.stop();
      stopListening();
    },
  };
};
