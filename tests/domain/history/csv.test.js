import Papa from 'papaparse';
import { matchesCsv, peopleOf, rankingsCsv, summarize } from '../../../src/domain';
import { night, player, TIED_CUP } from '../../fixtures/nights.mjs';
import { done, evening, withResults } from '../support/evenings';

const NIGHT = night('2026-03-07T21:05', ['Aoi Ben 21-15 Chloe Dev'], { idle: ['Emi'] });

const linesOf = csv => csv.split('\r\n').slice(1);
const withAoiAs = (name, toCsv) => toCsv([NIGHT], peopleOf([NIGHT], [player('Aoi', { name })]));

test('figures stay numbers, negative ones too, and no matches give no win rate', () => {
  expect(linesOf(rankingsCsv([NIGHT]))).toEqual([
    '2026-03-07 21:05,Club night,1,Aoi,,1,0,100,6',
    '2026-03-07 21:05,Club night,1,Ben,,1,0,100,6',
    '2026-03-07 21:05,Club night,3,Emi,,0,0,,0',
    '2026-03-07 21:05,Club night,4,Chloe,,0,1,0,-6',
    '2026-03-07 21:05,Club night,4,Dev,,0,1,0,-6',
  ]);
});

describe.each([
  ['rankings', rankingsCsv, 'Player'],
  ['matches', matchesCsv, 'Side A player 1'],
])('in the %s', (_, toCsv, column) => {
  const firstLine = csv => Papa.parse(csv, { header: true }).data[0];

  test.each(['=1+1', '+81', '-Aoi-', '@aoi', '＝1+1', '007', '3-1', '1e5'])(
    'a player named %s stays text',
    name => expect(firstLine(withAoiAs(name, toCsv))[column]).toBe(`'${name}`),
  );

  test.each(['佐藤 あおい', 'Zoë "Z", Jr', '2Pac', '🏸'])('%s is written as it is', name =>
    expect(firstLine(withAoiAs(name, toCsv))[column]).toBe(name),
  );

  test('a session named like a formula stays text', () => {
    expect(firstLine(toCsv([{ ...NIGHT, name: '=A1' }])).Session).toBe("'=A1");
  });

  test('the file begins with the mark by which Excel knows UTF-8', () => {
    expect(toCsv([NIGHT])).toMatch(/^\ufeffFinished,Session,/);
  });
});

test('each member of a fixed pair has a line, with the shared ranks of the session', () => {
  const lines = linesOf(rankingsCsv([TIED_CUP])).map(line => line.split(',').slice(2, 5).join(' '));
  expect(lines.slice(0, 2)).toEqual(['1 Aoi Ben', '1 Ben Aoi']);
  expect(lines.map(line => line[0]).join('')).toBe('11111144');
});

test('a numbered pair is one name', () => {
  const session = withResults(evening({ pairing: 'fixed', players: 4, courts: 1 }), () =>
    done(21, 15),
  );
  const summaries = [summarize({ ...session, name: 'Cup', finishedAt: NIGHT.finishedAt })];
  expect(linesOf(matchesCsv(summaries))).toEqual([
    '2026-03-07 21:05,Cup,1,1,Pair 1,,Pair 2,,21,15',
  ]);
  expect(linesOf(rankingsCsv(summaries))).toEqual([
    '2026-03-07 21:05,Cup,1,Pair 1,,1,0,100,6',
    '2026-03-07 21:05,Cup,2,Pair 2,,0,1,0,-6',
  ]);
});
