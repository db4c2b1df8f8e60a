// The rules for changes during play, over random evenings driven as the app drives them.
import fc from 'fast-check';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import {
  changed,
  finish,
  fixed,
  join,
  rotating,
  start,
} from '../../../bench/schedule/evenings.mjs';
import { isStarted, lastRoundOf, nextRound, playersOf } from '../../../src/domain/matches.js';
import { waitLimit } from '../../../src/domain/schedule/attendance.js';
import { describeFairness, isAway, usableCourts } from '../../../src/domain/schedule/index.js';
import { swapCandidates } from '../../../src/domain/swap.js';
import { entrantOf, expectPlayable, frozen, matchesIn, roundsOf } from './checks.js';

const EVENINGS = 40;
const REFUSALS = /At least 4 players|Needs equal back and front|Every round has started/;

const pickFrom = (list, pick) => list[pick % list.length];
const presentIn = ({ entrants }, round) => entrants.filter(entrant => !isAway(entrant, round));
const openRounds = session =>
  range(nextRound(session.matches), lastRoundOf(session.matches) + 1, 1);
const playedIn = (session, { id }, from, to) =>
  roundsOf(session, id).filter(round => from <= round && round <= to).length;

/** A change for one player or fixed pair who is here, or who is not. */
const forSomeone = (kind, isHere) => (session, pick) => {
  const round = nextRound(session.matches);
  const entrant = pickFrom(
    session.entrants.filter(one => isAway(one, round) !== isHere),
    pick,
  );
  const pair = session.pairs.find(({ entrantIds }) => entrantIds.includes(entrant?.id));
  return entrant && { kind, entrantIds: pair?.entrantIds ?? [entrant.id], rounds: 1 + (pick % 2) };
};

const CHANGES = {
  join: ({ pairing }, pick) =>
    pairing === 'fixed' ? join(null, null) : join(pickFrom(['back', 'front', 'either'], pick)),
  rest: forSomeone('rest', true),
  leave: forSomeone('leave', true),
  return: forSomeone('return', false),
  courts: (_, pick) => ({ kind: 'courts', courts: 1 + (pick % 5) }),
  rounds: ({ pairing, matches }, pick) =>
    pairing === 'rotating' && { kind: 'rounds', rounds: nextRound(matches) + (pick % 10) },
  swap: (session, pick) => {
    const match = pickFrom(
      session.matches.filter(one => !isStarted(one)),
      pick,
    );
    const other = match && pickFrom(swapCandidates(session, match, match.sideA[0]), pick);
    return other && { kind: 'swap', matchId: match.id, outId: match.sideA[0], inId: other.id };
  },
};

/** Starts the next `count` matches, and finishes all but the last of them. */
function playOn(session, count) {
  const next = session.matches.filter(match => !isStarted(match)).slice(0, count);
  const play = match => (match === next.at(-1) ? { ...match, state: 'inProgress' } : finish(match));
  return {
    ...session,
    matches: session.matches.map(one => (next.includes(one) ? play(one) : one)),
  };
}

/** Plays random evenings, and lists each change that was made, with the session around it. */
function changesMade(inputs, kinds) {
  const event = fc.tuple(fc.nat(6), fc.constantFrom(...kinds), fc.nat(1000));
  const evenings = fc.tuple(inputs, fc.array(event, { minLength: 3, maxLength: 6 }));
  const made = [];
  for (const [input, events] of fc.sample(evenings, {
    seed: 3,
    numRuns: EVENINGS,
    unbiased: true,
  })) {
    let session = start(input);
    for (const [played, kind, pick] of events) {
      const before = frozen(playOn(session, played));
      const change = CHANGES[kind](before, pick);
      const after = change ? changed(before, change) : before;
      if (after.error) expect(after.error).toMatch(REFUSALS);
      else if (change) made.push({ before, change, after });
      session = after.error ? before : after;
    }
  }
  expect(made.length).toBeGreaterThan(2 * EVENINGS);
  return made;
}

