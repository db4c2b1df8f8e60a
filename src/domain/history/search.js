import sortBy from 'lodash/sortBy.js';
import { searchKey } from '../names.js';

const keys = new WeakMap();

const keyOf = named => {
  if (!keys.has(named)) keys.set(named, searchKey(named.name));
  return keys.get(named);
};

/**
 * What `query` finds: the `players` it names, closest first, and the `summaries` that it names or
 * that they were in. `people` is from `peopleOf`.
 */
export const searchHistory = (summaries, people, query) => {
  const wanted = searchKey(query);
  if (!wanted) return { players: [], summaries };
  const isNamed = named => keyOf(named).includes(wanted);
  const players = sortBy([...people.values()].filter(isNamed), [
    player => !keyOf(player).startsWith(wanted),
    keyOf,
  ]);
  const ids = new Set(players.map(player => player.id));
  const isFound = summary => isNamed(summary) || summary.rows.some(row => ids.has(row.playerId));
  return { players, summaries: summaries.filter(isFound) };
};
