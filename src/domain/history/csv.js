import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { namerOf } from '../entities.js';
import { oldestFirst } from './records.js';
import { finalStandings, lineupOf } from './standings.js';

// What a spreadsheet would run as a formula, or turn into a number or a date ("007", "3-1"), but
// for our own date and time.
const NOT_READ_AS_TEXT =
  /^[=+\-@＝＋－＠]|^(?!\d{4}-\d\d-\d\d \d\d:\d\d$)[\d０-９][\d０-９ .,:/%eE+-]*$/;

const RANKING_COLUMNS = [
  ...['Rank', 'Player', 'Fixed partner'],
  ...['Wins', 'Losses', 'Win rate (%)', 'Point difference'],
];
const MATCH_COLUMNS = [
  ...['Round', 'Court'],
  ...['Side A player 1', 'Side A player 2', 'Side B player 1', 'Side B player 2'],
  ...['Score A', 'Score B'],
];

/** Makes an exporter. Its file begins with a byte order mark, without which Excel garbles UTF-8. */
const csvOf = (columns, linesOf) => (summaries, people) => {
  const data = oldestFirst(summaries).flatMap(summary => {
    const session = [lightFormat(summary.finishedAt, 'yyyy-MM-dd HH:mm'), summary.name];
    const namesOf = namerOf(lineupOf(summary, people));
    return linesOf(summary, namesOf).map(line => [...session, ...line]);
  });
  const table = [['Finished', 'Session', ...columns], ...data];
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: NOT_READ_AS_TEXT });
};

/** A line for each player of each session. A numbered pair ("Pair 3") is one line. */
export const rankingsCsv = csvOf(RANKING_COLUMNS, (summary, namesOf) =>
  finalStandings(summary).flatMap(({ entrantIds, rank, wins, losses, winRate, pointDiff }) => {
    const percent = winRate === null ? null : Math.round(winRate * 100);
    const record = [wins, losses, percent, pointDiff];
    return namesOf(entrantIds).map((name, at, names) => [rank, name, names[1 - at], ...record]);
  }),
);

export const matchesCsv = csvOf(MATCH_COLUMNS, (summary, namesOf) =>
  summary.matches.map(({ round, court, sideA, sideB, scoreA, scoreB }) => {
    const [[a1, a2], [b1, b2]] = [namesOf(sideA), namesOf(sideB)];
    return [round, court, a1, a2, b1, b2, scoreA, scoreB];
  }),
);
