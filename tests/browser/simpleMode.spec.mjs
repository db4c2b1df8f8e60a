import { expect, test } from './support/test.mjs';

const timesPlayed = (matches, name) =>
  matches.filter(({ sides }) => sides.flat().includes(name)).length;

test('acceptance 1: five fixed pairs on two courts each play four and sit out once', async ({
  phone,
}) => {
  await phone.sees('No sessions yet');
  await phone.startSession({ pairs: 5, courts: 2 });
  const matches = await phone.schedule();
  expect(matches).toHaveLength(10);
  await phone.page.setViewportSize({ width: 390, height: 2000 });
  for (const pair of [1, 2, 3, 4, 5]) {
    expect(timesPlayed(matches, `Pair ${pair}`)).toBe(4);
    await expect(phone.text(`Bye: Pair ${pair}`)).toHaveCount(1);
  }
});

test('acceptance 2: eight rotating players play equally and never repeat a partner', async ({
  phone,
}) => {
  await phone.fillForm({ players: 8 });
  await phone.tap('Generate');
  await phone.sees('Everyone plays 7 matches');
  await phone.sees('No partner repeats');
  await phone.tap('Start');
  await phone.sees('0/14 done · 14 remaining');
  const matches = await phone.schedule();
  const partnerships = matches.flatMap(({ sides }) => sides.map(side => side.sort().join()));
  expect(new Set(partnerships).size).toBe(28);
  for (let player = 1; player <= 8; player++) expect(timesPlayed(matches, `P${player}`)).toBe(7);
});

test('the preview names courts that stay empty, and starts the schedule last shuffled', async ({
  phone,
}) => {
  await phone.fillForm({ players: 10, courts: 4, rounds: 3 });
  await phone.tap('Generate');
  await phone.sees('Only 2 of the 4 courts can be filled');
  await phone.sees('The longest wait is 1 round');
  const first = await phone.schedule();
  await phone.tap('Shuffle');
  await expect(phone.button('Start')).toBeEnabled();
  const second = await phone.schedule();
  expect(second).not.toEqual(first);
  await phone.tap('Start');
  await phone.sees('0/6 done');
  expect(await phone.schedule()).toEqual(second);
});

test('Shuffle changes the order in which fixed pairs meet', async ({ phone }) => {
  await phone.fillForm({ pairs: 16, courts: 8 });
  await phone.tap('Generate');
  await phone.sees('Every two pairs meet once');
  const opening = async () =>
    (await phone.find('group', /^Round 1,/).allTextContents()).slice(0, 6);
  const first = await opening();
  await phone.tap('Shuffle');
  await expect.poll(opening).not.toEqual(first);
});

test('a count out of range is explained beside its field', async ({ phone }) => {
  await phone.fillForm({ players: 25 });
  await phone.tap('Generate');
  await phone.sees('Enter a whole number from 4 to 24');
  await expect(phone.button('Start')).toBeHidden();
  await phone.field('Players').fill('１２');
  await expect(phone.field('Rounds')).toHaveValue('11');
});

test('a double tap on Start makes one session', async ({ phone }) => {
  await phone.fillForm({ name: 'Tuesday', players: 8 });
  await phone.tap('Generate');
  await phone.button('Start').dblclick();
  await expect(phone.match(1, 1)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^Tuesday/)).toHaveCount(1);
});

test('the organizer renames and finishes a session, which is then read-only', async ({ phone }) => {
  await phone.startSession({ pairs: 3, courts: 1 });
  await phone.score(phone.match(1, 1), 21, 15);
  await phone.manage('Edit name');
  await phone.field('Session name').fill('  <b>Club</b> night ');
  await phone.tap('Save');
  await expect(phone.find('heading', '<b>Club</b> night')).toBeVisible();

  await phone.manage('Finish session');
  await phone.sees(/2 matches unplayed will not count\. Finishing is permanent/);
  await phone.tap('Cancel');
  await phone.finish();
  await phone.tab('Schedule');
  await phone.match(2, 1).click();
  await phone.sees('Results cannot be changed after the finish');
  await phone.tap('Back');
  await phone.sees('No sessions yet');
});

test('a deleted session is gone for good, but only once confirmed', async ({ phone }) => {
  await phone.startSession({ pairs: 2 });
  await phone.manage('Delete session');
  await phone.tap('Cancel');
  await phone.score(phone.match(1, 1), 21, 15);
  await phone.sees('Every match is played');
  await phone.manage('Delete session');
  await phone.tap('Delete');
  await phone.sees('No sessions yet');
  await phone.restart();
  await phone.sees('No sessions yet');
});
