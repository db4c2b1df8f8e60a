// The functions' code in this process, where calls overlap. The emulator takes one at a time.
import { randomUUID } from 'node:crypto';
import './support/emulators';
import { reserveCode } from '../../functions/src/codes';
import { db } from '../../functions/src/database';
import { createSession, updateSession } from '../../functions/src/handlers';
import * as turns from '../../functions/src/inTurn';
import { isDone, sessionKey } from '../../src/domain';
import { newOperation, scoreFields } from '../../src/features/session/sessionActions';
import { plannedSession } from '../store/support/sessions';

afterEach(() => jest.restoreAllMocks());
afterAll(() => db.terminate());

const newSession = async () => {
  const operations = [newOperation({ type: 'create', session: plannedSession() })];
  return (await createSession('organizer', { operations })).session;
};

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
  const { code: join } = await newSession();
  const uids = Array.from({ length: 11 }, (_, index) => `member${index}`);
  await Promise.all(uids.map(uid => updateSession(uid, { join })));
  const { session } = await updateSession('organizer', { join });
  expect([...session.memberUids].sort()).toEqual(['organizer', ...uids].sort());
});

describe('on separate instances, which cannot take turns', () => {
  /** Each of `calls` is a uid and a function from the first match to an operation. */
  const race = async (...calls) => {
    jest.spyOn(turns, 'transactInTurn').mockImplementation((_, work) => db.runTransaction(work));
    const { id: sessionId, ownerUid, code, matches } = await newSession();
    await updateSession('member', { join: code });
    const send = ([uid, fields]) =>
      updateSession(uid, { ownerUid, sessionId, operations: [newOperation(fields(matches[0]))] });
    const replies = await Promise.all(calls.map(send));
    const refused = replies.flatMap(({ refusals }) => refusals.map(refusal => refusal.code));
    return { refused, key: sessionKey({ ownerUid, sessionId }) };
  };
  const scoring = (uid, scoreB) => [uid, match => scoreFields(match, 21, scoreB)];

  test('one of two scores for a match is refused as a conflict', async () => {
    const { refused } = await race(scoring('organizer', 15), scoring('member', 18));
    expect(refused).toEqual(['conflict']);
  });

  test.each([1, 2, 3])('a result that races Finish is in the summary or refused (%i)', async () => {
    const { refused, key } = await race(scoring('member', 15), [
      'organizer',
      () => ({ type: 'finish' }),
    ]);
    const { docs } = await db.collection(`sessions/${key}/matches`).get();
    const counted = docs.filter(doc => isDone(doc.data())).length;
    expect((await db.doc(`summaries/${key}`).get()).data().matches).toHaveLength(counted);
    expect(refused).toEqual(counted ? [] : ['finished']);
  });
});
