import { randomUUID } from 'node:crypto';
import './support/emulators';
import { reserveCode } from '../../functions/src/codes';
import { db } from '../../functions/src/database';

afterAll(() => db.terminate());

test('sessions that draw the same code at the same moment end with different ones', async () => {
  const candidates = [randomUUID(), randomUUID()];
  const reserve = () =>
    db.runTransaction(transaction => {
      const left = [...candidates];
      return reserveCode(transaction, () => left.shift());
    });
  expect((await Promise.all([reserve(), reserve()])).sort()).toEqual([...candidates].sort());
});
