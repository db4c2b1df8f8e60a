import fc from 'fast-check';
import range from 'lodash/range.js';
import {
  changed,
  finish,
  fixed,
  join,
  leave,
  playThrough,
  start,
} from '../../../bench/schedule/evenings.mjs';
import { isStarted } from '../../../src/domain/matches.js';
import { replanSchedule } from '../../../src/domain/schedule/index.js';
import { expectPlayable, frozen, matchesIn, roundsOf, withPositions } from './checks.js';

const meetingOf = match => [match.sideA[0], match.sideB[0]].sort();

function expectRoundRobin(session) {
  expectPlayable(session);
  const total = (session.pairs.length * (session.pairs.length - 1)) / 2;
  expect(session.matches).toHaveLength(total);
  expect(new Set(session.matches.map(meetingOf).map(String)).size).toBe(total);
}

/** Tries every way to fit the meetings into the rounds. */
function canFit([meeting, ...rest], rounds, courts) {
  const firstEmpty = rounds.findIndex(round => round.length === 0);
  const fitsIn = (round, index) =>
    (round.length > 0 || index === firstEmpty) &&
    round.length < 2 * courts &&
    !meeting.some(pair => round.includes(pair)) &&
    canFit(
      rest,
      rounds.map((one, at) => (at === index ? [...one, ...meeting] : one)),
      courts,
    );
  return !meeting || rounds.some(fitsIn);
}

test.each(range(2, 25))('%i pairs all meet once, in the fewest rounds, on 1 to 8 courts', pairs => {
  for (const courts of range(1, 9)) {
    const session = start(frozen(fixed(pairs, courts)));
    expectRoundRobin(session);
    const full = Math.min(courts, Math.floor(pairs / 2));
    expect(session.matches.map(({ round, court }) => `${round}.${court}`)).toEqual(
      session.matches.map((_, index) => `${Math.floor(index / full) + 1}.${(index % full) + 1}`),
    );
  }
});

test('5 pairs on 2 courts each play 4 of 5 rounds, starting with the first two', () => {
  const session = start(fixed(5, 2));
  expect(session.pairs.map(pair => roundsOf(session, pair.entrantIds[0]).length)).toEqual([
    4, 4, 4, 4, 4,
  ]);
  expect(session.matches[0]).toEqual({
    id: 'e1_e6_e2_e7',
    round: 1,
    court: 1,
    sideA: ['e1', 'e6'],
    sideB: ['e2', 'e7'],
    state: 'scheduled',
    scoreA: null,
    scoreB: null,
    updatedBy: null,
    updatedAt: null,
  });
});

test('in a split, each side lists its back first', () => {
  const [match] = start(withPositions(fixed(2, 1), 'feeb')).matches;
  expect(match).toMatchObject({ sideA: ['e3', 'e1'], sideB: ['e4', 'e2'] });
});

describe('when a pair joins and the courts change', () => {
  function checkJoins(mostPairs, check) {
    const run = (pairs, courts, courtsLater, progress) => {
      const planned = start(fixed(pairs, courts));
      const after = 1 + (progress % planned.matches.at(-1).round);
      const before = frozen({ ...playThrough(planned, after), courts: courtsLater });
      check(before, changed(before, join(null, null)), after);
    };
    const courts = fc.integer({ min: 1, max: 8 });
    fc.assert(fc.property(fc.integer({ min: 2, max: mostPairs }), courts, courts, fc.nat(), run), {
      seed: 4,
      numRuns: 60,
    });
  }

  test('it plays next, and every meeting keeps its id', () => {
    checkJoins(23, (before, session, after) => {
      expectRoundRobin(session);
      expect(roundsOf(session, session.entrants.at(-1).id)[0]).toBe(after + 1);
      expect(session.matches.filter(isStarted)).toEqual(before.matches.filter(isStarted));
      const ids = new Set(session.matches.map(match => match.id));
      expect(before.matches.filter(match => !ids.has(match.id))).toEqual([]);
      expect(
        session.matches.filter(match => match.round > after && match.court > session.courts),
      ).toEqual([]);
    });
  });

  test('an exhaustive search finds no way to use fewer rounds', () => {
    checkJoins(5, (_, { matches, courts }, after) => {
      const open = matches.filter(match => match.round > after).map(meetingOf);
      expect(canFit(open, Array(matches.at(-1).round - after - 1).fill([]), courts)).toBe(false);
    });
  });
});

test('when one of 17 pairs never comes, the rest fill 8 courts for 15 rounds', () => {
  const { matches } = changed(start(fixed(17, 8)), leave('e4', 'e21'));
  expect([matches.length, matches.at(-1).round]).toEqual([120, 15]);
});

test('a pair that withdraws keeps its results and loses its unstarted matches', () => {
  const before = playThrough(start(fixed(6, 3)), 1);
  const [underWay, next] = matchesIn(before, 2);
  const matches = before.matches.map(match => (match === underWay ? finish(match) : match));
  const session = changed({ ...before, matches }, leave(...next.sideA));
  expectPlayable(session);
  expect(roundsOf(session, next.sideA[0])).toEqual([1]);
  expect(session.matches).toHaveLength(10 + 1);
});

test('a pair that rests plays its meetings when it is back', () => {
  const rest = { kind: 'rest', entrantIds: ['e1', 'e7'], rounds: 2 };
  const session = changed(playThrough(start(fixed(6, 3)), 1), rest);
  expectRoundRobin(session);
  expect(roundsOf(session, 'e1')).toEqual([1, 4, 5, 6, 7]);
});

test.each([4, 12])('a replan with no change after round %i changes nothing', round => {
  const before = playThrough(start(fixed(9, 3)), round);
  expect(replanSchedule(before).matches).toEqual(before.matches);
});

test('a change that leaves one pair is explained', () => {
  expect(changed(start(fixed(2, 1)), leave('e1', 'e3')).error).toMatch(/At least 4 players/);
});
