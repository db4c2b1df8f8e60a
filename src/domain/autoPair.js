import sortBy from 'lodash/sortBy.js';
import { createRandom, shuffled } from './schedule/index.js';

const DEPTH = { back: 0, either: 1, front: 2 };

export const canPartner = (a, b, positionSplit) =>
  !positionSplit || a.position !== b.position || a.position === 'either';

/**
 * Pairs up as many `players` as their positions allow, as lists of two ids. None of the couples
 * in `avoid` recurs, unless it is the only one left to form.
 */
export const autoPair = ({ players, positionSplit, avoid, seed }) => {
  const mixed = shuffled(players, createRandom(seed));
  const line = positionSplit ? sortBy(mixed, player => DEPTH[player.position]) : mixed;
  const couples = line
    .slice(0, Math.floor(line.length / 2))
    .map((player, index) => [player, line[line.length - 1 - index]])
    .filter(([a, b]) => canPartner(a, b, positionSplit))
    .map(([a, b]) => [a.id, b.id]);
  // Each player had one partner last time, so trading fronts cannot re-form an old couple.
  couples.forEach((couple, index) => {
    const other = couples[(index + 1) % couples.length];
    if (avoid.some(old => couple.every(id => old.includes(id)))) {
      [couple[1], other[1]] = [other[1], couple[1]];
    }
  });
  return couples;
};
