// Annealing stalls when nearly everyone plays every round. There, a well-chosen round or two give
// all the others: seat the players on a ring and turn it. Couples that turn into each other form an
// orbit, and the design is even if its base rounds use every orbit evenly.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { shuffled } from '../../src/domain/schedule/index.js';

/**
 * The ring turns by `step` places, which is 2 if roles must be kept or its length would be even.
 * When nobody rests, one player of each role stands at the hub and does not turn.
 */
function describeRing({ players, courts, split }) {
  const resting = players - 4 * courts;
  const step = split || (resting > 0 && players % 2 === 0) ? 2 : 1;
  const length = resting === 0 ? players - step : players;
  const turn = (player, places) => (player < length ? (player + places) % length : player);
  return { resting, step, length, turn, baseCount: split ? 1 : step };
}

/** Returns a function that adds or removes a base meeting, and says if all can still be even. */
function createOrbits(players, { step, length, turn }, baseMeetings, mayMeet) {
  const orbitOf = times(players, () => []);
  let couples = 0;
  for (const one of range(players)) {
    for (const other of range(one).filter(lower => mayMeet(one, lower))) {
      const orbit = orbitOf[one][other] ?? { size: 0, met: 0 };
      orbit.size++;
      couples++;
      for (const places of range(0, length, step)) {
        const [a, b] = [turn(one, places), turn(other, places)];
        orbitOf[a][b] = orbitOf[b][a] = orbit;
      }
    }
  }
  const turns = length / step;
  const each = Math.floor((baseMeetings * turns) / couples);
  let spare = (baseMeetings * turns) % couples;
  return (one, other, sign) => {
    const orbit = orbitOf[one][other];
    if (!orbit) return false;
    spare += orbit.size * Math.max(0, orbit.met - each);
    orbit.met += (sign * turns) / orbit.size;
    spare -= orbit.size * Math.max(0, orbit.met - each);
    return orbit.met <= each + 1 && spare >= 0;
  };
}

/** Backtracks to join groups of the same base round in twos: players to sides, sides to matches. */
function pairUp([first, ...rest], record, tries) {
  if (!first) return [];
  const recordAll = (group, sign) => {
    let isEven = true;
    for (const one of first.players) {
      for (const other of group.players) isEven = record(one, other, sign) && isEven;
    }
    return isEven;
  };
  for (const group of rest) {
    if (group.base !== first.base || tries.left-- <= 0) break;
    const others = () => rest.filter(one => one !== group);
    const joined = recordAll(group, 1) && pairUp(others(), record, tries);
    recordAll(group, -1);
    if (joined) return [{ ...first, players: [...first.players, ...group.players] }, ...joined];
  }
  return null;
}

function turnFully(matches, { resting, step, length, turn, baseCount }) {
  // Those resting are neighbours, so turning by their number passes the rests around in order.
  const stride = step / baseCount;
  const offsets = new Set();
  for (let at = 0; offsets.size < length / stride; at = (at + resting) % length) {
    if (offsets.has(at)) at += stride;
    offsets.add(at);
  }
  return [...offsets].map(offset =>
    matches
      .filter(({ base }) => base === offset % step)
      .flatMap(({ base, players }) => players.map(player => turn(player, offset - base))),
  );
}

/** Up to `count` designs, each one full turn of the ring, found within `patience` pairings. */
export function ringDesigns(size, random, { count, patience }) {
  const { players, courts, split } = size;
  const ring = describeRing(size);
  const { resting, baseCount } = ring;
  const mayPartner = (one, other) => !split || one % 2 !== other % 2;
  const partners = createOrbits(players, ring, 2 * courts * baseCount, mayPartner);
  const opponents = createOrbits(players, ring, 4 * courts * baseCount, () => true);
  const singles = base =>
    range(resting, players).map(place => ({ base, players: [(place + base) % players] }));
  const backFirst = side => ({ ...side, players: sortBy(side.players, player => player % 2) });
  const tries = { left: patience };
  const designs = [];
  while (tries.left > 0 && designs.length < count) {
    const everyone = range(baseCount).flatMap(base => shuffled(singles(base), random));
    const sides = pairUp(everyone, partners, tries);
    const matches = sides && pairUp(sides.map(backFirst), opponents, tries);
    if (matches) designs.push(turnFully(matches, ring));
  }
  return designs;
}
