import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';

/** The fewest repeats possible when `meetings` are spread over `couples`. */
export function fewestRepeats(meetings, couples) {
  const each = Math.floor(meetings / couples);
  return (couples * each * (each - 1)) / 2 + (meetings % couples) * each;
}

/**
 * Keeps the cost of one kind of meeting: as partners, or as opponents. A scope is a run of seats,
 * `{from, to, weight}`, and any two meetings of the same couple cost the weights of all the scopes
 * that hold both.
 *
 * The scopes' ends cut the seats into stretches. Each stretch has a table of what one more meeting
 * there would cost, so pricing a move takes one look-up a couple however many scopes there are.
 */
export function createLedger(playerCount, scopes) {
  const cuts = sortBy([...new Set(scopes.flatMap(({ from, to }) => [from, to]))]);
  const starts = cuts.slice(0, -1);
  const holds = (scope, seat) => scope.from <= seat && seat < scope.to;
  const weights = starts.map(one =>
    starts.map(other => sumBy(scopes, s => (holds(s, one) && holds(s, other) ? s.weight : 0))),
  );
  const tables = starts.map(() => times(playerCount, () => Array(playerCount).fill(0)));
  const stretchOf = starts.flatMap((from, stretch) =>
    Array(cuts[stretch + 1] - from).fill(stretch),
  );

  const ledger = {
    cost: 0,
    /** `prices[seat][one][other]` is the cost of adding a meeting of the two at that seat. */
    prices: stretchOf.map(stretch => tables[stretch]),
    /** The part of that price which comes from a meeting already at the seat. */
    ownWeights: stretchOf.map(stretch => weights[stretch][stretch]),
    sharedWeight: (seat, otherSeat) => weights[stretchOf[seat]][stretchOf[otherSeat]],

    /** Adds a meeting (`sign` 1) or takes one away (-1). */
    record(seat, one, other, sign) {
      const home = stretchOf[seat];
      const shared = weights[home];
      const price = tables[home][one][other];
      ledger.cost += sign > 0 ? price : shared[home] - price;
      for (let stretch = 0; stretch < shared.length; stretch++) {
        const table = tables[stretch];
        table[other][one] = table[one][other] += sign * shared[stretch];
      }
    },
  };
  return ledger;
}
