/**
 * Every meeting of `pairCount` pairs, in the order of the circle method. Pairs are numbered as they
 * first appear, so play opens with 0 against 1.
 *
 * From one turn of the circle to the next, a pair moves at most one place in the order. Any run
 * shorter than a turn is therefore free of clashes, and the list can be cut into full rounds for
 * any number of courts.
 */
export function circleOrder(pairCount) {
  const hasHub = pairCount % 2 === 0;
  const rim = hasHub ? pairCount - 1 : pairCount;
  const meetings = [];
  for (let turn = 0; turn < rim; turn++) {
    // Without a hub, the pair at `turn` has the bye.
    if (hasHub) {
      meetings.push([rim, turn]);
    }
    for (let step = 1; 2 * step < rim; step++) {
      meetings.push([(turn + step) % rim, (turn - step + rim) % rim]);
    }
  }
  const places = [...new Set(meetings.flat())];
  return meetings.map(meeting => meeting.map(place => places.indexOf(place)).sort((a, b) => a - b));
}
