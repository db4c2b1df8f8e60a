import { randomInt } from 'node:crypto';
import times from 'lodash/times.js';
import { CODE_ALPHABET, CODE_LENGTH } from '../../src/domain/codes.js';
import { db, put } from './database.js';

const randomCode = () =>
  times(CODE_LENGTH, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** A code is never given out again, so an old invitation cannot open someone else's session. */
export const reserveCode = async (transaction, draw = randomCode) => {
  const ref = db.collection('codes').doc(draw());
  if ((await transaction.get(ref)).exists) return reserveCode(transaction, draw);
  put(transaction, ref, {});
  return ref.id;
};
