import sortBy from 'lodash/sortBy.js';
import { usableCourts } from '../attendance.js';

/** BACK and FRONT are also the places within a side. */
export const BACK = 0;
export const FRONT = 1;
export const ANY = 2;

export function roleOf({ position }) {
  if (position === 'back') return BACK;
  return position === 'front' ? FRONT : ANY;
}

export const fitsSeat = (role, seat) => role === ANY || role === seat % 2;

export const withRole = (players, roles, role) => players.filter(player => roles[player] === role);

/** Every court needs two players who can play back and two who can play front. */
export function fillableCourts(present, positions, courts) {
  const without = role => present.length - withRole(present, positions, role).length;
  const scarcest = Math.min(without(BACK), without(FRONT));
  return Math.min(usableCourts(present.length, courts), Math.floor(scarcest / 2));
}

/**
 * Gives "either" players the roles that even out backs and fronts, staying close to where they
 * have played so far. With an odd total, one may be left with ANY, to change role as needed.
 */
export function assignRoles(present, positions, history) {
  const leaning = positions.map(() => 0);
  history.flat().forEach((player, seat) => {
    leaning[player] += seat % 2 === FRONT ? 1 : -1;
  });
  const eithers = sortBy(withRole(present, positions, ANY), player => leaning[player]);
  const roles = [...positions];
  for (const role of [BACK, FRONT]) {
    const gaps = Math.floor(present.length / 2) - withRole(present, positions, role).length;
    for (const player of eithers.splice(0, Math.max(0, gaps))) {
      roles[player] = role;
    }
    eithers.reverse();
  }
  return roles;
}

/**
 * Seats players back, front, back, front, moving as few as possible out of their role. Of an odd
 * number, the last can play both.
 */
export function alternateRoles(playing, positions, roles) {
  const forwardness = { [BACK]: -1, [ANY]: 0, [FRONT]: 1 };
  const line = sortBy(playing, one => forwardness[positions[one]] + forwardness[roles[one]]);
  return line.map((_, seat) => line[seat % 2 === BACK ? seat >> 1 : line.length - 1 - (seat >> 1)]);
}
