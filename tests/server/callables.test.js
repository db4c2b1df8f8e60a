import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { connect } from '../../src/api/server';
import { newOperation, scoreFields } from '../../src/features/session/sessionActions';
import { plannedChange, plannedSession } from '../store/support/sessions';
import { SETTINGS } from './support/emulators';
import { allStored, keyOf, plant, stored, storedMatches } from './support/inspect';

const clients = [];
afterAll(() => Promise.all(clients.map(client => client.close())));

const signedOut = () => {
  clients.push(connect({ ...SETTINGS, name: randomUUID(), timeout: 50000 }));
  return clients.at(-1);
};

const newUser = async () => {
  const client = signedOut();
  const { user } = await client.signIn();
  const send = ({ id, ownerUid }, ...list) =>
    client.updateSession({ ownerUid, sessionId: id, operations: list.map(newOperation) });
  return { ...client, uid: user.uid, send };
};

const creation = session => ({ operations: [newOperation({ type: 'create', session })] });
const failsWith = (call, code) => expect(call).rejects.toMatchObject({ code: `functions/${code}` });

let owner, member, stranger, session, score;

beforeAll(async () => {
  [owner, member, stranger] = await Promise.all(times(3, newUser));
});

beforeEach(async () => {
  const made = await owner.createSession(creation(plannedSession({ pairCount: 4 })));
  ({ session } = await member.updateSession({ join: made.session.code }));
  score = scoreFields(session.matches[0], 21, 15);
});

const expectUntouched = async () => {
  expect(await stored(`sessions/${keyOf(session)}`)).toEqual(session);
  expect((await storedMatches(session)).map(match => match.updatedAt)).toEqual(
    times(6, () => null),
  );
};

test('the server gives the roles, a code of its own to each session, and the writer', async () => {
  expect(session).toMatchObject({ ownerUid: owner.uid, memberUids: [owner.uid, member.uid] });
  expect(session.code).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  const twin = await stranger.createSession(creation({ ...plannedSession(), id: session.id }));
  expect(twin.session.code).not.toBe(session.code);
  await expectUntouched();

  await member.send(session, score);
  const match = await stored(`sessions/${keyOf(session)}/matches/${score.matchId}`);
  expect(match).toMatchObject({ state: 'done', updatedBy: member.uid, sessionId: session.id });
});

test('a member cannot rename, relabel, replan, finish or delete', async () => {
  const { refusals } = await member.send(
    session,
    { type: 'rename', name: 'Mine' },
    { type: 'relabel', entrantId: 'e1', label: 'Ren' },
    { type: 'replan', ...plannedChange(session, { kind: 'courts', courts: 1 }) },
    { type: 'finish' },
    { type: 'delete' },
  );
  expect(refusals.map(({ code }) => code)).toEqual(times(5, () => 'forbidden'));
  await expectUntouched();
});

test('a stranger, or a member who has left, cannot score and is sent nothing', async () => {
  const refusal = { code: 'stranger', error: 'Join this session first' };
  expect(await stranger.send(session, score)).toEqual(refusal);
  expect(await stranger.send(session, { type: 'delete' })).toEqual(refusal);
  await expectUntouched();
  expect(await member.send(session, { type: 'leave' })).toEqual({ refusals: [] });
  expect(await member.send(session, score)).toEqual(refusal);
});

test('both callables need a signed-in caller', async () => {
  await failsWith(signedOut().createSession(creation(plannedSession())), 'unauthenticated');
  await failsWith(signedOut().updateSession({ join: session.code }), 'unauthenticated');
});

test('a bad operation is refused, and the good one behind it is applied', async () => {
  const bad = [
    { scoreB: 21 },
    { scoreA: 100 },
    { scoreA: '21' },
    { updatedBy: owner.uid },
    { matchId: 'a/b' },
    { type: 'promote' },
  ];
  const reply = await member.send(session, ...bad.map(fault => ({ ...score, ...fault })), score);
  expect(reply.refusals.map(({ code }) => code)).toEqual(bad.map(() => 'invalid'));
  expect(reply.session.matches[0]).toMatchObject({ scoreA: 21, scoreB: 15 });
});

test('a malformed or oversized call is refused whole', async () => {
  const one = newOperation(score);
  const good = { ownerUid: owner.uid, sessionId: session.id, operations: [one] };
  const faults = [
    { role: 'owner' },
    { sessionId: '../other' },
    { ownerUid: 7 },
    ...[
      'all',
      [],
      [null],
      [one, one],
      times(201, () => newOperation(score)),
      [{ ...one, note: 'x'.repeat(130000) }],
      [newOperation({ type: 'delete' }), one],
      creation(plannedSession()).operations,
    ].map(operations => ({ operations })),
  ];
  const calls = [
    null,
    'text',
    { join: 7 },
    { join: 'ABC' },
    ...faults.map(fault => ({ ...good, ...fault })),
  ];
  for (const call of calls) await failsWith(owner.updateSession(call), 'invalid-argument');
  await expectUntouched();

  for (const fault of [
    { memberUids: [] },
    { code: 'ABC234' },
    { courts: 9 },
    { matches: [null] },
  ]) {
    const call = owner.createSession(creation({ ...plannedSession(), ...fault }));
    await failsWith(call, 'invalid-argument');
  }
  for (const operations of ['all', [], [one]]) {
    await failsWith(owner.createSession({ operations }), 'invalid-argument');
  }
});

test('a repeat of an old call changes nothing', async () => {
  const first = { ...score, id: 'first' };
  await member.send(session, first);
  await member.send(session, { ...score, scoreB: 19 });
  const reply = await member.send(session, first);
  expect([reply.refusals, reply.session.matches[0].scoreB]).toEqual([[], 19]);
});

test('Delete leaves no names or results, and a retried create does not bring them back', async () => {
  await owner.send(session, score, { type: 'finish' });
  await owner.send(session, { type: 'delete' });
  const again = await owner.createSession(creation({ ...plannedSession(), id: session.id }));
  expect(again.code).toBe('deleted');

  const path = `sessions/${keyOf(session)}`;
  expect(await stored(path)).toBeUndefined();
  for (const part of ['matches', 'pairs', 'receipts']) {
    expect(await allStored(`${path}/${part}`)).toEqual([]);
  }
  const kept = Object.keys(await stored(`summaries/${keyOf(session)}`)).sort();
  expect(kept).toEqual(['changedAt', 'deleted', 'format', 'memberUids', 'ownerUid', 'sessionId']);
});

test('after ten wrong IDs a user waits ten minutes, even with a right one', async () => {
  const guesser = await newUser();
  for (let guess = 0; guess < 10; guess++) {
    expect((await guesser.updateSession({ join: '000000' })).code).toBe('unknown');
  }
  expect((await guesser.updateSession({ join: session.code })).code).toBe('guessing');
  const { wrongAt } = await stored(`guesses/${guesser.uid}`);
  await plant(`guesses/${guesser.uid}`, { wrongAt: wrongAt.map(time => time - 600000) });
  expect((await guesser.updateSession({ join: session.code })).session.id).toBe(session.id);
});

test('a session takes 200 phones', async () => {
  const path = `sessions/${keyOf(session)}`;
  await plant(path, { ...(await stored(path)), memberUids: times(200, String) });
  expect((await stranger.updateSession({ join: session.code })).code).toBe('full');
});
