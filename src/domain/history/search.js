import sortBy from 'lodash/sortBy.js';
import { searchKey, searchKeyOf } from '../names.js';

/**
 * What `query` finds: the `players` it names, closest first, and the `summaries` that it names or
 * that they were in. `people` is from `peopleOf`.
 */
export const searchHistory = (summaries, people, query) => {
  const wanted = searchKey(query);
  if (!wanted) return { players: [], summaries };
  const isNamed = named => searchKeyOf(named).includes(wanted);
  const players = sortBy([...people.values()].filter(isNamed), [
    player => !searchKeyOf(player).startsWith(wanted),
    searchKeyOf,
  ]);
  const ids = new Set(players.map(player => player.id));
  const isFound = summary => isNamed(summary) || summary.rows.some(row => ids.has(row.playerId));
  return { players, summaries: summaries.filter(isFound) };
};
