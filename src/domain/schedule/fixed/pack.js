import chunk from 'lodash/chunk.js';
import maxBy from 'lodash/maxBy.js';
import { squeeze } from './squeeze.js';

/** Outweighs any wait, so that a pair who joins or returns plays at once. */
const ARRIVAL_CLAIM = 1e6;

/** Cuts the meetings into full rounds as they stand, which cannot be bettered, if that is playable. */
function cutInOrder(meetings, { courts, isPresent, arrives }) {
  const pairs = [...new Set(meetings.flat())];
  const rounds = chunk(meetings, Math.min(courts, Math.floor(pairs.length / 2)));
  const playable = rounds.every((list, round) => {
    const playing = list.flat();
    return (
      playing.every((pair, index) => isPresent(pair, round) && playing.indexOf(pair) === index) &&
      pairs.every(pair => playing.includes(pair) || !arrives(pair, round))
    );
  });
  return playable ? rounds : null;
}

/** Fills each round with the pairs that have waited longest and have the most left to play. */
function* fillByClaim(meetings, { pairCount, courts, isPresent, arrives, hasLeft }) {
  const waits = Array(pairCount).fill(0);
  const rounds = [];
  let left = meetings;
  for (let round = 0; left.length > 0; round++) {
    const claims = waits.map((_, pair) => (arrives(pair, round) ? ARRIVAL_CLAIM : 0));
    for (const meeting of left) {
      claims[meeting[0]] += waits[meeting[0]] + 1;
      claims[meeting[1]] += waits[meeting[1]] + 1;
    }
    const free = waits.map((_, pair) => isPresent(pair, round));
    const claimOf = meeting =>
      free[meeting[0]] && free[meeting[1]] ? claims[meeting[0]] * claims[meeting[1]] : 0;
    const list = [];
    while (list.length < courts) {
      const next = maxBy(left, claimOf);
      if (claimOf(next) === 0) break;
      list.push(next);
      free[next[0]] = free[next[1]] = false;
    }
    free.forEach((rests, pair) => {
      waits[pair] = rests ? waits[pair] + 1 : 0;
    });
    rounds.push(list);
    const gone = waits.map((_, pair) => hasLeft(pair, round + 1));
    left = left.filter(
      meeting => !gone[meeting[0]] && !gone[meeting[1]] && !list.includes(meeting),
    );
    yield;
  }
  return rounds;
}

/**
 * Packs meetings, each two pair numbers, into the fewest rounds. The `field` has `pairCount`,
 * `courts`, `random`, and `isPresent`, `arrives` and `hasLeft`, which take a pair and a round from 0.
 */
export function* packMeetings(meetings, field) {
  return (
    cutInOrder(meetings, field) ?? (yield* squeeze(yield* fillByClaim(meetings, field), field))
  );
}
