import { readFile } from 'node:fs/promises';

export const chartOf = phone => phone.find('img', /^Win rate chart/);

/** The centre of each dot on the chart, as `{x, y}` within it. */
export const dotsOf = async phone => {
  const path = await chartOf(phone).getByTestId('trend-points').getAttribute('d');
  return [...path.matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
};

const showHistory = async (phone, view) => {
  await phone.tab('History');
  await phone.tab(view);
};

export const pastSessions = async phone => {
  await showHistory(phone, 'Sessions');
  return phone.rows(/\d (players|pairs) · /);
};

export const seasonRows = async phone => {
  await showHistory(phone, 'Season table');
  return phone.rows(/^(Rank \d+|Unranked),/);
};

export const openPastSession = async (phone, name) => {
  await showHistory(phone, 'Sessions');
  await phone.tap(new RegExp(`^${name},`));
};

export const openTrend = async (phone, name) => {
  await phone.tab('Players');
  await phone.tap(new RegExp(`^${name},`));
};

export const deletePlayer = async (phone, name) => {
  await phone.tab('Players');
  for (const button of [`Edit ${name}`, 'Delete player', 'Delete']) await phone.tap(button);
};

/** Taps a button that shares a file, and gives its `{name, bytes}`. */
export const sharedFile = async (phone, button) => {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

export const sharedText = async (phone, button) => {
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.tap(button);
  await phone.sees('Copied');
  return phone.page.evaluate(() => navigator.clipboard.readText());
};
