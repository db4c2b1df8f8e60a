import { summaryRemoved } from '../../src/features/history/historySlice';
import { newPlayer, playersSaved } from '../../src/features/roster/rosterSlice';
import * as actions from '../../src/features/session/sessionActions';
import { openDeviceStorage } from '../../src/store/deviceStorage';
import { closeDevices, newClub, newDevice, until } from './support/device';
import { allStored, keyOf, plant, stored, storedMatches } from './support/inspect';

afterEach(closeDevices);

test('marks, scores, clears, a new name and a new plan reach every device', async () => {
  const [organizer, member] = await newClub(1);
  member.act(actions.markMatch, member.match(0).id, true);
  await until(() => organizer.match(0).state === 'inProgress');
  member.score(0, 21, 15);
  organizer.score(1, 9, 21);
  await Promise.all([organizer.sees(0, '21-15'), member.sees(1, '9-21')]);
  expect(organizer.match(0).updatedBy).toBe(member.uid());

  organizer.act(actions.clearResult, organizer.match(1));
  organizer.act(actions.renameSession, 'Finals');
  organizer.change({ kind: 'rounds', rounds: 3 });
  await organizer.synced();
  await until(() => member.session().matches.length === 6);

  expect(member.session()).toEqual(organizer.session());
  expect([member.session().name, member.result(0), member.result(1)]).toEqual([
    'Finals',
    '21-15',
    '-',
  ]);
  expect(await storedMatches(member.session())).toHaveLength(6);
  expect([...organizer.notices(), ...member.notices()]).toEqual([]);
});

test('joining says why it cannot be done', async () => {
  const device = await newDevice();
  expect((await device.sync.join('ZZZZZZ')).error).toBe('No session with this ID');
  device.setLine('down');
  expect((await device.sync.join('ZZZZZZ')).error).toBe('Connect to join');
  const neverSignedIn = await newDevice({ prepare: ({ line }) => line.set('down') });
  expect((await neverSignedIn.sync.join('ZZZZZZ')).error).toBe('Connect to join');
});

test('an organizer who joins their own session stays its organizer', async () => {
  const [organizer] = await newClub(0);
  const before = organizer.record();
  await organizer.join(organizer);
  expect(organizer.record()).toBe(before);
});

test('a member who leaves has their scores counted, gets no summary, and may return', async () => {
  const [organizer, member] = await newClub(1);
  member.setLine('down');
  member.score(0, 21, 15);
  member.act(actions.leaveSession);
  expect(member.session()).toBeNull();
  await member.relaunch();
  member.setLine('up');
  await until(() => organizer.session().memberUids.length === 1 && organizer.result(0) === '21-15');
  organizer.act(actions.finishSession);
  await Promise.all([organizer.synced(), member.synced()]);
  const summary = await stored(`summaries/${keyOf(organizer.session())}`);
  expect(summary.memberUids).toEqual([organizer.uid()]);

  await member.join(organizer);
  expect(member.summary()).toEqual({ ...organizer.summary(), organizer: false });
});

test('a listener that was refused gets back in by itself', async () => {
  const [organizer, member] = await newClub(1);
  const path = `sessions/${keyOf(member.session())}`;
  await plant(path, { ...(await stored(path)), memberUids: [organizer.uid()] });
  await until(async () => (await stored(path)).memberUids.length === 2);
  organizer.act(actions.renameSession, 'Finals');
  await until(() => member.session().name === 'Finals');
});

test('listeners and the outbox recover with no sign that the line is back', async () => {
  const [organizer, member] = await newClub(1);
  member.line.set('down');
  member.score(0, 21, 15);
  organizer.score(1, 21, 16);
  await organizer.synced();
  member.line.set('up');
  await Promise.all([organizer.sees(0, '21-15'), member.sees(1, '21-16')]);
  expect(member.notices()).toEqual([]);
});

describe('History', () => {
  const finishedClub = async () => {
    const [organizer, member] = await newClub(1);
    organizer.score(0, 21, 15);
    organizer.act(actions.finishSession);
    await organizer.synced();
    await until(() => member.summary() && member.state().sharing.historyAsOf.seconds);
    await until(() => member.session().status === 'finished');
    return [organizer, member];
  };

  test('loses a session that its owner deletes days later', async () => {
    const [organizer, member] = await finishedClub();
    await Promise.all([organizer.relaunch(), member.quit()]);
    organizer.act(actions.deleteSession);
    await organizer.synced();
    await member.launch();
    await until(() => !member.summary());
    expect(organizer.state().sessions.byId).toEqual({});
  });

  test('fetches only what is new, and never what the member removed', async () => {
    const [organizer, member] = await finishedClub();
    member.act(summaryRemoved);
    await (await newDevice()).join(organizer);
    const fetched = new Set();
    const { summariesSince } = member.server.sources;
    member.server.sources.summariesSince =
      (...query) =>
      (onData, onError) =>
        summariesSince(...query)(found => {
          found.forEach(({ sessionId }) => fetched.add(sessionId));
          onData(found);
        }, onError);
    await member.relaunch();

    organizer.start();
    await organizer.synced();
    await member.join(organizer);
    organizer.act(actions.finishSession);
    await until(() => fetched.has(member.sessionId));
    expect(fetched.size).toBe(1);
    expect(Object.keys(member.state().history.byId)).toEqual([member.sessionId]);
  });

  test('deletes a restored summary that the server has under no uid of ours', async () => {
    const [, member] = await finishedClub();
    const restored = Object.assign(await newDevice(), { sessionId: member.sessionId });
    restored.act(actions.deleteSession);
    await restored.synced();
    expect(restored.notices()).toEqual([]);
    expect(await stored(`sessions/${keyOf(member.session())}`)).toBeDefined();
  });
});

describe('the roster', () => {
  const onServer = device => allStored(`users/${device.uid()}/players`);

  test('follows changes made offline, across a restart and to a new uid', async () => {
    const device = await newDevice();
    const players = Array.from({ length: 300 }, (_, index) => newPlayer(`Player ${index}`));
    device.store.dispatch(playersSaved(players));
    await until(async () => device.uid() && (await onServer(device)).length === 300);

    device.setLine('down');
    const changed = { ...players[0], name: '👨‍👩‍👧‍👦'.repeat(20), deleted: true };
    device.store.dispatch(playersSaved([changed]));
    const oldUid = device.uid();
    await device.relaunch({ loseUid: true });
    device.setLine('up');
    await until(async () => device.uid() !== oldUid && (await onServer(device)).length === 300);
    expect(await onServer(device)).toContainEqual({ ...changed, format: 1 });
  });

  test('comes back when the device has lost it', async () => {
    const device = await newDevice();
    const player = newPlayer('Aoi', 'front');
    device.store.dispatch(playersSaved([player]));
    await until(() => device.state().sharing.players?.[player.id]);
    await device.quit();
    await openDeviceStorage(device.database).remove(['roster']);
    await device.launch();
    await until(() => device.state().roster.byId[player.id]);
    expect(device.state().roster.byId).toEqual({ [player.id]: player });
  });
});
