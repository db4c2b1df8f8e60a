import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import sumBy from 'lodash/sumBy';
import { rankedRowsOf } from '../../domain';
import { counted, countedMatches, formatDiff, formatRate, formatRecord } from '../../utils/format';

const PERIOD_FORMATS = { month: 'MMMM yyyy', year: 'yyyy', all: "'All time'" };

export const formatPeriod = (start, span) => format(start, PERIOD_FORMATS[span]);

export const formatOrdinal = rank => enUS.localize.ordinalNumber(rank);

export const formatPlacing = ({ rank, outOf, joint }) =>
  `${joint ? 'Joint ' : ''}${formatOrdinal(rank)} of ${outOf}`;

/** A row's three figures, under the names of the fields that they can be ordered by. */
export const figuresOf = row => ({
  wins: formatRecord(row),
  winRate: formatRate(row.winRate),
  pointDiff: formatDiff(row.pointDiff),
});

/** "14 players · 24 of 39 matches" */
export const formatTurnout = summary => {
  const { pairing, matches, totalMatches } = summary;
  const entries = counted(rankedRowsOf(summary).length, pairing === 'fixed' ? 'pair' : 'player');
  const part = matches.length < totalMatches ? `${matches.length} of ` : '';
  return `${entries} · ${part}${countedMatches(totalMatches)}`;
};

/** "40 sessions · 960 matches" */
export const formatVolume = summaries => {
  const matches = sumBy(summaries, summary => summary.matches.length);
  return `${counted(summaries.length, 'session')} · ${countedMatches(matches)}`;
};

export const formatShortOf = minimum => `Fewer than ${countedMatches(minimum)}`;

/** A ranking for a chat. Ranks are ordinals, since chats renumber lines that begin "1.". */
export const rankingText = ({ title, subtitle, rows }) => {
  const lineOf = row =>
    `${formatOrdinal(row.rank)} ${row.label}: ${Object.values(figuresOf(row)).join(', ')}`;
  return [title, subtitle, '', ...rows.map(lineOf)].join('\n');
};
