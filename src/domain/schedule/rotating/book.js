// A design is the line-ups for a size, `{players, courts, split}`, when everyone stays all evening.
// In a split, even players are backs and odd ones fronts, and the last of an odd total plays both.
import range from 'lodash/range.js';
import { createRandom } from '../random.js';
import { DESIGNS } from './designs.js';
import { ANY } from './roles.js';
import { searchLineUps } from './search.js';

// A size's entry is words. The first has a letter for each number of rounds, naming the design that
// serves it. Each further word is a design: its line-ups end to end, one letter a player.
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuv';
const NO_DESIGN = '-';

export const sizeKey = ({ players, courts, split }) => `${players}/${courts}${split ? 's' : ''}`;

/** `choices[rounds - 1]` is the design whose first rounds serve that many, or null. */
export function writeEntry(choices) {
  const designs = [...new Set(choices.filter(Boolean))];
  const words = [choices.map(choice => designs.indexOf(choice)), ...designs.map(one => one.flat())];
  return words.map(word => word.map(number => LETTERS[number] ?? NO_DESIGN).join('')).join(' ');
}

/** The book's design for this many rounds, or null. */
export function readDesign(size, rounds) {
  const words = DESIGNS[sizeKey(size)]?.split(' ');
  if (!words || words[0][rounds - 1] === NO_DESIGN) return null;
  const design = words[1 + LETTERS.indexOf(words[0][rounds - 1])];
  const lineUps = [];
  for (let at = 0; lineUps.length < rounds;) {
    const lineUp = [];
    while (lineUp.length < 4 * size.courts) lineUp.push(LETTERS.indexOf(design[at++]));
    lineUps.push(lineUp);
  }
  return lineUps;
}

/**
 * Searches for a design. The session's seed plays no part, as it only casts the players. So the
 * book's build can try every search that a device will make, and store a design where one falls short.
 */
export function searchDesign({ players, courts, split }, rounds, options) {
  const everyone = range(players);
  const hasRole = player => split && player < players - (players % 2);
  return searchLineUps({
    positions: everyone.map(player => (hasRole(player) ? player % 2 : ANY)),
    split,
    attendance: Array(rounds).fill(everyone),
    history: [],
    draft: [],
    courts,
    random: createRandom(rounds),
    ...options,
  });
}
