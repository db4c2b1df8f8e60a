import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import omit from 'lodash/omit';
import { SETTINGS } from './support/emulators';

const memberUids = ['owner', 'member'];
const PLAYER = { id: 'p', name: 'Aoi', position: 'back', createdAt: 1, deleted: false, format: 1 };
const READ = ['get', 'list'];
const FOR_MEMBERS = { owner: READ, member: READ };

/** For each collection: a document in it, and all that each kind of user may do there. */
const COLLECTIONS = {
  'users/owner/players': [PLAYER, { owner: [...READ, 'create', 'update', 'delete'] }],
  sessions: [
    { name: 'Club night', code: 'ABC234', status: 'active', ownerUid: 'owner', memberUids },
    { owner: [...READ, 'update'], member: READ },
  ],
  // Last written before the member joined.
  'sessions/p/matches': [{ scoreA: 21, memberUids: ['owner'] }, FOR_MEMBERS],
  'sessions/p/pairs': [{ entrantIds: ['e1', 'e2'] }, FOR_MEMBERS],
  summaries: [{ name: 'Club night', ownerUid: 'owner', memberUids }, FOR_MEMBERS],
  'sessions/p/receipts': [{ receipts: [] }, {}],
  codes: [{ format: 1 }, {}],
  guesses: [{ wrongAt: [] }, {}],
  users: [{ paid: false }, {}],
  anythingElse: [{ ownerUid: 'owner', memberUids }, {}],
};
const USERS = ['owner', 'member', 'stranger', 'signedOut'];

let environment;
const as = {};

beforeAll(async () => {
  setLogLevel('silent');
  const { host, firestore: port } = SETTINGS.emulators;
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { host, port, rules },
  });
  as.signedOut = environment.unauthenticatedContext().firestore();
  for (const uid of USERS) as[uid] ??= environment.authenticatedContext(uid).firestore();
});

beforeEach(() =>
  environment.withSecurityRulesDisabled(context => {
    const db = context.firestore();
    const batch = db.batch();
    for (const [path, [data]] of Object.entries(COLLECTIONS)) {
      batch.set(db.doc(`${path}/p`), data).delete(db.doc(`${path}/new`));
    }
    return batch
      .set(db.doc('sessions/over'), { ...COLLECTIONS.sessions[0], status: 'finished' })
      .commit();
  }),
);

afterAll(() => environment.cleanup());

const isAllowed = attempt =>
  attempt.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

describe.each(Object.entries(COLLECTIONS))('in %s', (path, [data, rights]) => {
  test.each(USERS)('%s may do only what is theirs to do', async user => {
    const collection = as[user].collection(path);
    // Outsiders ask for a member's documents: a list of their own would be allowed, and empty.
    const whose = user === 'owner' ? user : 'member';
    const list = data.ownerUid
      ? collection.where('memberUids', 'array-contains', whose)
      : collection;
    const attempts = {
      get: () => collection.doc('p').get(),
      list: () => list.get(),
      create: () => collection.doc('new').set({ ...data, id: 'new' }),
      update: () => collection.doc('p').update({ name: 'Ren' }),
      delete: () => collection.doc('p').delete(),
    };
    const allowed = [];
    for (const [name, attempt] of Object.entries(attempts)) {
      if (await isAllowed(attempt())) allowed.push(name);
    }
    expect(allowed).toEqual(rights[user] ?? []);
  });
});

test.each(USERS)('%s cannot list or search the documents of others', async user => {
  const db = as[user];
  const queries = [
    db.collection('sessions').where('code', '==', 'ABC234'),
    ...['sessions', 'summaries'].map(name => db.collection(name)),
    ...['matches', 'pairs', 'players'].map(name => db.collectionGroup(name)),
  ];
  for (const query of queries) await assertFails(query.get());
});

test('a stranger’s query for the matches that list them finds none', async () => {
  const matches = as.stranger.collection('sessions/p/matches');
  expect((await matches.where('memberUids', 'array-contains', 'stranger').get()).size).toBe(0);
  await assertFails(matches.where('memberUids', 'array-contains', 'owner').get());
});

test.each(USERS)('%s cannot write a role, a result or an unknown field', async user => {
  const db = as[user];
  const changes = [
    { ownerUid: 'member' },
    { memberUids: [...memberUids, 'stranger'] },
    { name: 'Finals', paid: true },
    { status: 'finished' },
    { code: 'ZZZZZZ' },
    { scoreA: 5 },
  ];
  for (const path of ['sessions/p', 'sessions/p/matches/p', 'users/owner/players/p']) {
    for (const change of changes) await assertFails(db.doc(path).update(change));
  }
  for (const path of ['users', 'guesses', 'sessions/p/receipts']) {
    await assertFails(db.doc(`${path}/${user}`).set({ role: 'admin' }));
  }
});

test('an owner’s own writes are validated', async () => {
  for (const name of ['', '  ', 7, null, 'x'.repeat(1000)]) {
    await assertFails(as.owner.doc('sessions/p').update({ name }));
    await assertFails(as.owner.doc('users/owner/players/p').update({ name }));
  }
  await assertFails(as.owner.doc('sessions/over').update({ name: 'Finals' }));
  const player = as.owner.doc('users/owner/players/p');
  for (const field of Object.keys(omit(PLAYER, 'name'))) {
    await assertFails(player.update({ [field]: 'other' }));
    await assertFails(player.set(omit(PLAYER, field)));
  }
});

test('a missing session can be read when signed in, so that listeners see a deletion', async () => {
  expect((await as.member.doc('sessions/new').get()).exists).toBe(false);
  await assertFails(as.signedOut.doc('sessions/new').get());
});
