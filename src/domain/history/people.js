import { oldestFirst } from './records.js';

export const DELETED_MARK = '(deleted) ';

/**
 * Everyone whom the history or the roster knows, by player id, as `{id, name, label, guest}`.
 * `label` is what is shown. A guest is on another organizer's roster, and goes by the name in
 * their latest session.
 */
export const peopleOf = (summaries, players) => {
  const people = new Map(
    players.map(({ id, name, deleted }) => [
      id,
      { id, name, label: deleted ? DELETED_MARK + name : name, guest: false },
    ]),
  );
  for (const { rows } of oldestFirst(summaries).reverse()) {
    for (const { playerId: id, label } of rows) {
      if (id && !people.has(id)) people.set(id, { id, name: label, label, guest: true });
    }
  }
  return people;
};
