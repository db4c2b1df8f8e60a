import { expect, test } from './support/test.mjs';

const rosterOf = phone => phone.rows(/, (Back|Front|Either)$/);

const startAdding = async (phone, name) => {
  await phone.tap('Add player');
  await phone.field('Name').fill(name);
};

test.beforeEach(({ phone }) => phone.tab('Players'));

test('a name that is taken or too long is refused with the reason, and stays typed', async ({
  phone,
}) => {
  await startAdding(phone, 'Aoi');
  await phone.choose('Back');
  await phone.tap('Save');
  await startAdding(phone, 'aoi ');
  await phone.tap('Save');
  await phone.sees('“Aoi” is already on the roster');
  await expect(phone.field('Name')).toHaveValue('aoi ');
  await phone.field('Name').fill('x'.repeat(21));
  await phone.sees('A name can have at most 20 characters');
  await phone.field('Name').fill(' Aoi  K ');
  await phone.tap('Save');
  expect(await rosterOf(phone)).toEqual(['Aoi, Back', 'Aoi K, Either']);
});

test('a pasted list is previewed, added, searched and kept', async ({ phone }) => {
  await phone.tap('Paste a list');
  await phone.field('Names').fill('Who is in?\n1. Zoë\n2) Ben、アオイ\n• ben');
  await phone.check('Who is in?');
  await phone.sees('Left out ben: Listed twice');
  await phone.tap('Add 3 players');
  await phone.field('Search players').fill('ZOE');
  expect(await rosterOf(phone)).toEqual(['Zoë, Either']);
  await phone.restart();
  await phone.tab('Players');
  expect(await rosterOf(phone)).toEqual(['Ben, Either', 'Zoë, Either', 'アオイ, Either']);
});

test('adding a deleted player’s name offers to restore them', async ({ phone }) => {
  await startAdding(phone, 'Aoi');
  await phone.choose('Front');
  await phone.tap('Save');
  await phone.tap('Edit Aoi');
  await phone.tap('Delete player');
  await phone.tap('Delete');
  await phone.sees('No players yet');
  await startAdding(phone, 'Aoi');
  await phone.tap('Restore player');
  expect(await rosterOf(phone)).toEqual(['Aoi, Front']);
});

test('a renamed player has the new name in the session being played', async ({ phone }) => {
  await phone.addPlayers(['Aoi', 'Ben', 'Chloe', 'Dve']);
  await phone.startSession({ name: 'Tuesday', names: 'all' });
  await phone.tap('Back');
  await phone.tab('Players');
  await phone.tap('Edit Dve');
  await phone.field('Name').fill('Dev');
  await phone.tap('Save');
  await phone.tab('Home');
  await phone.tap(/^Tuesday/);
  await expect(phone.match(1, 1)).toHaveAccessibleName(/Dev/);
});
