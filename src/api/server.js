import { deleteApp } from 'firebase/app';
import { onAuthStateChanged, signInAnonymously } from 'firebase/auth';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  writeBatch,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pick from 'lodash/pick';
import { DOCUMENT_FORMAT } from '../domain';
import { openFirebase } from './firebase';
import { listenersOn } from './listeners';

const CALL_TIMEOUT_MS = 15000;
const PLAYER_FIELDS = ['id', 'name', 'position', 'createdAt', 'deleted'];

// The SDK's own limit starts only once it has a token, which on a stalled line takes a minute.
const within = (ms, promise) =>
  new Promise((resolve, reject) => {
    const late = Object.assign(new Error('No reply'), { code: 'deadline-exceeded' });
    const timer = setTimeout(() => reject(late), ms);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** Everything that the app asks of Firebase. */
export const connect = ({ timeout = CALL_TIMEOUT_MS, ...settings }) => {
  const { app, auth, db, functions } = openFirebase(settings);
  const playersOf = uid => collection(db, 'users', uid, 'players');

  const callable = name => async request => {
    // Through JSON, since the SDK would send an undefined field as null.
    const call = httpsCallable(functions, name, { timeout })(JSON.parse(JSON.stringify(request)));
    return (await within(timeout, call)).data;
  };

  return {
    onUser: onUid => onAuthStateChanged(auth, user => onUid(user?.uid ?? null)),
    signIn: () => signInAnonymously(auth),
    createSession: callable('createSession'),
    updateSession: callable('updateSession'),
    sources: listenersOn(db),

    async fetchPlayers(uid) {
      const { docs } = await getDocsFromServer(playersOf(uid));
      return docs.map(found => pick(found.data(), PLAYER_FIELDS));
    },

    /** Waits for as long as there is no connection. */
    savePlayers(uid, players) {
      const batch = writeBatch(db);
      for (const player of players) {
        const data = { ...pick(player, PLAYER_FIELDS), format: DOCUMENT_FORMAT };
        batch.set(doc(playersOf(uid), player.id), data);
      }
      return batch.commit();
    },

    /** Left alone, Firestore waits up to a minute before it tries a dropped connection again. */
    reconnect: () => Promise.all([disableNetwork(db), enableNetwork(db)]),
    close: () => deleteApp(app),
  };
};
