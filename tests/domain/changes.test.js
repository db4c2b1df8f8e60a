import fc from 'fast-check';
import {
  changeSteps,
  playersOf,
  playsIn,
  runSteps,
  swapCandidates,
  withPlan,
} from '../../src/domain';
import { always, done, evening, withResults } from './support/evenings';

const outcomeOf = (session, change) => runSteps(changeSteps(session, change, 7));
const after = (session, change) => withPlan(session, outcomeOf(session, change).plan);
const playedTo = (last, session) =>
  withResults(session, ({ round }) => round <= last && done(11, 5));
const roundsPlayedBy = (id, { matches }) =>
  matches.filter(match => playsIn(match, id)).map(match => match.round);

const tenPlayers = playedTo(2, evening({ players: 10, courts: 2, rounds: 6 }));

test('a rest takes a player out of the next round only', () => {
  const rounds = roundsPlayedBy(
    'e1',
    after(tenPlayers, { kind: 'rest', entrantIds: ['e1'], rounds: 1 }),
  );
  expect(rounds).not.toContain(3);
  expect(rounds).toContain(4);
});

test('one who left and returns plays the next round', () => {
  const left = playedTo(4, after(tenPlayers, { kind: 'leave', entrantIds: ['e1'] }));
  const back = after(left, { kind: 'return', entrantIds: ['e1'] });
  expect(back.entrants[0].away).toEqual([{ from: 3, to: 4 }]);
  expect(roundsPlayedBy('e1', back).find(round => round > 2)).toBe(5);
});

test('rounds can be added, and dropped down to those that have started', () => {
  expect(after(tenPlayers, { kind: 'rounds', rounds: 9 }).matches).toHaveLength(18);
  expect(after(tenPlayers, { kind: 'rounds', rounds: 2 }).matches).toEqual(
    tenPlayers.matches.slice(0, 4),
  );
  expect(outcomeOf(tenPlayers, { kind: 'rounds', rounds: 1 })).toEqual({
    error: 'Round 2 has already started',
  });
});

test('a pair that joins meets every other, and one that withdraws keeps only its results', () => {
  const session = playedTo(1, evening({ pairing: 'fixed', players: 8, courts: 2 }));
  const joined = after(session, { kind: 'join', players: [{}, {}] });
  expect(joined.pairs[4]).toEqual({ id: 'p5', label: 'Pair 5', entrantIds: ['e9', 'e10'] });
  expect(joined.matches).toHaveLength(10);
  const withdrawn = after(joined, { kind: 'leave', entrantIds: joined.pairs[0].entrantIds });
  expect(roundsPlayedBy('e1', withdrawn)).toEqual([1]);
  expect(withdrawn.matches).toHaveLength(7);
});

test('a latecomer is refused with the cause when there is no room', () => {
  const arrival = { kind: 'join', players: [{}] };
  const full = evening({ players: 48, courts: 8, rounds: 1 });
  expect(outcomeOf(full, arrival).error).toBe('A session can have at most 48 players');
  expect(outcomeOf(playedTo(6, tenPlayers), arrival).error).toBe(
    'Every round has started. Add a round first.',
  );
});

test('a swap trades two players in one round and leaves the rest of it and all before', () => {
  always(fc.boolean(), fc.nat(), fc.nat(), fc.nat(), (positionSplit, ...picks) => {
    const pick = list => list[picks.pop() % list.length];
    const session = playedTo(1, evening({ players: 11, courts: 2, rounds: 4, positionSplit }));
    const match = pick(session.matches.slice(2));
    const outId = pick(playersOf(match));
    const inId = pick(swapCandidates(session, match, outId)).id;
    const lineups = ({ matches }) => matches.filter(({ round }) => round <= match.round);
    const trade = id => ({ [outId]: inId, [inId]: outId })[id] ?? id;
    const swapped = after(session, { kind: 'swap', matchId: match.id, outId, inId });
    expect(lineups(swapped).map(playersOf)).toEqual(
      lineups(session).map(old =>
        old.round === match.round ? playersOf(old).map(trade) : playersOf(old),
      ),
    );
  });
});

test('a started match cannot have a player swapped', () => {
  const [{ id, sideA, sideB }] = tenPlayers.matches;
  const swap = { kind: 'swap', matchId: id, outId: sideA[0], inId: sideB[0] };
  expect(outcomeOf(tenPlayers, swap)).toEqual({ error: 'That match has already started' });
});
