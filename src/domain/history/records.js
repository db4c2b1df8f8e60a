import partition from 'lodash/partition.js';
import { rankRows, winRateOf } from '../ranking.js';

const RATE_ORDER = ['winRate', 'wins', 'pointDiff'];

export const matchCountOf = ({ wins, losses }) => wins + losses;

export const blankRecord = () => ({ wins: 0, losses: 0, pointDiff: 0 });

export const addRecord = (total, { wins, losses, pointDiff = 0 }) => {
  total.wins += wins;
  total.losses += losses;
  total.pointDiff += pointDiff;
  return total;
};

export const withWinRate = record => ({ ...record, winRate: winRateOf(record) });

/** The win rate is all wins over all matches, not the mean of the records' rates. */
export const totalOf = records => withWinRate(records.reduce(addRecord, blankRecord()));

/** Sessions that finished together go by id, so that every device lists them alike. */
export const oldestFirst = summaries =>
  [...summaries].sort(
    (a, b) => a.finishedAt - b.finishedAt || (a.sessionId < b.sessionId ? -1 : 1),
  );

/** Ranks by win rate. Those with fewer than `minimum` matches follow, with a `rank` of null. */
export const rankByRate = (rows, minimum) => {
  const [qualified, others] = partition(rows, row => matchCountOf(row) >= minimum);
  return [
    ...rankRows(qualified, RATE_ORDER),
    ...rankRows(others, RATE_ORDER).map(row => ({ ...row, rank: null, tieBreak: null })),
  ];
};
