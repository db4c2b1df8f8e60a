import fc from 'fast-check';
import { nameKey, parseNames, playerNameProblem, searchKey } from '../../src/domain';
import { always } from './support/evenings';

const FAMILY = '👨‍👩‍👧‍👦';

describe('a pasted list', () => {
  test.each([
    ['lines', 'Aoi\nBen Li\n佐藤'],
    ['Windows lines with a byte-order mark', '\ufeffAoi\r\n\r\nBen Li\r\n佐藤\r\n'],
    ['commas and semicolons', ' Aoi ,Ben  Li; 佐藤,'],
    ['Japanese punctuation', 'Aoi、Ben\u3000Li，佐藤'],
    ['a spreadsheet row', 'Aoi\tBen\u00a0Li\t\t佐藤'],
    ['a spreadsheet with a number column', '1\tAoi\n2\tBen Li\n3\t佐藤'],
    ['quoted cells', '"Aoi","Ben Li","佐藤"'],
    ['numbering', '1. Aoi\n2) Ben Li\n(3) 佐藤'],
    ['bare numbering', '1 Aoi\n2 Ben Li\n3 佐藤'],
    ['numbering with places still free', '1.Aoi\n2 - Ben Li\n#3 佐藤\n4.\n5.'],
    ['Japanese numbering', '①Aoi\n２．Ben Li\n（３）佐藤'],
    ['emoji numbering', '1️⃣ Aoi\n2️⃣ Ben Li\n3️⃣ 佐藤'],
    ['a chat’s bold and code marks', '```text\n*Aoi*\n* **Ben Li**\n3. *佐藤*\n```'],
    ['bullets', '- Aoi\n• Ben Li\n・佐藤'],
    ['a chat’s invisible marks', '1.\u2060 \u2060Aoi\n2. \u202aBen Li\u202c\n\u200e3. 佐藤'],
  ])('is read from %s', (kind, text) => {
    expect(parseNames(text, [])).toEqual({ names: ['Aoi', 'Ben Li', '佐藤'], problems: [] });
  });

  test.each(['50 Cent', 'Jean-Luc', "O'Neil", 'R2', '=1+1', '<b>Bo</b>', FAMILY])(
    'keeps %s whole',
    name => {
      expect(parseNames(`Aoi\n${name}`, []).names).toEqual(['Aoi', name]);
    },
  );

  test('gives the reason for each name that it leaves out', () => {
    const long = 'x'.repeat(21);
    expect(parseNames(`aoi \nBen\nＢＥＮ\n${long}`, ['Aoi'])).toEqual({
      names: ['Ben'],
      problems: [
        { name: 'aoi', reason: '“Aoi” is already on the roster' },
        { name: 'ＢＥＮ', reason: 'Listed twice' },
        { name: long, reason: 'A name can have at most 20 characters' },
      ],
    });
  });

  test('leaves out headings, and keeps a quoted cell together', () => {
    const { names, problems } = parseNames('Tonight:\nNo.\tName\n1\t"Li, Ben"\n2\t"Ace" Aoi', []);
    expect(names).toEqual(['Li, Ben', '"Ace" Aoi']);
    expect(problems).toEqual(
      ['Tonight:', 'No.', 'Name'].map(name => ({ name, reason: 'Looks like a heading' })),
    );
  });

  test('stops at a roster of 1,000', () => {
    const roster = Array.from({ length: 999 }, (_, index) => `Player ${index}`);
    expect(parseNames('Aoi, Ben', roster)).toEqual({
      names: ['Aoi'],
      problems: [{ name: 'Ben', reason: 'The roster is full: it holds 1000 players' }],
    });
  });

  test('adds only valid, distinct names, and none the second time', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('\n', ',', '1. ', 'a', 'A'),
    );
    always(fc.array(piece, { size: 'medium' }), pieces => {
      const { names } = parseNames(pieces.join(''), []);
      expect(names.filter(playerNameProblem)).toEqual([]);
      expect(new Set(names.map(nameKey)).size).toBe(names.length);
      expect(parseNames(pieces.join(''), names).names).toEqual([]);
    });
  });
});

describe('a name', () => {
  test.each(['a', '𠮷', 'e\u0301', FAMILY, '🇯🇵'])('holds twenty of %s and no more', character => {
    expect(playerNameProblem(character.repeat(20))).toBeNull();
    expect(playerNameProblem(character.repeat(21))).toBe('A name can have at most 20 characters');
  });

  test.each(['', ' \u3000', '\u200b', '\u200d'])('cannot be blank: %j', text => {
    expect(playerNameProblem(text)).toBe('Enter a name');
  });

  test.each([
    ['Zoë', 'ZOE\u0308'],
    ['ｱｵｲ', 'アオイ'],
    ['Weiß', 'WEISS'],
  ])('%s is the same as %s', (one, other) => {
    expect(nameKey(one)).toBe(nameKey(other));
  });

  test.each([
    ['Zoë', 'zoe'],
    ['アオイ', 'あおい'],
  ])('%s differs from %s, but a search finds it', (name, query) => {
    expect(nameKey(name)).not.toBe(nameKey(query));
    expect(searchKey(name)).toBe(searchKey(query));
  });
});
