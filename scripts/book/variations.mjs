// Ways to get more out of a good design. A design here is what the judge returns.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import times from 'lodash/times.js';
import { LIMITS } from '../../src/domain/limits.js';
import { shuffled } from '../../src/domain/schedule/index.js';

const REORDERINGS = 300;
const RECASTINGS = 200;

/** Designs that are too short have no regret for `rounds`, and are passed over. */
export const bestFor = (designs, rounds) => minBy(designs, ({ regrets }) => regrets[rounds - 1]);

/** Swaps rounds at random, and keeps each swap that is no worse for an evening of `rounds`. */
export function reordered(lineUps, rounds, { judge, random }) {
  let best = judge(lineUps);
  for (let tries = 0; tries < REORDERINGS; tries++) {
    const order = [...best.lineUps];
    const [one, other] = times(2, () => Math.floor(random() * order.length));
    [order[one], order[other]] = [order[other], order[one]];
    best = bestFor([judge(order), best], rounds);
  }
  return best;
}

/** A lap of all partnerships again and again, each time played by the cast that follows on best. */
export function replayed(lap, { size, judge, random }) {
  const roleCount = size.split ? 2 : 1;
  const recast = () => {
    const casts = times(roleCount, role => shuffled(range(role, size.players, roleCount), random));
    const understudyOf = player => casts[player % roleCount][Math.floor(player / roleCount)];
    return lap.map(lineUp => lineUp.map(understudyOf));
  };
  let lineUps = lap;
  while (lineUps.length < LIMITS.rounds.max) {
    const options = times(RECASTINGS, () => judge([...lineUps, ...recast()]));
    ({ lineUps } = bestFor(options, options[0].regrets.length));
  }
  return judge(lineUps);
}
