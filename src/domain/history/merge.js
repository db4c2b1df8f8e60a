import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../limits.js';
import { cleanName, nameKey } from '../names.js';

const onRoster = players => players.filter(player => !player.deleted);

/** For each player id, the ids of the sessions that they were in. */
const attendanceOf = summaries => {
  const attendance = new Map();
  for (const { sessionId, rows } of summaries) {
    for (const { playerId } of rows) {
      if (!attendance.has(playerId)) attendance.set(playerId, new Set());
      attendance.get(playerId).add(sessionId);
    }
  }
  return attendance;
};

/**
 * Which of the backup's `strangers`, whose ids the device's roster lacks, are on it under another
 * id: as a map from the backup's id to the device's. They are those who hold the same place in a
 * session that both have, and then those who have the same name.
 */
const sameAs = (device, backup, strangers) => {
  const strangerIds = new Set(strangers.map(player => player.id));
  const inBackup = new Set(backup.players.map(player => player.id));
  const free = new Set(device.players.map(player => player.id).filter(id => !inBackup.has(id)));
  const histories = [attendanceOf(device.summaries), attendanceOf(backup.summaries)];
  const haveMet = (a, b) =>
    histories.some(seen => [...(seen.get(a) ?? [])].some(id => seen.get(b)?.has(id)));
  const ids = new Map();
  const match = (from, to) => {
    if (!strangerIds.has(from) || ids.has(from) || !free.has(to) || haveMet(from, to)) return;
    ids.set(from, to);
    free.delete(to);
  };

  const kept = new Map(device.summaries.map(summary => [summary.sessionId, summary.rows]));
  for (const { sessionId, rows } of backup.summaries) {
    const holders = new Map(kept.get(sessionId)?.map(row => [row.entrantId, row.playerId]));
    rows.forEach(row => match(row.playerId, holders.get(row.entrantId)));
  }
  const byName = new Map(onRoster(device.players).map(({ id, name }) => [nameKey(name), id]));
  onRoster(strangers).forEach(({ id, name }) => match(id, byName.get(nameKey(name))));
  return ids;
};

/** "Aoi 2", or the next number that is not `taken`, shortened as far as it must be. */
const numberedName = (name, taken) => {
  const characters = [...splitGraphemes(name)];
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const stem = characters.slice(0, LIMITS.playerName - suffix.length).join('');
    if (!taken.has(nameKey(stem + suffix))) return cleanName(stem + suffix);
  }
};

/** The `newcomers` under names that nobody else on the roster has, and who had to be `renamed`. */
const withFreeNames = (newcomers, roster) => {
  const held = new Set(roster.map(player => nameKey(player.name)));
  const taken = new Set([...held, ...newcomers.map(player => nameKey(player.name))]);
  const renamed = [];
  const players = newcomers.map(player => {
    if (player.deleted) return player;
    const name = held.has(nameKey(player.name)) ? numberedName(player.name, taken) : player.name;
    if (name !== player.name) renamed.push({ from: player.name, to: name });
    [held, taken].forEach(names => names.add(nameKey(name)));
    return { ...player, name };
  });
  return { players, renamed };
};

/**
 * What restoring adds to a device; both are `{players, summaries}`. Whatever the device has stays
 * as it is. Gives `{error}`, or the new `players` and `summaries`, the device's own summaries that
 * are `relinked` to a matched player, the players `matched` to one on the device, and the
 * `{from, to}` of any who were `renamed` to keep names unique.
 */
export const mergeBackup = (device, backup) => {
  const playerIds = new Set(device.players.map(player => player.id));
  const strangers = backup.players.filter(player => !playerIds.has(player.id));
  const ids = sameAs(device, backup, strangers);
  const roster = onRoster(device.players);
  const newcomers = strangers.filter(player => !ids.has(player.id));
  const size = roster.length + onRoster(newcomers).length;
  if (size > LIMITS.roster) {
    const excess = `The roster would have ${size} players, and it holds ${LIMITS.roster}.`;
    return { error: `${excess} Delete some players first.` };
  }

  const relink = summary => ({
    ...summary,
    rows: summary.rows.map(row => ({ ...row, playerId: ids.get(row.playerId) ?? row.playerId })),
  });
  const sessionIds = new Set(device.summaries.map(summary => summary.sessionId));
  const hasMatched = ({ rows }) => rows.some(row => ids.has(row.playerId));
  return {
    ...withFreeNames(newcomers, roster),
    summaries: backup.summaries.filter(({ sessionId }) => !sessionIds.has(sessionId)).map(relink),
    relinked: device.summaries.filter(hasMatched).map(relink),
    matched: strangers.filter(player => ids.has(player.id)),
  };
};
