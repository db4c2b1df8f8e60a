import { sampleSeason } from '../../web/sampleSeason.mjs';
import { clubOf, THREE_NIGHTS, TIED_CUP } from '../fixtures/nights.mjs';
import { loadSeason } from './support/deviceData.mjs';
import { chartOf, dotsOf, openPastSession, openTrend } from './support/history.mjs';
import { expect, test } from './support/test.mjs';

/** The win rates of the dots, read off the chart's own axis. */
const plottedRates = async phone => {
  const levelOf = async text =>
    Number(await chartOf(phone).getByText(text, { exact: true }).getAttribute('y'));
  const [none, all] = [await levelOf('0%'), await levelOf('100%')];
  return (await dotsOf(phone)).map(({ y }) => Math.round((100 * (none - y)) / (none - all)));
};

const playNight = async (phone, name, winsForAoi) => {
  await phone.startSession({ name, names: 'all', courts: 1 });
  for (const { round, sides } of await phone.schedule()) {
    const sideAWins = sides[0].includes('Aoi') === round <= winsForAoi;
    await phone.score(phone.match(round, 1), ...(sideAWins ? [21, 15] : [15, 21]));
  }
  const ranking = await phone.ranking();
  await phone.finish();
  await phone.tap('Back');
  return ranking;
};

test('check 9: two finished sessions give Aoi’s chart two points at the right win rates', async ({
  phone,
}) => {
  await phone.addPlayers(['Aoi', 'Ben', 'Chloe', 'Dev']);
  await playNight(phone, 'First', 1);
  const live = await playNight(phone, 'Second', 2);
  expect(live.map(row => row.split(',')[0])).toEqual(['Rank 1', 'Rank 1', 'Rank 1', 'Rank 4']);

  await openPastSession(phone, 'Second');
  expect(await phone.rows(/^Rank \d/)).toEqual(live);
  await phone.tap(/^Rank 1, Aoi/);
  expect(await plottedRates(phone)).toEqual([33, 67]);
  await expect(chartOf(phone)).toHaveAccessibleName(
    'Win rate chart of 2 sessions. Oldest first: 33%, 67%. Overall 50%',
  );
  await phone.sees('67% in the last session, up from 33% before');
});

test('1–0 and 2–6 give 33%, and a tapped point leads to its session', async ({ phone }) => {
  await loadSeason(phone, clubOf(...THREE_NIGHTS));
  await openTrend(phone, 'Aoi');
  await expect(phone.find('group', 'Overall win rate: 33%')).toBeVisible();
  expect(await plottedRates(phone)).toEqual([100, 25]);
  await phone.sees('Won 3 of the last 9 matches · lost 6 in a row');
  expect(await phone.rows(/^\w+ night,/)).toEqual([
    'Long night, 3rd of 4, Sat 4 Apr 2026, 2-6, 25%',
    'Opening night, Joint 1st of 4, Sat 7 Mar 2026, 1-0, 100%',
  ]);
  await phone.tab('Partners');
  expect(await phone.rows(/^\w+, \d+ match/)).toEqual([
    'Chloe, 2 matches, 2-0, 100%',
    'Dev, 6 matches, 0-6, 0%',
    'Ben, 1 match, 1-0, 100%',
  ]);
  await phone.tab('Opponents');
  expect(await phone.rows(/^\w+, \d+ match/)).toEqual([
    'Dev, 3 matches, 3-0, 100%',
    'Ben, 8 matches, 2-6, 25%',
    'Chloe, 7 matches, 1-6, 14%',
  ]);

  await chartOf(phone).click({ position: (await dotsOf(phone))[0] });
  await phone.tap('Open Opening night, Sat 7 Mar 2026, 100%, 1-0, Joint 1st of 4');
  await expect(phone.find('heading', 'Opening night')).toBeVisible();
});

test('each member of a fixed pair opens their own trend, once on a double tap', async ({
  phone,
}) => {
  await loadSeason(phone, clubOf(TIED_CUP));
  await openPastSession(phone, 'Pairs cup');
  for (const member of ['Chloe', 'Dev']) {
    await phone.tap(/^Rank 1, Chloe & Dev/);
    await phone.button(member).dblclick();
    await expect(phone.find('heading', member)).toBeVisible();
    expect(await plottedRates(phone)).toEqual([67]);
    await phone.tap('Back');
  }
});

test('500 points can be slid through, stepped through and narrowed, offline', async ({ phone }) => {
  const { mouse } = phone.page;
  await loadSeason(phone, sampleSeason({ sessions: 500, players: 8, rounds: 3 }));
  await phone.page.waitForLoadState('networkidle');
  await phone.page.context().setOffline(true);
  await phone.tab('History');
  await phone.tab('Season table');
  await phone.tap(/^Rank \d, Aoi/);
  await expect(chartOf(phone)).toHaveAccessibleName(/of 500 sessions.*5-session rate now \d+%/);

  await chartOf(phone).hover();
  await mouse.down();
  await mouse.move(20, 300, { steps: 3 });
  await mouse.up();
  await expect(phone.button(/^Open Club night 1,/)).toBeVisible();
  await phone.tap('Later session');
  await expect(phone.button(/^Open Club night 2,/)).toBeVisible();

  await phone.choose('Last 40');
  expect(await dotsOf(phone)).toHaveLength(40);
  await expect(phone.button(/^Open Club night 500,/)).toBeVisible();
});

test('all 40 sessions are listed, even in a browser that is never idle', async ({ phone }) => {
  await phone.page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await loadSeason(phone, sampleSeason());
  await openTrend(phone, 'Aoi');
  expect(await phone.rows(/^(Club night|Pairs cup) \d+,/)).toHaveLength(40);
});
