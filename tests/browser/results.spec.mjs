import { expect, test } from './support/test.mjs';

test.beforeEach(({ phone }) => phone.startSession({ name: 'Tuesday', pairs: 4, courts: 2 }));

const beat = async (phone, winner, loser, won, lost) => {
  await phone.button(new RegExp(`: Pair [${winner}${loser}] vs Pair [${winner}${loser}]`)).click();
  await phone.field(`Score for Pair ${winner}`).fill(String(won));
  await phone.field(`Score for Pair ${loser}`).fill(String(lost));
  await phone.tap('Save');
};

test('acceptance 3: a result shows in the ranking at once', async ({ phone }) => {
  expect(await phone.ranking()).toContain('Rank 1, Pair 1, 0-0, —, 0');
  await expect(phone.page.getByTestId('podium')).toBeHidden();
  await phone.tab('Schedule');
  await beat(phone, 1, 2, 21, 15);
  await phone.sees('1/6 done · 5 remaining');
  const ranking = await phone.ranking();
  expect(ranking[0]).toBe('Rank 1, Pair 1, 1-0, 100%, +6');
  expect(ranking[3]).toBe('Rank 4, Pair 2, 0-1, 0%, -6');
  await expect(phone.page.getByTestId('podium')).toContainText('Pair 1');
});

test('acceptance 4: a tie, or anything but a score, disables Save and says why', async ({
  phone,
}) => {
  const notAScore = 'A score is a whole number from 0 to 99';
  await phone.match(1, 1).click();
  for (const [typed, reason] of [
    ['10', 'Scores cannot be tied'],
    ['1.5', notAScore],
    ['', 'Enter both scores'],
    ['-1', notAScore],
    ['100', notAScore],
  ]) {
    await phone.typeScores(10, typed);
    await phone.sees(reason);
    await expect(phone.button('Save')).toBeDisabled();
  }
  await phone.typeScores('07', '２１');
  await phone.tap('Save');
  await expect(phone.match(1, 1)).toHaveAccessibleName(/, 7–21, Done/);
});

test('equal pairs share a rank, and the ranking says what parted the others', async ({ phone }) => {
  for (const [winner, loser] of [
    [1, 2],
    [2, 3],
    [3, 1],
  ])
    await beat(phone, winner, loser, 11, 9);
  for (const winner of [1, 2, 3]) await beat(phone, winner, 4, 11, 5);
  expect((await phone.ranking()).map(row => row.split(',')[0])).toEqual([
    'Rank 1',
    'Rank 1',
    'Rank 1',
    'Rank 4',
  ]);

  await phone.tab('Schedule');
  await phone.tap('Show 6 matches played');
  await beat(phone, 3, 4, 11, 4);
  expect((await phone.ranking()).slice(0, 3)).toEqual([
    'Rank 1, Pair 3, 2-1, 67%, +7, Ahead on point difference',
    'Rank 2, Pair 1, 2-1, 67%, +6, Ahead on head-to-head',
    'Rank 3, Pair 2, 2-1, 67%, +6',
  ]);
});

test('a result is one tap, two numbers and Save, and a double tap saves once', async ({
  phone,
}) => {
  await phone.match(1, 1).click();
  await expect(phone.field(/^Score for/).first()).toBeFocused();
  await phone.page.keyboard.type('21\n15');
  await phone.button('Save').dblclick();
  await phone.sees('1/6 done');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await expect(phone.match(1, 1)).toHaveAccessibleName(/21–15/);
});

test('both scores and Save fit above the keyboard of a small phone', async ({ phone }) => {
  await phone.match(1, 1).click();
  await phone.page.setViewportSize({ width: 320, height: 290 });
  const controls = [...(await phone.field(/^Score for/).all()), phone.button('Save')];
  for (const control of controls) await expect(control).toBeInViewport({ ratio: 1 });
});

test('a cleared result leaves no trace', async ({ phone }) => {
  const untouched = await phone.ranking();
  await phone.tab('Schedule');
  await phone.score(phone.match(1, 1), 21, 15);
  await phone.match(1, 1).click();
  await phone.tap('Clear result');
  await phone.sees('0/6 done');
  expect(await phone.ranking()).toEqual(untouched);
});

test('typed scores are not thrown away without a question', async ({ phone }) => {
  await phone.match(1, 1).click();
  await phone.typeScores(21, 15);
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.sees('1/6 done');
});

test('a restart in mid-session loses nothing and opens at the current round', async ({ phone }) => {
  await phone.score(phone.match(1, 1), 21, 15);
  await phone.score(phone.match(1, 2), 8, 21);
  await phone.match(2, 1).click();
  await phone.toggle('Mark in progress');
  const ranking = await phone.ranking();

  await phone.restart();
  await phone.sees('2/6 done');
  await phone.tap(/^Tuesday/);
  await expect(phone.button(/^Round/).first()).toHaveAccessibleName(
    /^Round 2, court 1.*In progress/,
  );
  expect(await phone.ranking()).toEqual(ranking);
});
