import { receiveSummaries } from '../../features/sharing/accountActions';
import { signedIn } from '../../features/sharing/sharingSlice';
import { receiveJoin } from '../../features/sharing/syncActions';
import { loadShelf } from '../../store/shelves';
import { keepListening, keepTrying } from './retry';
import { syncRoster } from './rosterSync';
import { syncSessions } from './sessionsSync';

// A callable reports a dead line as "internal".
const LINE_TROUBLE =
  /(^|\/)(deadline-exceeded|internal|network-request-failed|timeout|unavailable)$/;
const SIGN_IN_WAIT_MS = 10000;

export const OFFLINE = { code: 'offline', error: 'Connect to join' };

const syncAs = context => {
  const { store, server, uid, onError } = context;
  store.dispatch(signedIn(uid));
  const parts = [syncSessions(context), syncRoster(context)];
  const stopHistory = keepListening(
    server.sources.summariesSince(uid, store.getState().sharing.historyAsOf),
    summaries => store.dispatch(receiveSummaries(summaries)),
    onError,
  );
  return {
    uid,
    run: () => parts.forEach(part => part.run()),
    stop() {
      stopHistory();
      parts.forEach(part => part.stop());
    },
  };
};

/**
 * The one owner of the connection. `connect` resolves to the server in src/api; `report` hears of
 * failures that a poor line does not explain. Call `start` once the store has its history.
 */
export const createSync = ({ store, saved, connect, report }) => {
  let server = null;
  let user = null;
  let waiting = [];
  let stopped = false;
  let stopWatchingUser;

  const onError = error => !LINE_TROUBLE.test(error.code) && report(error);

  const settleWaiting = () => {
    waiting.forEach(resolve => resolve());
    waiting = [];
  };

  const signingIn = keepTrying(
    () => user ?? server.signIn(),
    error => {
      settleWaiting();
      onError(error);
    },
  );

  const onUid = uid => {
    user?.stop();
    user = uid && syncAs({ store, saved, server, uid, onError });
    if (user) settleWaiting();
    else signingIn.run();
  };

  const starting = keepTrying(async () => {
    if (server) return;
    await store.dispatch(loadShelf('unsent'));
    server = await connect();
    if (!stopped) stopWatchingUser = server.onUser(onUid);
  }, onError);

  const nextSignInAttempt = () =>
    new Promise(resolve => {
      const timer = setTimeout(resolve, SIGN_IN_WAIT_MS);
      waiting.push(resolve, () => clearTimeout(timer));
      if (server) signingIn.run();
    });

  return {
    start: starting.run,

    /** Tries everything now: the connection may be back. */
    wake() {
      if (!server) return;
      server.reconnect().catch(onError);
      (user ?? signingIn).run();
    },

    /** Resolves to `{sessionId}` or `{code, error}`. */
    async join(code) {
      if (!user) await nextSignInAttempt();
      if (!user) return OFFLINE;
      const { uid } = user;
      const reply = await server.updateSession({ join: code }).catch(error => {
        onError(error);
        return OFFLINE;
      });
      if (reply.error) return reply;
      store.dispatch(receiveJoin(reply.session, uid));
      return { sessionId: reply.session.id };
    },

    stop() {
      stopped = true;
      stopWatchingUser?.();
      [starting, signingIn, user].forEach(part => part?.stop());
    },
  };
};
