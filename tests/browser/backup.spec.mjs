import { readFile, writeFile } from 'node:fs/promises';
import { LIMITS, writeBackup } from '../../src/domain/index.js';
import { clubOf, THREE_NIGHTS, TIED_CUP } from '../fixtures/nights.mjs';
import { dumpDevice, loadDevice, loadSeason } from './support/deviceData.mjs';
import {
  deletePlayer,
  openPastSession,
  openTrend,
  pastSessions,
  seasonRows,
  sharedFile,
} from './support/history.mjs';
import { expect, test } from './support/test.mjs';

const VERSION_1_SEASON = [
  'Rank 1, Chloe, 3-1, 75%, +12, 2 sessions',
  'Rank 2, 佐藤 あおい, 3-1, 75%, +10, 2 sessions',
  'Rank 3, Aoi, 2-2, 50%, +4, 2 sessions',
  'Rank 4, Ben, 2-2, 50%, +2, 2 sessions',
  'Rank 5, (deleted) Dev, 2-2, 50%, -2, 2 sessions',
  'Rank 6, =1+1, 0-4, 0%, -26, 2 sessions',
];

const chooseBackup = async (phone, content) => {
  const path = test.info().outputPath('backup.json');
  await writeFile(path, content);
  await phone.tab('History');
  await phone.tap('Backup and export');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Restore a backup');
  await (await choosing).setFiles(path);
};

const restore = async (phone, content, added) => {
  await chooseBackup(phone, content);
  await phone.tap('Restore');
  await phone.sees(`Restored ${added}`);
};

/** All that the roster, History, the season table, a past session and a trend say. */
const readScreens = async phone => {
  const screens = [await pastSessions(phone), await seasonRows(phone)];
  await openPastSession(phone, 'Pairs cup');
  screens.push(await phone.rows(/^Rank/));
  await phone.tab('Results');
  screens.push(await phone.schedule());
  await phone.tap('Back');
  await openTrend(phone, 'Aoi');
  screens.push(await phone.rows(/\d/));
  await phone.tap('Back');
  return [...screens, await phone.rows(/, Either$/)];
};

test('backup, wipe and restore give the same screens, and restoring twice adds nothing', async ({
  phone,
}) => {
  await loadSeason(phone, clubOf(...THREE_NIGHTS, TIED_CUP));
  await deletePlayer(phone, 'Ben');
  const before = await readScreens(phone);
  await phone.tab('History');
  await phone.tap('Backup and export');
  const { bytes } = await sharedFile(phone, 'Back up');

  await loadDevice(phone, {});
  await phone.page.waitForLoadState('networkidle');
  await phone.page.context().setOffline(true);
  await restore(phone, bytes, '4 sessions and 7 players');
  await phone.page.context().setOffline(false);
  await phone.restart();
  await chooseBackup(phone, bytes);
  await phone.sees('Everything in this backup is already on this phone');
  await phone.tap('OK');
  expect(await readScreens(phone)).toEqual(before);
});

test('names typed again on a new phone get their history back', async ({ phone }) => {
  await phone.addPlayers(['AOI', 'Ben', 'Zoë']);
  await chooseBackup(phone, writeBackup(clubOf(...THREE_NIGHTS), 1));
  await phone.sees('2 players already on this roster will get their history back');
  await phone.tap('Restore');
  await phone.tab('Players');
  await phone.sees(/^6 players$/);
  await openTrend(phone, 'AOI');
  await expect(phone.find('group', 'Overall win rate: 33%')).toBeVisible();
});

test('a bad file is refused with its cause, and neither it nor Cancel changes anything', async ({
  phone,
}) => {
  const good = writeBackup(clubOf(TIED_CUP), 1);
  await loadSeason(phone, clubOf(...THREE_NIGHTS));
  await phone.restart();
  const before = [await pastSessions(phone), await dumpDevice(phone)];
  for (const [content, cause] of [
    [good.slice(0, -40), 'cut off'],
    [await readFile('assets/fonts/Outfit-Bold.ttf'), 'not a Doubles Bracket backup'],
    [good.replace('"version":1', '"version":2'), 'newer version'],
    [good.replace('"scoreB":9', '"scoreB":11'), 'Scores cannot be tied'],
    [good.padEnd(LIMITS.backupBytes + 1), 'at most 50 MB'],
  ]) {
    await chooseBackup(phone, content);
    await expect(phone.find('alertdialog', 'Not restored')).toContainText(cause);
    await phone.tap('OK');
  }
  await chooseBackup(phone, good);
  await phone.tap('Cancel');
  expect([await pastSessions(phone), await dumpDevice(phone)]).toEqual(before);
});

test('a version-1 backup restores whole', async ({ phone }) => {
  await restore(phone, await readFile('tests/fixtures/backup-v1.json'), '3 sessions and 5 players');
  expect(await seasonRows(phone)).toEqual(VERSION_1_SEASON);
});

test('a version-1 store opens whole, and its active session plays on', async ({ phone }) => {
  await loadDevice(phone, JSON.parse(await readFile('tests/fixtures/store-v1.json')));
  expect(await pastSessions(phone)).toHaveLength(3);
  expect(await seasonRows(phone)).toEqual(VERSION_1_SEASON);
  await expect(phone.text('could not be read')).toHaveCount(0);

  await phone.tab('Home');
  await phone.tap('New session');
  await expect(phone.field('Name (optional)')).toHaveValue('Next week');
  await phone.tap('Back');
  await phone.tap(/^Tonight/);
  await expect(phone.match(2, 1)).toHaveAccessibleName(/In progress, your match/);
  await phone.score(phone.match(2, 1), 21, 19);
  await phone.finish();
  await phone.tap('Summary');
  await phone.sees('4 players · 2 of 3 matches');
});
