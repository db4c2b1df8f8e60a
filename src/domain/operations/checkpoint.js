import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';

/** Those of `matches` that were written after the checkpoint that `session` rests on. */
export const writtenSince = (session, matches = session.matches) =>
  matches.filter(match => match.updatedAt > session.asOf);

const withoutFiling = match => omit(match, ['format', 'memberUids', 'sessionId']);

const reusing = (old, value) => (isEqual(old, value) ? old : value);

/**
 * Adds what the server sent to what is `known` of a session (or null). A `session` is a checkpoint,
 * whole as of its `asOf`; `matches` are match documents. They may come in any order and more than
 * once. Whatever did not change stays the same object, so that screens redraw only the rest.
 */
export const catchUp = (known, { session, matches = [] }) => {
  const base = !known || session?.asOf >= known.asOf ? session : known;
  const held = known?.matches ?? [];
  const writes = writtenSince(base, [...base.matches, ...matches.map(withoutFiling), ...held]);
  const newest = keyBy(sortBy(writes, 'updatedAt'), 'id');
  const heldById = keyBy(held, 'id');
  const next = {
    ...base,
    matches: base.matches.map(match => reusing(heldById[match.id], newest[match.id] ?? match)),
  };
  return reusing(
    known,
    mapValues(next, (value, key) => reusing(known?.[key], value)),
  );
};
