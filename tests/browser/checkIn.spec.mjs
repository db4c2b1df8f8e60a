import { expect, test } from './support/test.mjs';

const CLUB = ['Aoi', 'Ben', 'Chloe', 'Dev', 'Emi', 'Finn', 'Gus', 'Hana'];

const pairsOf = async phone =>
  (await phone.rows(/^Undo pair/)).map(label =>
    label.replace('Undo pair ', '').split(' & ').sort().join(),
  );

test.beforeEach(({ phone }) => phone.addPlayers(CLUB));

test('acceptance 7: three backs and five fronts are refused, and fixed in place', async ({
  phone,
}) => {
  await phone.tab('Players');
  for (const [index, name] of CLUB.entries()) {
    await phone.tap(`Edit ${name}`);
    await phone.choose(index < 3 ? 'Back' : 'Front');
    await phone.tap('Save');
  }
  await phone.tab('Home');
  await phone.fillForm({ names: 'all', split: true });
  await phone.sees('8 players · 3 back · 5 front · 0 either');
  await phone.sees('Needs 2 more back players');
  await phone.tap('Generate');
  await phone.sees("Needs equal back and front players (or 'either')");

  await phone.tap('Fix positions');
  await phone.find('radiogroup', 'Dev').getByRole('radio', { name: 'Back' }).click();
  await phone.tap('Done');
  await phone.generateAndStart();
  const backs = (await phone.schedule()).flatMap(({ sides }) => sides.map(([back]) => back));
  expect([...new Set(backs)].sort()).toEqual(CLUB.slice(0, 4));

  await phone.tap('Back');
  await phone.tab('Players');
  await expect(phone.button('Dev, Front')).toBeVisible();
});

test('a newcomer is added within the form, and the draft survives a restart', async ({ phone }) => {
  await phone.fillForm({ name: 'Tuesday', names: ['Aoi', 'Ben', 'Chloe'], courts: 1 });
  await phone.sees('Needs 1 more player');
  await phone.tap('New player');
  await phone.field('Name').fill('Ivy');
  await phone.tap('Save');
  await expect(phone.find('checkbox', 'Ivy')).toBeChecked();

  await phone.restart();
  await phone.tap('New session');
  await expect(phone.field('Name (optional)')).toHaveValue('Tuesday');
  await phone.generateAndStart();
  const [{ sides }] = await phone.schedule();
  expect(sides.flat().sort()).toEqual(['Aoi', 'Ben', 'Chloe', 'Ivy']);
});

test('last week’s group is playing four taps from Home', async ({ phone }) => {
  await phone.startSession({ names: CLUB.slice(0, 5), courts: 1, rounds: 5 });
  await phone.finish();
  await phone.restart();
  for (const button of ['New session', /^Same as last time/, 'Generate', 'Start'])
    await phone.tap(button);
  await phone.sees('0/5 done');
  const names = (await phone.schedule()).flatMap(({ sides }) => sides.flat());
  expect([...new Set(names)].sort()).toEqual(CLUB.slice(0, 5));
});

test('pairs are formed and undone by tapping, and Auto pair avoids last time’s', async ({
  phone,
}) => {
  await phone.fillForm({ names: 'all', fixed: true });
  for (const name of ['Aoi', 'Ben', 'Chloe', 'Dev']) await phone.check(`Pair ${name}`);
  await phone.tap('Undo pair Chloe & Dev');
  await phone.sees('6 still to be paired');
  await phone.tap('Auto pair');
  const first = await pairsOf(phone);
  await phone.generateAndStart();
  expect(await phone.ranking()).toContain('Rank 1, Aoi & Ben, 0-0, —, 0');

  await phone.tap('Back');
  await phone.fillForm({ names: 'all', fixed: true });
  await phone.tap('Auto pair');
  expect(new Set([...first, ...(await pairsOf(phone))]).size).toBe(8);
});
