import { entitiesOf } from '../entities.js';

/** What a finished session ranked: its pairs when they were fixed, otherwise its players. */
export const rankedRowsOf = ({ rows, pairRows }) => (pairRows?.length ? pairRows : rows);

/** A finished session's `{pairing, entrants, pairs}`, under the names that `people` now have. */
export const lineupOf = ({ mode, pairing, rows, pairRows }, people = new Map()) => ({
  pairing,
  entrants: rows.map(({ entrantId, playerId, label }) => ({
    id: entrantId,
    playerId,
    label: people.get(playerId)?.label ?? label,
  })),
  pairs: pairRows.map(({ pairId, label, entrantIds }) => ({
    id: pairId,
    label: mode === 'simple' ? label : null,
    entrantIds,
  })),
});

/** The final ranking as it is shown: each row has its `id`, today's `label` and its `playerIds`. */
export const finalStandings = (summary, people) => {
  const playerIdOf = new Map(summary.rows.map(row => [row.entrantId, row.playerId]));
  const rows = rankedRowsOf(summary);
  return entitiesOf(lineupOf(summary, people)).map((entity, index) => ({
    ...rows[index],
    ...entity,
    playerIds: entity.entrantIds.map(id => playerIdOf.get(id)).filter(Boolean),
  }));
};
