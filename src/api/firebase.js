import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { REGION } from '../domain';
import persistence from './authPersistence';

// Firestore logs every dropped connection as an error, and in a gym they are routine.
setLogLevel('silent');

/** Takes what `serverSettings` returns. `name` tells apart several clients in one process. */
export const openFirebase = ({ project, emulators, name }) => {
  const app = initializeApp(project, name);
  const auth = initializeAuth(app, { persistence });
  const db = getFirestore(app);
  const functions = getFunctions(app, REGION);
  if (emulators) {
    const { host } = emulators;
    connectAuthEmulator(auth, `http://${host}:${emulators.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, emulators.firestore);
    connectFunctionsEmulator(functions, host, emulators.functions);
  }
  return { app, auth, db, functions };
};
