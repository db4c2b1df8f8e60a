import fc from 'fast-check';
import range from 'lodash/range.js';
import {
  changed,
  eventfulEvening,
  finish,
  join,
  leave,
  playThrough,
  rotating,
  start,
} from '../../../bench/schedule/evenings.mjs';
import { playersOf } from '../../../src/domain/matches.js';
import {
  POSITION_ERROR,
  describeFairness,
  replanSchedule,
} from '../../../src/domain/schedule/index.js';
import { expectPlayable, matchesIn, roundsOf } from './checks.js';

const evening = (players, courts, more) => start(rotating({ players, courts, rounds: 8, ...more }));
const between = (min, max) => fc.integer({ min, max });

const startCourtOne = (session, round) => ({
  ...session,
  matches: playThrough(session, round - 1).matches.map(match =>
    match.round === round && match.court === 1 ? { ...match, state: 'inProgress' } : match,
  ),
});

test('a latecomer, a leaver and a lost court repeat no partner, whenever they come', () => {
  const events = fc.record({
    seed: fc.nat(),
    leavesAfter: between(2, 7),
    courtLostAfter: between(2, 7),
  });
  const check = when => {
    const session = eventfulEvening(when);
    expectPlayable(session);
    expect(describeFairness(session)).toMatchObject({ rounds: 8, repeatedPartners: 0 });
    expect(roundsOf(session, 'e14')[0]).toBe(3);
    expect(roundsOf(session, 'e1').at(-1)).toBeLessThanOrEqual(when.leavesAfter);
    expect(matchesIn(session, 8)).toHaveLength(2);
  };
  fc.assert(fc.property(events, check), { seed: 1, numRuns: 60 });
});

test('a latecomer plays next, and by the end as often as everyone else since then', () => {
  const check = (players, courts, after, seed) => {
    const before = playThrough(evening(players, courts, { rounds: 10, seed }), after);
    const session = changed(before, join(null));
    const since = session.entrants.map(({ id }) =>
      roundsOf(session, id).filter(one => one > after),
    );
    expect(since.at(-1)[0]).toBe(after + 1);
    const counts = since.map(rounds => rounds.length);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
  };
  fc.assert(fc.property(between(4, 23), between(1, 5), between(1, 8), fc.nat(), check), {
    seed: 2,
    numRuns: 60,
  });
});

describe('in a round under way', () => {
  const leaveCourtTwo = (session, round) =>
    changed(session, leave(matchesIn(session, round)[1].sideA[0]));

  test.each(range(2, 7))('whoever has played least steps into round %i, under a new id', round => {
    const before = startCourtOne(evening(11, 2), round);
    const [old, now] = [before, leaveCourtTwo(before, round)].map(one => matchesIn(one, round)[1]);
    const [standIn, ...others] = playersOf(now);
    const playedBy = id => roundsOf(before, id).filter(one => one <= round).length;
    expect(playedBy(standIn)).toBe(Math.min(...before.entrants.map(({ id }) => playedBy(id))));
    expect(others).toEqual(playersOf(old).slice(1));
    expect(now.id).not.toBe(old.id);
  });

  test('a back steps in for a back', () => {
    const session = leaveCourtTwo(startCourtOne(evening(10, 2, { split: true }), 2), 2);
    expectPlayable(session);
    expect(matchesIn(session, 2)).toHaveLength(2);
  });

  test('a match is dropped when nobody can step in', () => {
    expect(matchesIn(leaveCourtTwo(startCourtOne(evening(8, 2), 2), 2), 2)).toHaveLength(1);
  });

  test('matches stay on a lost court, as do those of a skipped round before it', () => {
    const planned = evening(12, 3);
    const matches = planned.matches.map((match, index) => (index === 3 ? finish(match) : match));
    const session = changed({ ...planned, matches }, { kind: 'courts', courts: 1 });
    expect(session.matches.slice(0, 6)).toEqual(matches.slice(0, 6));
    expect(session.matches).toHaveLength(6 + 6);
  });
});

test('fromRound keeps rounds that are on court though nobody marked them', () => {
  const before = evening(12, 3);
  const result = replanSchedule({ ...before, courts: 2, fromRound: 3 });
  expect(result.matches.slice(0, 6)).toEqual(before.matches.slice(0, 6));
  expect(matchesIn(result, 3)).toHaveLength(2);
});

test.each([
  [undefined, 8],
  [13, 13],
  [5, 5],
  [2, 4],
])('asking for %s rounds after 4 of 8 gives %i', (rounds, total) => {
  const before = playThrough(evening(14, 3), 4);
  const session = { ...before, ...replanSchedule({ ...before, rounds }) };
  expect(describeFairness(session)).toMatchObject({ rounds: total, repeatedPartners: 0 });
});

test('a perfect schedule is kept when a round is added', () => {
  const before = playThrough(start(rotating({ players: 20, courts: 5 })), 3);
  const session = changed(before, { kind: 'rounds', rounds: 20 });
  expect(session.matches.slice(0, -5)).toEqual(before.matches);
});

test('when someone leaves before play starts, the rest get a design of their own', () => {
  const session = changed(evening(17, 4, { rounds: 15 }), leave('e5'));
  expectPlayable(session);
  expect(describeFairness(session)).toMatchObject({ repeatedPartners: 0, mostOpposed: 2 });
});

test('a split that an exit unbalances is planned on the courts that can be filled', () => {
  const oneGone = changed(playThrough(evening(14, 3, { split: true }), 2), leave('e1'));
  const twoGone = changed(oneGone, leave('e2'));
  [oneGone, twoGone].forEach(expectPlayable);
  expect([oneGone, twoGone].map(session => matchesIn(session, 3).length)).toEqual([3, 2]);
});

test('a change that leaves nothing playable is explained', () => {
  const [four, split] = [{}, { split: true }].map(more => playThrough(evening(4, 1, more), 1));
  expect(changed(four, leave('e1')).error).toMatch(/At least 4 players.*round 2/);
  expect(changed(changed(split, join('front')), leave('e1')).error).toContain(POSITION_ERROR);
});
