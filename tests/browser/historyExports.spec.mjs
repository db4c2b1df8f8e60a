import { player, TIED_CUP } from '../fixtures/nights.mjs';
import { loadSeason } from './support/deviceData.mjs';
import { openPastSession, sharedFile, sharedText } from './support/history.mjs';
import { expect, test } from './support/test.mjs';

test.beforeEach(async ({ phone }) => {
  const players = [player('Aoi', { name: '佐藤 あおい' }), player('Grace', { name: '=1+1' })];
  await loadSeason(phone, { players, summaries: [TIED_CUP] });
  await phone.page.waitForLoadState('networkidle');
  await phone.page.context().setOffline(true);
});

test('a final ranking is shared as text and as a whole picture, offline', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 390, height: 400 });
  await openPastSession(phone, 'Pairs cup');
  await phone.tap('Share ranking');
  const { name, bytes } = await sharedFile(phone, 'As picture');
  expect(name).toBe('doubles-ranking-2026-05-02.png');
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  expect(bytes.readUInt32BE(20), 'taller than the screen').toBeGreaterThan(400);

  expect((await sharedText(phone, 'As text')).split(/\r?\n/)).toEqual([
    'Pairs cup',
    'Sat 2 May 2026 · 4 pairs · 6 matches',
    '',
    '1st 佐藤 あおい & Ben: 2-1, 67%, +6',
    '1st Chloe & Dev: 2-1, 67%, +6',
    '1st Emi & Farid: 2-1, 67%, +6',
    '4th =1+1 & Hugo: 0-3, 0%, -18',
  ]);
});

test('a season table is shared with its period and its rule', async ({ phone }) => {
  await phone.tab('History');
  await phone.tab('Season table');
  await phone.choose('Year');
  await phone.choose('By win rate');
  await phone.tap('Share season table');
  expect(await sharedText(phone, 'As text')).toMatch(
    /^Season table: 2026\s+1 session · 6 matches · by win rate, from 2 matches\s+1st 佐藤 あおい: 2-1/,
  );
});

test('the CSV files keep names as text and figures as numbers', async ({ phone }) => {
  await phone.tab('History');
  await phone.tap('Backup and export');
  const { name, bytes } = await sharedFile(phone, 'Export rankings');
  expect(name).toMatch(/^doubles-rankings-[\d-]{10}\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(String(bytes)).toContain('Pairs cup,1,佐藤 あおい,Ben,2,1,67,6\r\n');
  expect(String(bytes)).toContain('Pairs cup,4,"\'=1+1",Hugo,0,3,0,-18\r\n');

  await phone.tap('Backup and export');
  const matches = await sharedFile(phone, 'Export matches');
  expect(String(matches.bytes)).toContain('Pairs cup,4,1,佐藤 あおい,Ben,"\'=1+1",Hugo,11,5\r\n');
});
