import { isDone, playsIn, summarize } from '../../src/domain';
import { finishSession, markMatch } from '../../src/features/session/sessionActions';
import { insistOnMine } from '../../src/features/sharing/noticeActions';
import { closeDevices, newClub, until } from './support/device';
import { keyOf, stored, storedMatches } from './support/inspect';

afterEach(closeDevices);

/** `offline` acts on the member, cut off; `online` on the organizer; then the member is back. */
const apart = async (offline, online) => {
  const [organizer, member] = await newClub(1, { players: 9 });
  member.setLine('down');
  offline(member);
  online(organizer);
  await organizer.synced();
  member.setLine('up');
  await member.synced();
  return [organizer, member];
};

test('of two scores for one match, the stale one asks, and wins if its writer insists', async () => {
  const [first, second] = await apart(
    member => member.score(0, 21, 18),
    organizer => organizer.score(0, 21, 15),
  );
  const error = 'Updated by another device';
  expect(second.result(0)).toBe('21-15');
  expect(second.notices()).toMatchObject([{ error, mine: { scoreB: 18 }, theirs: { scoreB: 15 } }]);
  expect(first.notices()).toEqual([]);

  second.store.dispatch(insistOnMine(second.notices()[0]));
  await Promise.all([first.sees(0, '21-18'), second.synced()]);
  expect(first.notices()).toMatchObject([{ error, mine: { scoreB: 15 }, theirs: { scoreB: 18 } }]);
  expect(second.notices()).toEqual([]);
});

test('entering the result anew answers its notice', async () => {
  const [, writer] = await apart(
    member => member.score(0, 21, 18),
    organizer => organizer.score(0, 21, 15),
  );
  writer.score(0, 21, 19);
  await writer.synced();
  expect([writer.result(0), writer.notices()]).toEqual(['21-19', []]);
});

test('of scores sent at the same moment, one stands and the other writers are told', async () => {
  const club = await newClub(2);
  club.forEach((device, index) => device.score(0, 21, index));
  await Promise.all(club.map(device => device.synced()));
  const winner = club[0].match(0).scoreB;
  expect(club.map(device => device.match(0).scoreB)).toEqual([winner, winner, winner]);
  expect(club.filter(device => !device.notices().length)).toEqual([club[winner]]);
});

test.each([
  ['an equal score', device => device.score(0, 21, 15)],
  ['an in-progress mark', device => device.act(markMatch, device.match(0).id, true)],
])('%s is no conflict, whichever comes first', async (_, harmless) => {
  const score = device => device.score(0, 21, 15);
  for (const device of [...(await apart(harmless, score)), ...(await apart(score, harmless))]) {
    await device.sees(0, '21-15');
    expect(device.notices()).toEqual([]);
  }
});

test('a device that edits its own queued or travelling score is in no conflict', async () => {
  const [organizer, member] = await newClub(1);
  member.setLine('deaf');
  member.score(0, 21, 5);
  await organizer.sees(0, '21-5');
  member.setLine('down');
  member.score(0, 21, 6);
  member.score(0, 21, 7);
  member.setLine('up');
  await Promise.all([organizer.sees(0, '21-7'), member.synced()]);
  expect([member.result(0), member.notices()]).toEqual(['21-7', []]);
});

test('a score for a match that was planned again goes to nobody, and is shown', async () => {
  let match;
  const [, writer] = await apart(
    member => {
      match = member.match(4);
      member.score(4, 21, 15);
    },
    organizer => organizer.change({ kind: 'leave', entrantIds: [match.sideA[0]] }),
  );
  expect((await storedMatches(writer.session())).filter(isDone)).toEqual([]);
  const sides = [match.sideA, match.sideB].map(side => side.map(id => id.replace('e', 'P')));
  expect(writer.notices()).toMatchObject([
    { code: 'replanned', sides, mine: { scoreA: 21, scoreB: 15 } },
  ]);
});

test('a plan made offline gives way to a match that was played meanwhile', async () => {
  const [organizer, member] = await newClub(1, { players: 9 });
  const played = member.match(0);
  const [leaver] = played.sideA;
  organizer.setLine('down');
  organizer.change({ kind: 'leave', entrantIds: [leaver] });
  member.score(0, 21, 15);
  await member.synced();
  organizer.setLine('up');
  await organizer.synced();
  const theirs = organizer.session().matches.filter(match => playsIn(match, leaver));
  expect(theirs).toMatchObject([{ id: played.id, scoreA: 21, scoreB: 15 }]);
});

test('a score that comes after Finish is shown as not counted', async () => {
  const [, late] = await apart(
    member => member.score(0, 21, 15),
    organizer => organizer.act(finishSession),
  );
  expect(late.summary().matches).toEqual([]);
  expect(late.notices()).toMatchObject([{ code: 'finished', mine: { scoreA: 21, scoreB: 15 } }]);
});

test('a Finish made offline counts the scores that reached the server before it', async () => {
  const [organizer, member] = await newClub(1);
  organizer.setLine('down');
  organizer.act(finishSession);
  member.score(0, 21, 15);
  await member.synced();
  organizer.setLine('up');
  await organizer.synced();
  expect(organizer.summary().matches).toMatchObject([{ scoreA: 21, scoreB: 15 }]);
});

test.each([1, 2])('a result that races Finish is counted or reported (%i)', async run => {
  const [organizer, member] = await newClub(1);
  const racers = [() => member.score(0, 21, 15), () => organizer.act(finishSession)];
  (run % 2 ? racers : racers.reverse()).forEach(go => go());
  await Promise.all([organizer.synced(), member.synced()]);
  await until(() => member.session().status === 'finished');

  const counted = (await storedMatches(member.session())).filter(isDone).length;
  const summary = await stored(`summaries/${keyOf(member.session())}`);
  expect(summary.matches).toHaveLength(counted);
  expect(member.notices()).toHaveLength(1 - counted);
  expect(summary).toMatchObject(summarize(member.session()));
  expect(organizer.summary()).toEqual({ ...member.summary(), organizer: true });
});
