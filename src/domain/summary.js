import pick from 'lodash/pick.js';
import { isDone } from './matches.js';
import { labelledRanking } from './ranking.js';

const STANDING = ['wins', 'losses', 'winRate', 'pointDiff', 'rank', 'tieBreak'];
const RESULT = ['round', 'court', 'sideA', 'sideB', 'scoreA', 'scoreB'];

/**
 * What history keeps of a finished session. `rows` has every player, best first; the members of
 * a fixed pair both carry its standing. `matches` has only those that were played.
 */
export const summarize = session => {
  const entrants = new Map(session.entrants.map(entrant => [entrant.id, entrant]));
  const ranking = labelledRanking(session);
  const playerRow = row => entrantId => ({
    entrantId,
    ...pick(entrants.get(entrantId), ['playerId', 'label']),
    ...pick(row, STANDING),
  });
  const pairRow = row => ({
    pairId: row.entityId,
    ...pick(row, ['label', 'entrantIds', ...STANDING]),
  });
  return {
    sessionId: session.id,
    ...pick(session, ['name', 'mode', 'pairing', 'createdAt', 'finishedAt']),
    totalMatches: session.matches.length,
    rows: ranking.flatMap(row => row.entrantIds.map(playerRow(row))),
    pairRows: session.pairing === 'fixed' ? ranking.map(pairRow) : [],
    matches: session.matches.filter(isDone).map(match => pick(match, RESULT)),
  };
};
