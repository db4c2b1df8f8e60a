import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
} from 'firebase/firestore';
import { sessionKey } from '../../../src/domain';
import { SETTINGS } from './emulators';

// The emulator's documented administrator, to whom the rules do not apply.
const app = initializeApp(SETTINGS.project, 'inspector');
const db = getFirestore(app);
const { host, firestore } = SETTINGS.emulators;
connectFirestoreEmulator(db, host, firestore, { mockUserToken: 'owner' });
afterAll(() => deleteApp(app));

export const keyOf = ({ id, ownerUid }) => sessionKey({ ownerUid, sessionId: id });
export const stored = async path => (await getDoc(doc(db, path))).data();
export const allStored = async path =>
  (await getDocs(collection(db, path))).docs.map(found => found.data());
export const storedMatches = session => allStored(`sessions/${keyOf(session)}/matches`);
export const plant = (path, data) => setDoc(doc(db, path), data);
export const erase = path => deleteDoc(doc(db, path));
