import {
  nextMatchOf,
  openRounds,
  playerRecords,
  playersOf,
  roundsOf,
  turnsOf,
} from '../../src/domain';
import { always, anyEvening, done, withResults } from './support/evenings';

const PLAYING = { state: 'inProgress' };

/** Nine players on two courts. Matches are named by round and court, and given `results`. */
const night = results => {
  const lineups = {
    11: 'abcd',
    12: 'efgh',
    21: 'aceg',
    22: 'bfhi',
    31: 'adfi',
    32: 'bceh',
    41: 'bdgi',
    42: 'ahcf',
  };
  return {
    entrants: [...'abcdefghi'].map(id => ({ id, label: id })),
    pairs: [],
    matches: Object.entries(lineups).map(([id, [a, b, c, d]]) => ({
      id,
      round: Number(id[0]),
      court: Number(id[1]),
      sideA: [a, b],
      sideB: [c, d],
      state: 'scheduled',
      ...results[id],
    })),
  };
};

const turnsIn = ({ matches }) =>
  [...turnsOf(matches)].map(([id, { turn, waitingFor }]) => [id, turn, ...waitingFor].join(' '));

const shownIn = session =>
  openRounds(roundsOf(session), turnsOf(session.matches)).flatMap(round =>
    round.matches.map(match => match.id),
  );

test('at the start, round 1 is now and round 2 is next', () => {
  expect(turnsIn(night({}))).toEqual(['11 now', '21 next', '12 now', '22 next']);
});

test('a free court waits for players who are still on another', () => {
  expect(turnsIn(night({ 11: done(11, 5) }))).toEqual(['21 next e g', '12 now', '22 next']);
});

test('a played round folds away', () => {
  expect(shownIn(night({ 11: done(11, 5), 12: done(11, 5), 21: done(11, 5) }))[0]).toBe('21');
});

test('a match that was passed over stays in view but holds nobody up', () => {
  const session = night({ 11: done(11, 5), 21: PLAYING, 22: PLAYING });
  expect(shownIn(session).slice(0, 2)).toEqual(['12', '21']);
  expect(turnsIn(session)).toEqual(['21 now', '31 next', '22 now', '32 next']);
  expect(nextMatchOf(session.matches, 'e').id).toBe('21');
  expect(nextMatchOf(session.matches, 'd').id).toBe('31');
});

test('every unplayed match is in view, and nobody is called to two courts at once', () => {
  always(anyEvening, any => {
    const session = withResults(
      any,
      match => match.state === 'inProgress' && { state: 'scheduled' },
    );
    const turns = turnsOf(session.matches);
    const called = session.matches
      .filter(({ id }) => turns.get(id)?.turn === 'now')
      .flatMap(playersOf);
    const unplayed = session.matches.filter(match => match.state !== 'done').map(match => match.id);
    expect(called).toEqual([...new Set(called)]);
    expect(shownIn(session)).toEqual(expect.arrayContaining(unplayed));
  });
});

test('a player’s record counts points and the rounds sat out, but not those missed', () => {
  const session = night({ 11: done(11, 5), 12: done(7, 11), 21: done(9, 11) });
  session.entrants[8].away = [{ from: 1, to: 1 }];
  const [a, , , d, , , , , i] = playerRecords(session);
  expect(a).toMatchObject({ wins: 1, losses: 1, scored: 20, conceded: 16, rests: 0 });
  expect(d).toMatchObject({ wins: 0, losses: 1, scored: 5, conceded: 11, rests: 1 });
  expect(i).toMatchObject({ rests: 0, presence: 'here' });
  expect(roundsOf(session).map(round => round.restingIds)).toEqual([[], ['d'], ['g'], ['e']]);
});
