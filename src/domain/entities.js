import keyBy from 'lodash/keyBy.js';

/** What a session ranks: its pairs when they are fixed, otherwise its players. */
export const entitiesOf = ({ pairing, entrants, pairs }) => {
  if (pairing !== 'fixed') {
    return entrants.map(({ id, label }) => ({ id, label, entrantIds: [id] }));
  }
  const byId = keyBy(entrants, 'id');
  return pairs.map(({ id, label, entrantIds }) => ({
    id,
    label: label ?? entrantIds.map(entrantId => byId[entrantId]?.label).join(' & '),
    entrantIds,
  }));
};

/**
 * Makes a function from entrant ids to the names shown for them. The two members of a pair with
 * a label of its own ("Pair 3") give that label once.
 */
export const namerOf = ({ entrants, pairs }) => {
  const labels = new Map(entrants.map(({ id, label }) => [id, label]));
  for (const { label, entrantIds } of pairs) {
    if (label) entrantIds.forEach(id => labels.set(id, label));
  }
  return entrantIds => [...new Set(entrantIds.map(id => labels.get(id)))];
};
