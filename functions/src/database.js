import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { DOCUMENT_FORMAT } from '../../src/domain/operations/index.js';

export const db = getFirestore(initializeApp());
db.settings({ ignoreUndefinedProperties: true });

/** Writes a whole document and returns its data. */
export const put = (transaction, ref, fields) => {
  const data = { ...fields, format: DOCUMENT_FORMAT };
  transaction.set(ref, data);
  return data;
};

/** The data of each document, or undefined where there is none. */
export const readAll = async (transaction, refs) =>
  refs.length ? (await transaction.getAll(...refs)).map(snapshot => snapshot.data()) : [];
