import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from './limits.js';

// Chats wrap names in direction marks and zero-width spaces. Joiners stay: emoji need them.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const JOINERS = /\u200c|\u200d|\ufe0e|\ufe0f/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
// The longest emoji takes 15 code units; only stacked accents need more.
const UNITS_PER_CHARACTER = 16;

export const cleanName = text =>
  text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** Equal for names that differ only in case, width or Unicode form. */
export const nameKey = text =>
  cleanName(text.normalize('NFKC').replace(JOINERS, '')).toUpperCase().toLowerCase();

/** Looser than `nameKey`: a search also ignores accents and the choice of kana. */
export const searchKey = text =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(KATAKANA, kana => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

const searchKeys = new WeakMap();

/** The `searchKey` of a record's name, worked out once. */
export const searchKeyOf = named => {
  if (!searchKeys.has(named)) searchKeys.set(named, searchKey(named.name));
  return searchKeys.get(named);
};

export const initialOf = name => splitGraphemes(name).next().value?.toUpperCase() ?? '';

const fits = (text, most) =>
  text.length <= most ||
  (text.length <= most * UNITS_PER_CHARACTER && countGraphemes(text) <= most);

const lengthProblem = most => text => {
  if (!nameKey(text)) return 'Enter a name';
  return fits(cleanName(text), most) ? null : `A name can have at most ${most} characters`;
};

export const playerNameProblem = lengthProblem(LIMITS.playerName);
export const sessionNameProblem = lengthProblem(LIMITS.sessionName);

export const namesByKey = names => new Map(names.map(name => [nameKey(name), name]));

/** Why `text` cannot join a roster whose names are `taken` (from `namesByKey`), or null. */
export const rosterNameProblem = (text, taken) => {
  const holder = taken.get(nameKey(text));
  if (holder) return `“${holder}” is already on the roster`;
  if (taken.size >= LIMITS.roster) return `The roster is full: it holds ${LIMITS.roster} players`;
  return playerNameProblem(text);
};
