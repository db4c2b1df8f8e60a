import { clubOf, night, player, THREE_NIGHTS, TIED_CUP } from '../fixtures/nights.mjs';
import { loadSeason } from './support/deviceData.mjs';
import {
  chartOf,
  deletePlayer,
  openPastSession,
  openTrend,
  pastSessions,
  seasonRows,
  sharedFile,
} from './support/history.mjs';
import { expect, test } from './support/test.mjs';

test('check 10: a deleted player leaves the roster and is "(deleted) name" in History', async ({
  phone,
}) => {
  await loadSeason(phone, clubOf(THREE_NIGHTS[0]));
  await deletePlayer(phone, 'Aoi');
  await expect(phone.button(/Aoi/)).toHaveCount(0);

  expect((await pastSessions(phone))[0]).toContain('1st (deleted) Aoi 1-0');
  expect(await seasonRows(phone)).toContain('Rank 1, (deleted) Aoi, 1-0, 100%, +6, 1 session');
  await openPastSession(phone, 'Opening night');
  await phone.tap('Manage session');
  expect(String((await sharedFile(phone, 'Export matches')).bytes)).toContain(
    ',(deleted) Aoi,Ben,',
  );
  await phone.tab('Results');
  await phone.sees('(deleted) Aoi & Ben');
  await phone.tab('Final ranking');
  await phone.tap(/^Rank 1, Ben/);
  await phone.tap(/^Best partner: \(deleted\) Aoi/);
  await expect(phone.find('heading', '(deleted) Aoi')).toBeVisible();
});

test('a renamed player is one line, and a new player with an old name starts afresh', async ({
  phone,
}) => {
  await loadSeason(phone, clubOf(...THREE_NIGHTS));
  await phone.tab('Players');
  await phone.tap('Edit Aoi');
  await phone.field('Name').fill('Aoi S');
  await phone.tap('Save');
  await phone.pasteNames('Aoi');

  const lines = (await seasonRows(phone)).filter(row => row.includes('Aoi'));
  expect(lines).toEqual(['Rank 3, Aoi S, 3-6, 33%, -50, 2 sessions']);
  await openTrend(phone, 'Aoi');
  await phone.sees('No results yet');
});

test('a simple session is in History, read-only, and in no trend or season', async ({ phone }) => {
  await phone.tab('History');
  await phone.sees('Finish a session to see history');
  await phone.tab('Home');
  await phone.startSession({ name: 'Drop-in', pairs: 3, courts: 1 });
  await phone.score(phone.match(1, 1), 21, 15);
  const live = await phone.ranking();
  await phone.finish();
  await phone.tap('Back');

  expect(await pastSessions(phone)).toEqual([expect.stringContaining('3 pairs · 1 of 3 matches')]);
  await phone.tab('Season table');
  await phone.sees('No season yet');
  await openPastSession(phone, 'Drop-in');
  expect(await phone.rows(/^Rank \d/)).toEqual(live);
  await expect(phone.button(/^Rank \d/)).toHaveCount(0);
  await phone.tab('Results');
  await expect(phone.find('group', /^Round \d.*21–15/)).toHaveCount(1);
  await phone.sees('2 matches unplayed did not count');
});

test('sessions are listed newest first by month, and found by name or player', async ({
  phone,
}) => {
  await loadSeason(phone, clubOf(...THREE_NIGHTS));
  const names = async () => (await pastSessions(phone)).map(card => card.split(',')[0]);
  const search = phone.field('Search sessions or players');
  expect(await names()).toEqual(['Long night', 'Quiet night', 'Opening night']);
  await expect(phone.find('heading', /2026/)).toHaveText(['April 2026', 'March 2026']);
  await expect(phone.button(/^Long night.*1st Chloe 8-0, 2nd Ben 6-2, 3rd Aoi 2-6$/)).toBeVisible();

  await search.fill('QUIET');
  expect(await names()).toEqual(['Quiet night']);
  await search.fill('nobody');
  await phone.sees('No sessions found');
  await search.fill('dev');
  await expect(phone.button(/^Long night.*4th Dev 0-8$/)).toBeVisible();
  await search.fill(' aoi');
  expect(await names()).toEqual(['Long night', 'Opening night']);
  await phone.tap('Aoi’s trend');
  await expect(chartOf(phone)).toBeVisible();
});