const RULES = {
  playable: [
    'the schedule is playable, and started matches never change',
    ({ before, after }) => {
      expectPlayable(after);
      expect(after.matches.filter(isStarted)).toEqual(before.matches.filter(isStarted));
    },
  ],

  underWay: [
    'a round under way changes only to replace someone who left',
    ({ before, after }) => {
      for (const match of before.matches.filter(({ round }) => round < nextRound(before.matches))) {
        const now = matchesIn(after, match.round).find(({ court }) => court === match.court);
        const staying = playersOf(match).filter(id => !isAway(entrantOf(after, id), match.round));
        if (staying.length === 4) expect(now).toBe(match);
        else if (now) expect(playersOf(now)).toEqual(expect.arrayContaining(staying));
      }
    },
  ],

  welcome: [
    'whoever arrives or returns plays that round, if there is room',
    ({ after }) => {
      for (const round of openRounds(after).filter(one => one > 1)) {
        const arrivals = presentIn(after, round).filter(
          one =>
            isAway(one, round - 1) &&
            (after.pairing === 'rotating' || playedIn(after, one, round, Infinity) > 0),
        );
        const playing = sumBy(arrivals, one => playedIn(after, one, round, round));
        expect(playing).toBeGreaterThanOrEqual(
          Math.min(arrivals.length, 2 * matchesIn(after, round).length),
        );
      }
    },
  ],

  stayers: [
    'those who stay are never more than a match apart within their position',
    ({ after }) => {
      for (const position of [null, 'back', 'front']) {
        const stayers = after.entrants.filter(one => !one.away && one.position === position);
        for (const round of openRounds(after)) {
          const counts = stayers.map(one => playedIn(after, one, 1, round));
          expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
        }
      }
    },
  ],

  evenShare: [
    'a latecomer keeps pace with the others, and does not catch up',
    ({ change, after }) => {
      const rounds = change.kind === 'join' ? openRounds(after) : [];
      const here = after.entrants.filter(one => rounds.every(round => !isAway(one, round)));
      for (const round of rounds) {
        const counts = here.map(one => playedIn(after, one, rounds[0], round));
        const latecomer = counts.pop();
        expect(latecomer).toBeLessThanOrEqual(Math.max(...counts) + 1);
        expect(Math.abs(latecomer - sumBy(counts) / counts.length)).toBeLessThan(2);
      }
    },
  ],

  fullCourts: [
    'later rounds fill the courts, and nobody waits long',
    ({ before, after }) => {
      const rounds = range(1, after.rounds + 1);
      const fillable = round => usableCourts(presentIn(after, round).length, after.courts);
      const later = rounds.slice(nextRound(before.matches) - 1);
      expect(later.map(round => matchesIn(after, round).length)).toEqual(later.map(fillable));
      const limits = rounds.map(round =>
        waitLimit(after.entrants.length, matchesIn(after, round).length),
      );
      expect(describeFairness(after).longestWait).toBeLessThanOrEqual(Math.max(...limits));
    },
  ],

  roundRobin: [
    'every two pairs that are still here meet once',
    ({ after }) => {
      const here = presentIn(after, Infinity).map(entrant => entrant.id);
      const meetings = after.matches.filter(match =>
        playersOf(match).every(id => here.includes(id)),
      );
      expect(meetings).toHaveLength((here.length * (here.length - 2)) / 8);
    },
  ],
};

const between = (min, max) => fc.integer({ min, max });
const club = {
  players: between(5, 20),
  courts: between(1, 5),
  rounds: between(6, 12),
  seed: fc.nat(),
};
const clubs = split => fc.record({ ...club, split }).map(rotating);
const leagues = fc.tuple(between(3, 12), between(1, 5)).map(size => fixed(...size));
const PLANNED = Object.keys(CHANGES).filter(kind => kind !== 'swap');

describe.each([
  [
    'rotating partners',
    clubs(fc.constant(false)),
    PLANNED,
    'playable underWay welcome stayers evenShare fullCourts',
  ],
  ['a position split', clubs(fc.constant(true)), PLANNED, 'playable underWay welcome stayers'],
  ['fixed pairs', leagues, PLANNED, 'playable underWay welcome roundRobin'],
  ["the organizer's own swaps", clubs(fc.boolean()), ['swap', 'leave', 'join'], 'playable'],
])('with %s', (_, inputs, kinds, rules) => {
  let changes;
  beforeAll(() => {
    changes = changesMade(inputs, kinds);
  });

  test.each(rules.split(' ').map(rule => RULES[rule]))('%s', (__, check) => changes.forEach(check));
});
