import { isDone } from '../../src/domain';
import { deleteSession, finishSession } from '../../src/features/session/sessionActions';
import { closeDevices, newClub, newDevice, until } from './support/device';
import { allStored, erase, keyOf, stored, storedMatches } from './support/inspect';

afterEach(closeDevices);

const LATECOMER = { kind: 'join', players: [{ position: null }] };
const keyFor = device => keyOf({ id: device.sessionId, ownerUid: device.uid() });

const signedInDevice = async options => {
  const device = await newDevice(options);
  await until(device.uid);
  return device;
};

test('scores queued when the app closes are sent when it opens', async () => {
  const [organizer, member] = await newClub(1);
  member.setLine('down');
  member.score(0, 21, 15);
  member.score(1, 18, 21);
  await member.relaunch();
  expect([member.result(0), member.result(1)]).toEqual(['21-15', '18-21']);
  member.setLine('up');
  await Promise.all([organizer.sees(0, '21-15'), organizer.sees(1, '18-21'), member.synced()]);
  expect(member.notices()).toEqual([]);
});

test('an evening made, played and finished before any sign-in syncs in one call', async () => {
  const device = await newDevice({ prepare: ({ line }) => line.set('down') });
  device.start({ pairCount: 5 });
  for (let index = 0; index < 10; index++) device.score(index, 21, index);
  device.act(finishSession);
  const summary = device.summary();
  await device.relaunch();
  device.setLine('up');
  await until(() => device.record().session);

  expect(device.calls).toBe(1);
  expect(device.summary()).toEqual(summary);
  expect({ ...(await stored(`summaries/${keyFor(device)}`)), organizer: true }).toMatchObject(
    summary,
  );
  expect(await allStored(`sessions/${keyFor(device)}/pairs`)).toHaveLength(5);
});

test('the largest session, played offline, arrives whole', async () => {
  const device = await newDevice({ prepare: ({ line }) => line.set('down') });
  device.start({ pairCount: 24, courts: 8 });
  for (let index = 0; index < 276; index++) device.score(index, 21, index % 20);
  device.setLine('up');
  await device.synced();
  expect((await storedMatches(device.session())).filter(isDone)).toHaveLength(276);
});

describe('a call repeated after its reply was lost', () => {
  test('makes one session, with one code', async () => {
    const device = await signedInDevice();
    device.setLine('deaf');
    device.start();
    await until(() => device.calls > 1);
    const { code } = await stored(`sessions/${keyFor(device)}`);
    device.setLine('up');
    await device.synced();
    expect(device.session()).toMatchObject({ code, version: 1 });
  });

  test('adds a latecomer once', async () => {
    const [organizer, member] = await newClub(1);
    organizer.setLine('deaf');
    organizer.change(LATECOMER);
    await until(() => member.session().entrants.length === 9);
    member.score(5, 21, 3);
    await member.synced();
    organizer.setLine('up');
    await organizer.synced();
    expect(organizer.session().entrants).toHaveLength(9);
    expect([organizer.session().version, organizer.result(5)]).toEqual([2, '21-3']);
  });

  test('does not undo a correction made in between, and tells the writer of it', async () => {
    const [organizer, member] = await newClub(1);
    member.setLine('deaf');
    member.score(0, 21, 15);
    await organizer.sees(0, '21-15');
    organizer.score(0, 21, 19);
    await organizer.synced();
    member.setLine('up');
    await member.synced();
    expect(member.result(0)).toBe('21-19');
    expect(member.notices()).toMatchObject([{ mine: { scoreB: 15 }, theirs: { scoreB: 19 } }]);
  });
});

test('calls that stall and then arrive together count once, in order', async () => {
  const [organizer] = await newClub(0, {}, { timeout: 5000 });
  const member = await newDevice();
  await member.join(organizer);
  organizer.setLine('stalled');
  const { calls } = organizer;
  organizer.score(0, 21, 15);
  await until(() => organizer.calls > calls);
  organizer.score(0, 21, 17);
  await until(() => organizer.calls > calls + 1);
  expect(organizer.record().outbox).toHaveLength(2);

  organizer.setLine('up');
  await Promise.all([organizer.synced(), member.sees(0, '21-17')]);
  const { receipts } = await stored(`sessions/${keyFor(organizer)}/receipts/${organizer.uid()}`);
  expect(receipts).toHaveLength(3);
  expect([organizer.result(0), organizer.notices()]).toEqual(['21-17', []]);
});

describe('Delete', () => {
  test('is not undone by a create that arrives after it', async () => {
    const device = await signedInDevice();
    device.setLine('down');
    device.start();
    const operations = device.record().outbox;
    device.act(deleteSession);
    device.setLine('up');
    await device.synced();
    expect(await device.server.createSession({ operations })).toMatchObject({ code: 'deleted' });
    expect(await stored(`sessions/${keyFor(device)}`)).toBeUndefined();
  });

  test('tells members, and shows them the scores that it cost, after a restart too', async () => {
    const [organizer, watching, away] = await newClub(2);
    away.setLine('down');
    away.score(0, 21, 15);
    organizer.act(deleteSession);
    await until(() => !watching.session());
    expect(watching.notices()).toMatchObject([{ error: 'Session was deleted' }]);

    away.setLine('up');
    await until(() => !away.session());
    await away.relaunch();
    expect(away.notices().filter(notice => notice.mine)).toMatchObject([
      { code: 'deleted', sessionName: 'Club night', mine: { scoreA: 21, scoreB: 15 } },
    ]);
    await organizer.synced();
    expect(organizer.notices()).toEqual([]);
  });
});

describe('a lost uid', () => {
  test('of a member joins again by itself and sends what was queued', async () => {
    const [organizer, member] = await newClub(1);
    member.setLine('down');
    member.score(0, 21, 15);
    await member.relaunch({ loseUid: true });
    member.setLine('up');
    await organizer.sees(0, '21-15');
    organizer.score(1, 21, 16);
    await member.sees(1, '21-16');
    expect(member.notices()).toEqual([]);
  });

  test('of the organizer shares the session again, and members bring their scores', async () => {
    const [organizer, member] = await newClub(1);
    const { code } = organizer.session();
    member.score(0, 21, 10);
    await organizer.sees(0, '21-10');
    organizer.setLine('down');
    organizer.score(1, 21, 11);
    await organizer.relaunch({ loseUid: true });
    organizer.setLine('up');
    await organizer.synced();
    expect(organizer.session().code).not.toBe(code);
    expect(organizer.notices()).toMatchObject([{ code: 'newId' }]);

    member.score(2, 21, 12);
    await member.synced();
    await member.join(organizer);
    await Promise.all([organizer.sees(2, '21-12'), member.synced()]);
    expect([0, 1, 2].map(member.result)).toEqual(['21-10', '21-11', '21-12']);
    expect(Object.keys(member.state().sessions.byId)).toHaveLength(1);
    expect(member.notices()).toEqual([]);
  });
});

test('a session that the server has lost is shared again, not dropped', async () => {
  const [organizer] = await newClub(0);
  const { code } = organizer.session();
  organizer.score(0, 21, 15);
  await organizer.synced();
  await erase(`sessions/${keyFor(organizer)}`);
  await until(() => ![code, null].includes(organizer.session().code));
  expect(organizer.record().session.matches[0]).toMatchObject({ scoreA: 21, scoreB: 15 });
});
