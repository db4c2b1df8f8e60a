// The functions' code in one process, as in a deployed instance. The emulator starts one per call.
import { randomUUID } from 'node:crypto';
import './support/emulators';
import { reserveCode } from '../../functions/src/codes';
import { db } from '../../functions/src/database';
import { createSession, updateSession } from '../../functions/src/handlers';
import { newOperation } from '../../src/features/session/sessionActions';
import { plannedSession } from '../store/support/sessions';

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

test('everyone who joins at the same moment gets in', async () => {
  const operations = [newOperation({ type: 'create', session: plannedSession() })];
  const { code: join } = (await createSession('organizer', { operations })).session;
  const uids = Array.from({ length: 11 }, (_, index) => `member${index}`);
  await Promise.all(uids.map(uid => updateSession(uid, { join })));
  const { session } = await updateSession('organizer', { join });
  expect([...session.memberUids].sort()).toEqual(['organizer', ...uids].sort());
});
