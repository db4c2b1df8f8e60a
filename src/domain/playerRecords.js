import { isDone, nextRound, playersOf, viewFrom } from './matches.js';
import { isAway } from './schedule/index.js';

/** "here", "resting" or "left", as of the next round to start. */
const presenceIn = (entrant, round) => {
  if (entrant.away?.some(span => span.to === null)) return 'left';
  return isAway(entrant, round) ? 'resting' : 'here';
};

const recordOf = (entrant, matches, upcoming) => {
  const record = { wins: 0, losses: 0, scored: 0, conceded: 0, rests: 0 };
  for (const match of matches.filter(isDone)) {
    const { scored, conceded } = viewFrom(match, entrant.id);
    record[scored > conceded ? 'wins' : 'losses'] += 1;
    record.scored += scored;
    record.conceded += conceded;
  }
  const playing = new Set(matches.map(match => match.round));
  for (let round = 1; round < upcoming; round++) {
    if (!playing.has(round) && !isAway(entrant, round)) record.rests += 1;
  }
  return { ...record, presence: presenceIn(entrant, upcoming) };
};

/**
 * Each player's session so far. `entrantIds` are those who come and go with them: both members
 * of a fixed pair. A pair with a label of its own ("Pair 3") is one record.
 */
export const playerRecords = ({ entrants, pairs, matches }) => {
  const upcoming = nextRound(matches);
  const matchesOf = new Map(entrants.map(entrant => [entrant.id, []]));
  for (const match of matches) playersOf(match).forEach(id => matchesOf.get(id).push(match));
  return entrants.flatMap(entrant => {
    const { id, label, playerId, position } = entrant;
    const pair = pairs.find(({ entrantIds }) => entrantIds.includes(id));
    if (pair?.label && pair.entrantIds[0] !== id) return [];
    return {
      id,
      label: pair?.label ?? label,
      playerId,
      position: pair?.label ? null : position,
      entrantIds: pair?.entrantIds ?? [id],
      ...recordOf(entrant, matchesOf.get(id), upcoming),
    };
  });
};
