import { cleanName, nameKey, namesByKey, rosterNameProblem } from './names.js';

// What lies between separators. A spreadsheet's quoted cell may hold some.
const ITEM = / *"[^"]*"(?= *(?:[\r\n\t,;]|$))|[^\r\n\u2028\u2029\t,，;；、､]+/g;
const BULLET = /^(?:[-*+>•‣◦·・･●○■□▪◆◇‐–—−－＊✓✔✅☑☐]\ufe0f?\s*)+/;
const NUMBERING =
  /^(?:[(（[]?[\d０-９]{1,4}\s*[.．)）\]:：]|[\d０-９]{1,4}\s*[-–—]\s|[#＃][\d０-９]{1,4}[.:]?|[①-⑳㉑-㉟]|(?:\d\ufe0f?\u20e3)+|🔟|[\d０-９]{1,4}$)\s*/;
const BARE_NUMBER = /^[\d０-９]{1,4} /;
const QUOTED = /^["“](.*)["”]$/;
const CHAT_MARKUP = /^```.*|(\*{1,2})([^*\s][^*]*)\1/g;
const HEADING = /[:：]$|^(?:names?|players?|no\.|#|名前|氏名|参加者)$/i;

const listedNames = text => {
  const items = (text.match(ITEM) ?? []).map(item =>
    cleanName(item).replace(CHAT_MARKUP, '$2').replace(BULLET, '').replace(NUMBERING, ''),
  );
  // "1 Aoi" is numbering in a list numbered that way; a lone "50 Cent" is a name.
  const numbered = items.filter(item => BARE_NUMBER.test(item)).length > 1;
  return items
    .map(item => (numbered ? item.replace(BARE_NUMBER, '') : item).replace(QUOTED, '$1').trim())
    .filter(Boolean);
};

/** Reads a list pasted from a chat or spreadsheet: names to add, and a reason for each left out. */
export const parseNames = (text, existingNames = []) => {
  const taken = namesByKey(existingNames);
  const added = new Map();
  const problems = [];
  for (const name of listedNames(text)) {
    const key = nameKey(name);
    const reason =
      (HEADING.test(name) && 'Looks like a heading') ||
      (added.has(key) && 'Listed twice') ||
      rosterNameProblem(name, taken);
    if (reason) {
      problems.push({ name, reason });
    } else {
      added.set(key, name);
      taken.set(key, name);
    }
  }
  return { names: [...added.values()], problems };
};
