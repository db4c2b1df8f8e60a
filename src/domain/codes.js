/** A session's ID is read aloud, so it has no 0, O, 1 or I. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

export const invitationTo = ({ name, code }) => `Join “${name}” with this ID: ${code}`;

/** The ID, or its beginning, in what was typed or pasted, a whole invitation included. */
export const readCode = text =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .split(/\bID\W/)
    .pop()
    .replace(/[^A-Z\d]/g, '')
    .slice(0, CODE_LENGTH);
