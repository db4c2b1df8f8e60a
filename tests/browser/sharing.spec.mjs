import { expect, SERVER_REPLY, test } from './support/sharing.mjs';

test('acceptance 5: a second device joins, and its result reaches the first', async ({ pair }) => {
  const [organizer, member] = pair;
  await expect(member.button('Manage session')).toHaveCount(0);
  await member.score(member.match(1, 1), 21, 15);
  await expect(organizer.match(1, 1)).toHaveAccessibleName(/21–15/);
  await organizer.sees('1/10 done · 9 remaining');
  expect((await organizer.ranking())[0]).toMatch(/^Rank 1, Pair \d, 1-0, 100%, \+6/);
});

test('acceptance 6: an unknown ID is refused, and so is joining offline', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.enterCode('ZZZZZZ');
  await expect(phone.text('No session with this ID')).toBeVisible(SERVER_REPLY);
  await phone.setOffline(true);
  await phone.tap('Join');
  await phone.sees('Connect to join');
});

test('acceptance 8: a result saved offline is pending, then arrives', async ({ pair }) => {
  const [organizer, member] = pair;
  await member.setOffline(true);
  await member.score(member.match(1, 1), 21, 15);
  await member.sees('Pending sync');
  await organizer.score(organizer.match(2, 1), 9, 21);
  await organizer.sees('1/10 done');

  await member.setOffline(false);
  await member.synced();
  await expect(organizer.match(1, 1)).toHaveAccessibleName(/21–15/);
  await member.sees('2/10 done');
});

test('acceptance 11: a finished session is read-only on a joined device', async ({ pair }) => {
  const [organizer, member] = pair;
  await organizer.score(organizer.match(1, 1), 21, 15);
  await organizer.finish();
  await member.sees('finished and read-only');
  await member.match(1, 1).click();
  await member.sees('Results cannot be changed');
  await expect(member.button('Save')).toHaveCount(0);

  await member.restart();
  await member.sees('No sessions yet');
  await member.tab('History');
  await member.sees('Club night');
});

test('the ID works however it is copied, shared, typed or pasted', async ({ newPhone }) => {
  const organizer = await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => organizer.page.evaluate(() => navigator.clipboard.readText());
  await organizer.startSession({ name: 'Club night', pairs: 3 });
  const code = await organizer.code();
  await organizer.tap('Copy ID');
  await expect.poll(clipboard).toBe(code);
  await organizer.tap('Share ID');
  await expect.poll(clipboard).toBe(`Join “Club night” with this ID: ${code}`);

  const member = await newPhone();
  const leave = async () => {
    await member.tap('Leave session');
    await member.tap('Leave');
    await member.sees('No sessions yet');
  };
  for (const pasted of [await clipboard(), ` ${code.slice(0, 3)} ${code.slice(3)} `]) {
    await member.join(pasted);
    await leave();
  }
  await member.enterCode('ZZZZZZ');
  await member.sees('No session with this ID');
  await member.page.keyboard.type(code.toLowerCase(), { delay: 30 });
  expect(await member.code()).toBe(code);
  await member.tap('Back');
  await member.sees('Joined');
});

test('a session made offline has no ID until it syncs', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.cutOffServer();
  await phone.restart();
  await phone.startSession({ pairs: 3 });
  await phone.sees('No ID to share until it syncs');
  await phone.sees('Pending sync');
  await phone.restoreServer();
  expect(await phone.code()).toHaveLength(6);
});

test('a restart keeps the sign-in, the ID and the queued scores', async ({ pair }) => {
  const [organizer, member] = pair;
  await organizer.cutOffServer();
  await organizer.score(organizer.match(1, 1), 21, 15);
  await organizer.restart();
  await organizer.sees('Pending sync');
  await organizer.restoreServer();
  await organizer.synced();
  await expect(member.match(1, 1)).toHaveAccessibleName(/21–15/);
  await organizer.tap(/Club night/);
  expect(await organizer.code()).toBe(await member.code());
});

test('two scores for one match: each writer is shown both, and chooses', async ({ pair }) => {
  const [organizer, member] = pair;
  await member.setOffline(true);
  await member.score(member.match(1, 1), 21, 18);
  await organizer.score(organizer.match(1, 1), 21, 15);
  await organizer.synced();
  await member.setOffline(false);
  await expect(member.notice()).toContainText('Updated by another device');
  await member.restart();
  await expect(member.notice()).toContainText('Yours: 21–18 · Theirs: 21–15');

  await member.tap('Use mine');
  await expect(organizer.notice()).toContainText('Yours: 21–15 · Theirs: 21–18');
  await organizer.tap('Keep theirs');
  await expect(organizer.match(1, 1)).toHaveAccessibleName(/21–18/);
  for (const phone of pair) await expect(phone.notice()).toHaveCount(0);
});

test('a deleted session sends a joined device Home, even from its result sheet', async ({
  pair,
}) => {
  const [organizer, member] = pair;
  await member.match(1, 1).click();
  await organizer.manage('Delete session');
  await organizer.tap('Delete');
  await expect(member.notice()).toContainText('Session was deleted');
  await member.sees('No sessions yet');
  await member.tap('OK');
  await expect(member.notice()).toHaveCount(0);
});
