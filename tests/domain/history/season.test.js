import sumBy from 'lodash/sumBy';
import {
  finalStandings,
  peopleOf,
  periodsOf,
  searchHistory,
  seasonTable,
  summarize,
  usualMinimum,
} from '../../../src/domain';
import { clubOf, night, player, THREE_NIGHTS, TIED_CUP } from '../../fixtures/nights.mjs';
import { done, evening, withResults } from '../support/evenings';

const RESULT = ['Aoi Ben 21-15 Chloe Dev'];

test('finishing at 24 of 39 matches counts 24', () => {
  const session = withResults(evening({ players: 14, courts: 3 }), (match, index) =>
    index < 24 ? done(21, 15) : index === 24 && { state: 'inProgress' },
  );
  const summary = summarize(session);
  expect([summary.matches.length, summary.totalMatches]).toEqual([24, 39]);
  expect([sumBy(summary.rows, 'wins'), sumBy(summary.rows, 'losses')]).toEqual([48, 48]);
  expect(seasonTable([summary])).toEqual([]);
});

describe('the season table', () => {
  test('turns over at local midnight', () => {
    const times = ['2025-12-31T23:59', '2026-01-01T00:00', '2026-01-31T23:59', '2026-02-01T00:00'];
    const summaries = times.map(time => night(time, RESULT));
    const sizes = span => periodsOf(summaries, span).map(period => period.summaries.length);
    expect(['month', 'year', 'all'].map(sizes)).toEqual([[1, 2, 1], [3, 1], [4]]);
  });

  test('parts equal records by head-to-head over all its sessions', () => {
    const table = seasonTable([
      night('2026-03-07T21:00', ['Aoi Chloe 21-15 Emi Farid', 'Ben Dev 15-21 Grace Hugo']),
      night('2026-03-14T21:00', ['Ben Ines 21-15 Aoi Jun']),
    ]);
    const [ben, aoi] = ['Ben', 'Aoi'].map(id => table.find(row => row.id === id));
    expect(ben).toMatchObject({ wins: 1, losses: 1, pointDiff: 0, tieBreak: 'headToHead' });
    expect(aoi).toMatchObject({ wins: 1, losses: 1, pointDiff: 0, rank: ben.rank + 1 });
  });

  test('asks of a win rate half the matches of whoever played most', () => {
    expect(usualMinimum(seasonTable(THREE_NIGHTS))).toBe(5);
  });
});

describe('names', () => {
  const winners = players => finalStandings(TIED_CUP, peopleOf([TIED_CUP], players))[0].label;

  test('follow a rename and mark a deletion, inside a pair too', () => {
    const players = [player('Aoi', { name: '佐藤 あおい' }), player('Ben', { deleted: true })];
    expect(winners(players)).toBe('佐藤 あおい & (deleted) Ben');
  });

  test('do not pass a history on to a new player with an old name', () => {
    const players = [player('Aoi', { deleted: true }), player('Aoi', { id: 'newcomer' })];
    expect(winners(players)).toBe('(deleted) Aoi & Ben');
    expect(seasonTable([TIED_CUP]).map(row => row.id)).not.toContain('newcomer');
  });

  test('from another organizer’s roster are their latest, and are not deleted', () => {
    const later = night('2026-06-06T21:00', RESULT);
    later.rows[0].label = 'Aoi S';
    expect(peopleOf([later, TIED_CUP], []).get('Aoi')).toMatchObject({
      label: 'Aoi S',
      guest: true,
    });
  });
});

describe('a search', () => {
  const { players, summaries } = clubOf(...THREE_NIGHTS);
  const renamed = [
    player('Emi', { name: 'Émilie' }),
    player('Aoi', { name: 'アオイ', deleted: true }),
  ];
  const people = peopleOf(summaries, [...players, ...renamed]);

  test.each([
    ['  ', [], ['Opening night', 'Quiet night', 'Long night']],
    ['ＬＯＮＧ ', [], ['Long night']],
    ['emil', ['Emi'], ['Quiet night']],
    ['あお', ['Aoi'], ['Opening night', 'Long night']],
    ['del', [], []],
    ['e', ['Emi', 'Ben', 'Chloe', 'Dev'], ['Opening night', 'Quiet night', 'Long night']],
  ])('for "%s" finds %j and %j', (query, ids, names) => {
    const found = searchHistory(summaries, people, query);
    expect(found.players.map(({ id }) => id)).toEqual(ids);
    expect(found.summaries.map(({ name }) => name)).toEqual(names);
  });
});
