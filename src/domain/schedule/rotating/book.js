import { DESIGNS } from './designs.js';

/** A design is its line-ups end to end, one letter a player. In a split, even players are backs. */
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuv';

export const designKey = (players, courts, split) => `${players}/${courts}${split ? ' split' : ''}`;

export const encodeDesign = lineUps =>
  lineUps.flatMap(lineUp => lineUp.map(player => LETTERS[player])).join('');

/** The first `rounds` line-ups of the design for `cast`, played by them, or null if there is none. */
export function readDesign(cast, courts, split, rounds) {
  const design = DESIGNS[designKey(cast.length, courts, split)];
  if (!design) {
    return null;
  }
  const lineUps = [];
  for (let at = 0; lineUps.length < rounds;) {
    const lineUp = [];
    while (lineUp.length < 4 * courts) {
      lineUp.push(cast[LETTERS.indexOf(design[at++])]);
    }
    lineUps.push(lineUp);
  }
  return lineUps;
}
