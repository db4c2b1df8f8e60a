import sumBy from 'lodash/sumBy.js';
import { ANY } from './roles.js';

/** The repeats added by `meetings` more, if each is with whoever has been met least. */
function fewestRepeats(timesMet, meetings) {
  let repeats = 0;
  for (let level = 0, left = meetings; left > 0; level++) {
    const taken = Math.min(left, timesMet.filter(times => times <= level).length);
    repeats += taken * level;
    left -= taken;
  }
  return repeats;
}

/** What the scopes would cost if everyone met the others evenly from now on. The search stops there. */
export function findFloor({ history, positions, split }, rota, scopes) {
  const played = history.flat();
  const seats = played.concat(...rota.map(round => round.lineUp));
  const present = [...new Set(rota.flatMap(round => round.present))];
  const roles = [...rota[0].roles];
  for (let seat = played.length; seat < seats.length; seat++) {
    if (roles[seats[seat]] !== seat % 2) roles[seats[seat]] = ANY;
  }
  const mayMeet = (one, other, offset) =>
    one !== other &&
    (roles[one] === ANY || roles[other] === ANY || (roles[one] ^ roles[other]) === offset % 2);

  /** For the meetings of each seat with those at `seat ^ offset`. */
  function floorOf({ from, to, weight }, offsets) {
    const timesMet = positions.map(() => Array(positions.length).fill(0));
    const toCome = positions.map(() => 0);
    let repeats = 0;
    for (const offset of offsets) {
      for (let seat = from; seat < to; seat++) {
        if (seat < played.length) repeats += timesMet[seats[seat]][seats[seat ^ offset]]++;
        else toCome[seats[seat]]++;
      }
    }
    for (const one of present) {
      const others = present.filter(other => mayMeet(one, other, offsets[0]));
      const counts = others.map(other => timesMet[one][other]);
      repeats += fewestRepeats(counts, toCome[one]);
    }
    // Every repeat was counted for both of its players.
    return weight * Math.ceil(repeats / 2);
  }

  // In a split, everyone faces one back and one front, so the two kinds fill up separately.
  const facing = split ? [[2], [3]] : [[2, 3]];
  return {
    partners: sumBy(scopes.partners, scope => floorOf(scope, [1])),
    opponents: sumBy(scopes.opponents, scope => sumBy(facing, offsets => floorOf(scope, offsets))),
  };
}
