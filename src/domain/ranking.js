import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { entitiesOf } from './entities.js';
import { isDone } from './matches.js';

const KEYS = ['wins', 'winRate', 'pointDiff', 'headToHead'];

export const winRateOf = ({ wins, losses }) => (wins + losses ? wins / (wins + losses) : null);

/**
 * Orders rows by `keys`, highest first, and adds `rank` (1, 1, 1, 4) and `tieBreak`: the later key
 * that put a row's rank ahead of the next when the first key did not.
 */
export const rankRows = (rows, keys) => {
  const readers = keys.map(key => row => row[key] ?? 0);
  const sorted = orderBy(rows, readers, Array(keys.length).fill('desc'));
  const ranked = [];
  sorted.forEach((row, index) => {
    const next = sorted[index + 1];
    const parting = next ? readers.findIndex(read => read(row) !== read(next)) : 0;
    if (parting < 0) return;
    const place = { rank: ranked.length + 1, tieBreak: parting > 0 ? keys[parting] : null };
    ranked.push(...sorted.slice(ranked.length, index + 1).map(level => ({ ...level, ...place })));
  });
  return ranked;
};

const tallyResults = session => {
  const byEntrant = new Map();
  const tallies = entitiesOf(session).map(({ id, entrantIds }) => {
    const tally = { entityId: id, wins: 0, losses: 0, pointDiff: 0, lead: new Map() };
    entrantIds.forEach(entrantId => byEntrant.set(entrantId, tally));
    return tally;
  });
  const talliesOf = side => new Set(side.map(id => byEntrant.get(id)));
  const credit = (own, rivals, margin) => {
    for (const tally of own) {
      tally[margin > 0 ? 'wins' : 'losses'] += 1;
      tally.pointDiff += margin;
      for (const rival of rivals) {
        tally.lead.set(rival, (tally.lead.get(rival) ?? 0) + Math.sign(margin));
      }
    }
  };
  for (const { sideA, sideB, scoreA, scoreB } of session.matches.filter(isDone)) {
    const [a, b] = [talliesOf(sideA), talliesOf(sideB)];
    credit(a, b, scoreA - scoreB);
    credit(b, a, scoreB - scoreA);
  }
  return tallies;
};

export const computeRanking = session => {
  const tallies = tallyResults(session);
  const levelOf = tally => `${tally.wins} ${winRateOf(tally) ?? 0} ${tally.pointDiff}`;
  const level = groupBy(tallies, levelOf);
  const rows = tallies.map(({ lead, ...record }) => ({
    ...record,
    winRate: winRateOf(record),
    headToHead: sumBy(level[levelOf(record)], rival => lead.get(rival) ?? 0),
  }));
  return rankRows(rows, KEYS);
};

/** The ranking with each row's label and members. */
export const labelledRanking = session => {
  const entities = new Map(entitiesOf(session).map(entity => [entity.id, entity]));
  return computeRanking(session).map(row => {
    const { label, entrantIds } = entities.get(row.entityId);
    return { ...row, label, entrantIds };
  });
};