test('the season table covers a month, a year or all time, by wins or by win rate', async ({
  phone,
}) => {
  const lastYear = night('2025-12-20T21:00', ['Farid Dev 21-19 Ben Chloe']);
  await loadSeason(phone, clubOf(lastYear, ...THREE_NIGHTS));
  const order = async () => (await seasonRows(phone)).map(row => row.split(', ', 2).join(' '));
  expect((await seasonRows(phone))[0]).toBe('Rank 1, Chloe, 9-2, 82%, +67, 4 sessions');

  await phone.choose('By win rate');
  await phone.sees('Fewer than 6 matches');
  expect((await order()).slice(3)).toEqual(['Rank 4 Dev', 'Unranked Farid', 'Unranked Emi']);
  await phone.field('Minimum matches').fill('1');
  expect((await order())[0]).toBe('Rank 1 Farid');
  await phone.field('Minimum matches').fill('50');
  await phone.sees('Nobody has played more than 11 matches');

  await phone.choose('Year');
  await phone.sees('3 sessions · 10 matches');
  await phone.choose('Month');
  await phone.tap('Earlier month');
  await phone.sees('March 2026');
  expect((await seasonRows(phone))[0]).toBe('Rank 1, Ben, 2-0, 100%, +17, 2 sessions');
  await phone.tap('Earlier month');
  await phone.sees('December 2025');
  await expect(phone.button('Earlier month')).toBeDisabled();
});

test('a deleted session leaves every figure, also on the screens behind it', async ({ phone }) => {
  await loadSeason(phone, clubOf(...THREE_NIGHTS));
  await openPastSession(phone, 'Long night');
  await phone.tap(/^Rank 3, Aoi/);
  await phone.tap(/^Open Long night/);
  await phone.manage('Delete session');
  await phone.tap('Delete');
  await expect(phone.find('group', 'Overall win rate: 100%')).toBeVisible();
  await phone.tap('Back');
  await phone.sees('2 finished sessions');

  await phone.restart();
  expect(await seasonRows(phone)).toContain('Rank 2, Aoi, 1-0, 100%, +6, 1 session');
});

test('a joined session keeps its own players, and can be taken out of History', async ({
  phone,
}) => {
  const summaries = [
    { ...TIED_CUP, organizer: false },
    night('2026-03-07T21:00', ['ours Ines 21-15 Jun Kofi']),
  ];
  await loadSeason(phone, { players: [player('Aoi', { id: 'ours' })], summaries });
  const aois = async () => (await seasonRows(phone)).filter(row => row.includes('Aoi'));
  expect(await aois()).toEqual([
    'Rank 1, Aoi, 2-1, 67%, +6, 1 session · another roster',
    'Rank 7, Aoi, 1-0, 100%, +6, 1 session',
  ]);
  await openPastSession(phone, 'Pairs cup');
  await phone.manage('Remove from my history');
  await phone.tap('Remove');
  expect(await aois()).toEqual(['Rank 1, Aoi, 1-0, 100%, +6, 1 session']);
});

test('the sample season is marked, and kept apart from real data', async ({ phone }) => {
  const app = phone.page.url();
  await phone.addPlayers(['Zoë']);
  await phone.restart();
  await phone.page.goto(`${app}?sample`);
  await phone.sees('Sample data');
  await phone.tab('History');
  await phone.sees('40 finished sessions');
  await phone.tab('Players');
  await phone.sees(/^18 players$/);

  await phone.page.goto(app);
  await phone.tab('Players');
  await phone.sees(/^1 player$/);
  await phone.tab('History');
  await phone.sees('Finish a session to see history');
});
