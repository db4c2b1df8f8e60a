import fc from 'fast-check';
import { computeRanking, createRandom, entitiesOf, shuffled } from '../../src/domain';
import { always, anyEvening, done } from './support/evenings';

const sideOf = pair => [`${pair}1`, `${pair}2`];

/** Ranks pairs named by letters, from results such as "A 11-9 B". */
const rankPairs = (letters, results) =>
  computeRanking({
    pairing: 'fixed',
    entrants: [...letters].flatMap(sideOf).map(id => ({ id, label: id })),
    pairs: [...letters].map(id => ({ id, entrantIds: sideOf(id) })),
    matches: results.map(result => {
      const [a, scoreA, scoreB, b] = result.split(/[ -]/);
      return { sideA: sideOf(a), sideB: sideOf(b), ...done(Number(scoreA), Number(scoreB)) };
    }),
  });

const standings = rows => rows.map(row => [row.entityId, row.rank, row.tieBreak]);
const ranksOf = rows => Object.fromEntries(rows.map(row => [row.entityId, row.rank]));

test('three who beat each other in a ring share first place, in any order of entry', () => {
  const results = ['A 11-9 B', 'B 11-9 C', 'C 11-9 A', 'A 11-5 D', 'B 11-5 D', 'C 11-5 D'];
  const anyOrder = list => fc.shuffledSubarray(list, { minLength: list.length });
  always(anyOrder([...'ABCD']), anyOrder(results), (letters, entered) => {
    expect(ranksOf(rankPairs(letters, entered))).toEqual({ A: 1, B: 1, C: 1, D: 4 });
  });
});

test('more wins beat a better win rate', () => {
  const rows = rankPairs('ABC', ['A 11-9 C', 'A 11-9 C', 'B 11-0 A']);
  expect(standings(rows).slice(0, 2)).toEqual([
    ['A', 1, null],
    ['B', 2, null],
  ]);
});

test('win rate parts equal wins before point difference does', () => {
  const rows = rankPairs('ABC', ['A 11-9 B', 'B 11-0 C']);
  expect(standings(rows).slice(0, 2)).toEqual([
    ['A', 1, 'winRate'],
    ['B', 2, null],
  ]);
});

test('point difference counts before head-to-head', () => {
  const rows = rankPairs('ABC', ['A 11-9 B', 'B 11-0 C', 'C 11-9 A']);
  expect(standings(rows)).toEqual([
    ['B', 1, 'pointDiff'],
    ['A', 2, 'pointDiff'],
    ['C', 3, null],
  ]);
});

test('head-to-head parts those who are level on all else', () => {
  const rows = rankPairs('ABCD', ['B 11-9 A', 'A 11-9 D', 'C 11-9 B']);
  expect(standings(rows).slice(1, 3)).toEqual([
    ['B', 2, 'headToHead'],
    ['A', 3, null],
  ]);
});

test('all who share a rank are told what put them ahead of the next', () => {
  const rows = rankPairs('ABCD', ['A 11-5 D', 'B 11-5 D', 'C 11-9 D']);
  expect(standings(rows).slice(0, 3)).toEqual([
    ['A', 1, 'pointDiff'],
    ['B', 1, 'pointDiff'],
    ['C', 3, null],
  ]);
});

test('a pair yet to play has no win rate, and is above one that has only lost', () => {
  expect(rankPairs('ABC', ['A 21-15 B'])).toMatchObject([
    { entityId: 'A', wins: 1, losses: 0, winRate: 1, pointDiff: 6, rank: 1 },
    { entityId: 'C', wins: 0, losses: 0, winRate: null, pointDiff: 0, rank: 2 },
    { entityId: 'B', wins: 0, losses: 1, winRate: 0, pointDiff: -6, rank: 3 },
  ]);
});

/** The rules as they are written, one entry at a time. */
const recount = session => {
  const sum = numbers => numbers.reduce((total, number) => total + number, 0);
  const margins = (own, rival) =>
    session.matches
      .filter(match => match.state === 'done')
      .flatMap(({ sideA, sideB, scoreA, scoreB }) => [
        [sideA, sideB, scoreA - scoreB],
        [sideB, sideA, scoreB - scoreA],
      ])
      .filter(([ours, theirs]) => ours.includes(own) && (!rival || theirs.includes(rival)))
      .map(([, , margin]) => margin);
  const entries = entitiesOf(session).map(({ id, entrantIds: [member] }) => {
    const all = margins(member);
    const wins = all.filter(margin => margin > 0).length;
    return {
      id,
      member,
      losses: all.length - wins,
      keys: [wins, wins / all.length || 0, sum(all)],
    };
  });
  const allKeys = ({ member, keys }) => {
    const level = entries.filter(other => String(other.keys) === String(keys));
    return [...keys, sum(level.flatMap(other => margins(member, other.member)).map(Math.sign))];
  };
  const isAhead = (a, b) =>
    allKeys(a)
      .map((key, index) => key - allKeys(b)[index])
      .find(Boolean) > 0;
  return entries.map(entry => ({
    entityId: entry.id,
    wins: entry.keys[0],
    losses: entry.losses,
    pointDiff: entry.keys[2],
    rank: 1 + entries.filter(other => isAhead(other, entry)).length,
  }));
};

test('every row agrees with a plain recount, whatever the order of players and matches', () => {
  always(anyEvening, fc.nat(), (session, seed) => {
    const [entrants, pairs, matches] = [session.entrants, session.pairs, session.matches].map(
      list => shuffled(list, createRandom(seed)),
    );
    const rows = computeRanking({ ...session, entrants, pairs, matches });
    const expected = recount(session);
    expect(rows).toMatchObject(
      rows.map(row => expected.find(own => own.entityId === row.entityId)),
    );
    expect(rows.map(row => row.rank)).toEqual(expected.map(row => row.rank).sort((a, b) => a - b));
  });
});
