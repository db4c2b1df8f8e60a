import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import {
  LIMITS,
  mergeBackup,
  nameKey,
  playerTrend,
  readBackup,
  seasonTable,
  writeBackup,
} from '../../../src/domain';
import { clubOf, night, player, THREE_NIGHTS } from '../../fixtures/nights.mjs';
import { always } from '../support/evenings';

const BACKUP = clubOf(...THREE_NIGHTS);
const NOTHING = { players: [], summaries: [], relinked: [] };

const restored = (device, backup) => {
  const { players, summaries, relinked } = mergeBackup(device, backup);
  return {
    players: [...device.players, ...players],
    summaries: [...unionBy(relinked, device.summaries, 'sessionId'), ...summaries],
  };
};

const withRoster = (...players) => ({ players, summaries: [] });
const rosterOf = club => club.players.filter(({ deleted }) => !deleted).map(({ name }) => name);

test('an empty phone gets everything, and a second restore adds nothing', () => {
  expect(restored(withRoster(), BACKUP)).toEqual(BACKUP);
  expect(mergeBackup(BACKUP, BACKUP)).toMatchObject(NOTHING);
});

test('a rename or a deletion made since the backup stands', () => {
  const device = withRoster(player('Aoi', { name: 'Aoi S' }), player('Ben', { deleted: true }));
  expect(rosterOf(restored(device, BACKUP))).toEqual(['Aoi S', 'Chloe', 'Dev', 'Emi']);
});

describe('a player whose name was typed again on a new phone', () => {
  const retyped = player('aoi', { id: 'retyped' });
  const device = {
    players: [retyped],
    summaries: [night('2026-06-06T21:00', ['retyped Ines 21-3 Jun Kofi'])],
  };

  test('is one player, with both histories', () => {
    const club = restored(device, BACKUP);
    expect(rosterOf(club)).toEqual(['aoi', 'Ben', 'Chloe', 'Dev', 'Emi']);
    expect(playerTrend(club.summaries, 'retyped')).toMatchObject({ wins: 4, losses: 6 });
  });

  test('is not added by a second restore, even after a rename', () => {
    const club = restored(device, BACKUP);
    club.players[0] = { ...retyped, name: 'Blue' };
    expect(mergeBackup(club, BACKUP)).toMatchObject(NOTHING);
  });

  test('also gets the sessions that this phone had joined', () => {
    const club = restored({ players: [retyped], summaries: [THREE_NIGHTS[0]] }, BACKUP);
    expect(playerTrend(club.summaries, 'retyped')).toMatchObject({ wins: 3, losses: 6 });
  });
});

describe('namesakes stay apart', () => {
  test('when the backup’s was deleted', () => {
    const backup = { ...BACKUP, players: [player('Aoi', { deleted: true })] };
    const club = restored(withRoster(player('Aoi', { id: 'newcomer' })), backup);
    expect(playerTrend(club.summaries, 'newcomer').points).toEqual([]);
    expect(club.players[1]).toEqual(backup.players[0]);
  });

  test('when the backup knows both, and then one is numbered', () => {
    const device = withRoster(player('Ben', { name: 'Aoi' }), player('Dev', { name: 'aoi 2' }));
    expect(mergeBackup(device, BACKUP).renamed).toEqual([{ from: 'Aoi', to: 'Aoi 3' }]);
  });

  test('within 20 characters', () => {
    const name = '👨‍👩‍👧‍👦'.repeat(20);
    const backup = withRoster(player('Aoi', { name }), player('Ben'));
    const { players } = mergeBackup(withRoster(player('Ben', { name })), backup);
    expect(players[0].name).toBe(`${'👨‍👩‍👧‍👦'.repeat(18)} 2`);
  });
});

test('a restore that would overfill the roster is refused', () => {
  const device = withRoster(...range(LIMITS.roster - 4).map(index => player(`P${index}`)));
  expect(mergeBackup(device, BACKUP)).toEqual({ error: expect.stringContaining('1001 players') });
});

test('any two clubs merge with nothing lost or doubled, and names stay unique', () => {
  const ids = [...'abcdefgh'];
  const anyPlayer = fc.record({
    id: fc.constantFrom(...ids),
    name: fc.constantFrom('Aoi', 'AOI', 'Aoi 2', 'Ben', 'Chloe'),
    deleted: fc.constantFrom(false, false, true),
  });
  const anyClub = fc.record({
    players: fc
      .uniqueArray(anyPlayer, { selector: ({ id }) => id, maxLength: 6 })
      .map(some => uniqBy(some, ({ id, name, deleted }) => (deleted ? id : nameKey(name))))
      .map(some => some.map(fields => player(fields.name, fields))),
    summaries: fc.subarray(
      range(5).map(at => {
        const [a, b, c, d] = ids.slice(at);
        return night(`2026-03-0${at + 1}T21:00`, [`${a} ${b} 21-15 ${c} ${d}`]);
      }),
    ),
  });
  always(fc.array(fc.tuple(anyClub, anyClub), { minLength: 20 }), cases => {
    for (const [device, backup] of cases) {
      const club = restored(device, backup);
      const sessions = unionBy(device.summaries, backup.summaries, 'sessionId').length;
      expect(sumBy(seasonTable(club.summaries), 'wins')).toBe(2 * sessions);
      expect(uniqBy(rosterOf(club), nameKey)).toEqual(rosterOf(club));
      expect(readBackup(writeBackup(club, 1)).error).toBeUndefined();
      expect(mergeBackup(club, backup)).toMatchObject(NOTHING);
    }
  });
});
