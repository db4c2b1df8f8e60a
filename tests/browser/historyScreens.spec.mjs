import { sampleSeason } from '../../web/sampleSeason.mjs';
import { loadSeason } from './support/deviceData.mjs';
import { openTrend } from './support/history.mjs';
import { HARD_NAMES, inspect, SCREEN_SIZES } from './support/inspect.mjs';
import { test } from './support/test.mjs';

const LONG_NAME = '土曜ナイター Saturday doubles at the Riverside sports hall';

/** Six players, all but one with a hard name, and one of those deleted. */
const hardSeason = sessions => {
  const season = sampleSeason({ sessions, players: 6 });
  HARD_NAMES.forEach((name, index) => Object.assign(season.players[index + 1], { name }));
  season.players[1].deleted = true;
  season.summaries.at(-1).name = LONG_NAME;
  return season;
};

for (const size of SCREEN_SIZES) {
  test(`the history screens fit and are accessible at ${size.width} wide`, async ({ phone }) => {
    const look = name => inspect(phone, `history-${name}`);
    const lookInSheet = async (button, name) => {
      await phone.tap(button);
      await look(name);
      await phone.tap('Close');
    };
    await phone.page.setViewportSize(size);
    await phone.tab('History');
    await look('empty');

    await loadSeason(phone, hardSeason(498));
    await phone.tab('History');
    await phone.field(/^Search/).fill('w');
    await look('sessions');
    await lookInSheet('Backup and export', 'menu');
    await phone.tap(/Riverside/);
    await look('ranking');
    await lookInSheet(/^Rank \d.*WWW/, 'pair');
    await lookInSheet('Share ranking', 'share');
    await phone.tab('Results');
    await look('results');
    await phone.tap('Back');

    await phone.tab('Season table');
    await look('season');
    await phone.choose('By win rate');
    await phone.button(/^Rank 4/).scrollIntoViewIfNeeded();
    await look('season-rows');
    await phone.tap(/^Rank \d.*WWW/);
    await look('trend');
    await phone.tab('Partners');
    await look('trend-record');
    await phone.button(/^長谷川/).scrollIntoViewIfNeeded();
    await look('trend-partners');

    await loadSeason(phone, hardSeason(1));
    await openTrend(phone, 'Aoi');
    await look('trend-first');
  });
}
