import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { rankRows } from '../ranking.js';
import { addRecord, blankRecord, matchCountOf, oldestFirst, withWinRate } from './records.js';

const WINS_ORDER = ['wins', 'winRate', 'pointDiff'];
const PERIOD_STARTS = { month: startOfMonth, year: startOfYear, all: () => 0 };

/**
 * The periods in which sessions finished, as `{start, summaries}`, both newest first. `span` is
 * "month", "year" or "all", by the device's calendar.
 */
export const periodsOf = (summaries, span) => {
  const periods = [];
  let period;
  for (const summary of oldestFirst(summaries).reverse()) {
    if (!period || summary.finishedAt < period.start) {
      period = { start: Number(PERIOD_STARTS[span](summary.finishedAt)), summaries: [] };
      periods.push(period);
    }
    period.summaries.push(summary);
  }
  return periods;
};

const seasonRecords = summaries => {
  const records = new Map();
  for (const { rows } of summaries) {
    for (const row of rows) {
      const id = row.playerId;
      if (!id || !matchCountOf(row)) continue;
      if (!records.has(id)) records.set(id, { id, sessions: 0, ...blankRecord() });
      addRecord(records.get(id), row).sessions += 1;
    }
  }
  return [...records.values()].map(withWinRate);
};

/** For each of the `tied` rows, by id: wins minus losses against those who share its rank. */
const leadsAmong = (tied, summaries) => {
  const ranks = new Map(tied.map(row => [row.id, row.rank]));
  const leads = new Map(tied.map(row => [row.id, 0]));
  for (const { rows, matches } of summaries) {
    const present = rows.filter(row => ranks.has(row.playerId));
    if (present.length < 2) continue;
    const tiedIn = side =>
      present.filter(row => side.includes(row.entrantId)).map(row => row.playerId);
    for (const { sideA, sideB, scoreA, scoreB } of matches) {
      for (const a of tiedIn(sideA)) {
        for (const b of tiedIn(sideB).filter(id => ranks.get(id) === ranks.get(a))) {
          leads.set(a, leads.get(a) + Math.sign(scoreA - scoreB));
          leads.set(b, leads.get(b) + Math.sign(scoreB - scoreA));
        }
      }
    }
  }
  return leads;
};

/** The named players who finished a match in `summaries`, ranked as one long session would be. */
export const seasonTable = summaries => {
  const rows = rankRows(seasonRecords(summaries), WINS_ORDER);
  const tied = rows.filter(row => rows[row.rank]?.rank === row.rank);
  if (!tied.length) return rows;
  const leads = leadsAmong(tied, summaries);
  return rankRows(
    rows.map(row => ({ ...row, headToHead: leads.get(row.id) })),
    [...WINS_ORDER, 'headToHead'],
  );
};

/** The most matches that anyone in a season table has played. */
export const mostMatchesIn = rows => Math.max(1, ...rows.map(matchCountOf));

/** How many matches a season's win rate needs unless the user says: half of the most. */
export const usualMinimum = rows => Math.ceil(mostMatchesIn(rows) / 2);
