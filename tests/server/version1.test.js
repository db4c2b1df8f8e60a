import { closeDevices, newDevice, until } from './support/device';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { db } from '../../functions/src/database';
import { updateSession } from '../../functions/src/handlers';
import { newOperation } from '../../src/features/session/sessionActions';
import stored from '../fixtures/shared-v1.json';

afterAll(() => Promise.all([closeDevices(), db.terminate()]));

test('a session shared in format 1 plays on, with a member’s notice and queued score', async () => {
  for (const [path, data] of Object.entries(stored.firestore)) await db.doc(path).set(data);
  const [{ id: sessionId, ownerUid }] = Object.values(stored.firestore);
  const database = 'version-1';
  await createAsyncStorage(database).setMany(stored.device);

  const member = await newDevice({
    prepare: device => Object.assign(device, { database, sessionId }),
  });
  await member.synced();
  await updateSession(ownerUid, {
    ownerUid,
    sessionId,
    operations: [newOperation({ type: 'finish' })],
  });
  await until(member.summary);

  expect(member.notices()).toMatchObject([{ code: 'conflict', mine: { scoreA: 21, scoreB: 3 } }]);
  expect(member.summary().matches).toMatchObject([
    { scoreA: 21, scoreB: 15 },
    { scoreA: 12, scoreB: 21 },
  ]);
});
