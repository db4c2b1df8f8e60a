import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';

/**
 * Prices one kind of meeting: as partners, or as opponents. Any two meetings of the same couple
 * cost the weights of all the scopes that hold both.
 *
 * The scopes' ends cut the seats into stretches. Each stretch has a table of what one more meeting
 * there would cost, so pricing a move takes one look-up a couple however many scopes there are.
 */
export function createLedger(playerCount, scopes, { meetingsPerMatch }) {
  const cuts = sortBy([...new Set([0, ...scopes.flatMap(({ from, to }) => [from, to])])]);
  const starts = cuts.slice(0, -1);
  const holds = (scope, seat) => scope.from <= seat && seat < scope.to;
  const weights = starts.map(one =>
    starts.map(other => sumBy(scopes, s => (holds(s, one) && holds(s, other) ? s.weight : 0))),
  );
  const tables = starts.map(() => times(playerCount, () => Array(playerCount).fill(0)));
  const affected = weights.map(shared =>
    tables.map((table, at) => ({ table, weight: shared[at] })).filter(({ weight }) => weight > 0),
  );
  const fairTimes = ({ from, to, couples }) =>
    Math.ceil(((to - from) * meetingsPerMatch) / (4 * couples));
  const fair = starts.map(seat =>
    sumBy(scopes, s => (holds(s, seat) ? s.weight * fairTimes(s) : 0)),
  );
  const stretchOf = starts.flatMap((from, stretch) =>
    Array(cuts[stretch + 1] - from).fill(stretch),
  );

  return {
    /** `prices[seat][one][other]` is the cost of adding a meeting of the two at that seat. */
    prices: stretchOf.map(stretch => tables[stretch]),
    /** The part of that price which comes from a meeting already at the seat. */
    ownWeights: stretchOf.map(stretch => weights[stretch][stretch]),
    /** The highest price that a couple at the seat has when all couples meet evenly. */
    fairPrices: stretchOf.map(stretch => fair[stretch]),
    /** The most tables that one change writes to. */
    upkeep: Math.max(...affected.map(list => list.length)),
    sharedWeight: (seat, otherSeat) => weights[stretchOf[seat]][stretchOf[otherSeat]],

    /** Records a meeting, and returns what it cost. */
    add(seat, one, other) {
      const price = tables[stretchOf[seat]][one][other];
      for (const { table, weight } of affected[stretchOf[seat]]) {
        table[other][one] = table[one][other] += weight;
      }
      return price;
    },

    /** Records that `player` now meets `gained` instead of `lost`. */
    replace(seat, player, lost, gained) {
      const list = affected[stretchOf[seat]];
      for (let index = 0; index < list.length; index++) {
        const { table, weight } = list[index];
        const row = table[player];
        table[lost][player] = row[lost] -= weight;
        table[gained][player] = row[gained] += weight;
      }
    },
  };
}
