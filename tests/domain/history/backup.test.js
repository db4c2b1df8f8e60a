import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import set from 'lodash/set';
import {
  backupSizeProblem,
  LIMITS,
  oldestFirst,
  playerTrend,
  readBackup,
  summarize,
  writeBackup,
} from '../../../src/domain';
import { clubOf, player, THREE_NIGHTS, TIED_CUP } from '../../fixtures/nights.mjs';
import { always } from '../support/evenings';
import { anySeason, PLAYER_IDS } from './anySeason';

const TEXT = writeBackup(clubOf(THREE_NIGHTS[0], TIED_CUP), 1);

const readWith = (path, value) => readBackup(JSON.stringify(set(JSON.parse(TEXT), path, value)));

const pathsIn = value =>
  Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map(path => [key, ...path]),
  ]);

test('any roster and history come back exactly', () => {
  const players = PLAYER_IDS.map((id, index) => player(id, { deleted: index % 5 === 0 }));
  always(anySeason, fc.boolean(), (sessions, organizer) => {
    const summaries = oldestFirst(sessions.map(session => ({ ...summarize(session), organizer })));
    expect(readBackup(writeBackup({ players, summaries }, 7))).toEqual({
      backup: { createdAt: 7, players, summaries },
    });
  });
});

test('a version-1 backup opens whole', () => {
  const { backup } = readBackup(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));
  expect(backup.players).toHaveLength(6);
  expect(backup.summaries.map(({ name }) => name)).toEqual([
    'Spring night',
    'Pairs cup',
    'Drop-in',
  ]);
  const aoi = backup.players.find(({ name }) => name === 'Aoi');
  expect(playerTrend(backup.summaries, aoi.id)).toMatchObject({ wins: 2, losses: 2, pointDiff: 4 });
});

test('a backup that an editor saved again is the same backup', () => {
  const club = {
    players: [player('Zoe', { name: 'Zoë' })],
    summaries: [{ ...TIED_CUP, name: 'ダブルス' }],
  };
  const indented = JSON.stringify(JSON.parse(writeBackup(club, 1)), null, 2);
  const resaved = `\ufeff${indented}\n`.replace(/\n/g, '\r\n').normalize('NFD');
  expect(readBackup(resaved)).toEqual({ backup: { createdAt: 1, ...club } });
});

describe('a file is refused with its cause', () => {
  test('wherever it is cut off', () => {
    expect(readBackup('').error).toMatch('empty');
    for (let length = 1; length < TEXT.length; length++) {
      expect(readBackup(TEXT.slice(0, length)).error).toMatch('cut off');
    }
  });

  test.each(['Name,Wins\nAoi,3', '{"version":1,"players":[]}', '[]', 'null', '\x89PNG\r\n'])(
    'when it is foreign: %j',
    text => expect(readBackup(text).error).toMatch('not a Doubles Bracket backup'),
  );

  test('when it is newer, whatever else it holds', () => {
    const text = '{"format":"doubles-bracket-backup","version":2,"clubs":[]}';
    expect(readBackup(text).error).toMatch('newer version');
  });

  test('when it is over 50 MB', () => {
    expect(backupSizeProblem(LIMITS.backupBytes)).toBeNull();
    expect(readBackup(TEXT.padEnd(LIMITS.backupBytes + 1)).error).toMatch('too large: 51 MB');
  });

  test.each([
    ['sessions[1].matches[0].scoreB', 11, 'damaged in session 2: Scores cannot be tied.'],
    ['sessions[0].matches[0].sideA[0]', 'e9', 'a side that is not in this session'],
    ['sessions[0].entrants[0].playerId', 'Ben', 'A player is entered twice'],
    ['sessions[0].sessionId', TIED_CUP.sessionId, 'A session is listed twice'],
    ['sessions[0].sessionId', '__proto__', 'sessionId'],
    ['sessions[1].totalMatches', 2, 'More matches are played than planned'],
    ['players[0].id', 'Ben', 'A player is listed twice'],
    ['players[0].name', 'A'.repeat(21), 'at most 20 characters'],
  ])('when %s is %j', (path, value, cause) => expect(readWith(path, value).error).toMatch(cause));

  test('when any one value is of the wrong kind', () => {
    for (const path of pathsIn(JSON.parse(TEXT))) {
      expect([path, readWith(path, [{ odd: 1 }])]).toEqual([path, { error: expect.any(String) }]);
      for (const value of [null, undefined, -1.5, ''])
        expect(() => readWith(path, value)).not.toThrow();
    }
  });
});
