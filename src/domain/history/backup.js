import cloneDeepWith from 'lodash/cloneDeepWith.js';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';
import { array, boolean, number, string } from 'yup';
import { field, shapeProblem } from '../fields.js';
import { LIMITS } from '../limits.js';
import { cleanName } from '../names.js';
import { scheduleProblem, stateProblem } from '../operations/integrity.js';
import { runSteps } from '../schedule/index.js';
import { summarize } from '../summary.js';
import { oldestFirst } from './records.js';
import { lineupOf } from './standings.js';

const FORMAT = 'doubles-bracket-backup';
const VERSION = 1;
const OPENING = `{"format":"${FORMAT}"`;
const MEGABYTE = 1024 * 1024;

const REFUSALS = {
  empty: 'This file is empty. Copy or download the backup again.',
  foreign: 'This file is not a Doubles Bracket backup. Choose a file made with Back up.',
  cutOff: 'This backup is cut off or garbled. Copy or download it again.',
  newer: 'This backup was made by a newer version of the app. Update the app to restore it.',
};

const { id, time, record } = field;

const PLAYER = {
  id,
  name: field.playerName,
  position: field.position,
  createdAt: time,
  deleted: boolean().required(),
};
const HEADING = {
  sessionId: id,
  name: field.sessionName,
  mode: field.mode,
  createdAt: time,
  finishedAt: time,
  totalMatches: number().required().integer(),
  organizer: boolean(),
};

const fileShape = record({
  format: string(),
  version: number().required().oneOf([VERSION]),
  createdAt: time,
  players: array(record(PLAYER)).required(),
  sessions: array().required(),
});
const sessionShape = record({
  ...HEADING,
  pairing: field.pairing,
  entrants: array(record({ id, playerId: id.nullable(), label: field.playerName }))
    .required()
    .min(LIMITS.players.min)
    .max(LIMITS.players.max),
  pairs: array(
    record({ id, label: field.playerName.nullable(), entrantIds: array(id).required().length(2) }),
  ).required(),
  matches: array().required(),
});

/** The text of a backup. It holds who played and the scores; every figure follows from those. */
export const writeBackup = ({ players, summaries }, createdAt) =>
  JSON.stringify({
    format: FORMAT,
    version: VERSION,
    createdAt,
    players: players.map(player => pick(player, Object.keys(PLAYER))),
    sessions: oldestFirst(summaries).map(summary => ({
      ...pick(summary, Object.keys(HEADING)),
      ...lineupOf(summary),
      matches: summary.matches,
    })),
  });

/** Why a file of this size is not to be read, or null. */
export const backupSizeProblem = bytes =>
  bytes > LIMITS.backupBytes
    ? `This file is too large: ${Math.ceil(bytes / MEGABYTE)} MB, where a backup can have at ` +
      `most ${LIMITS.backupBytes / MEGABYTE} MB.`
    : null;

const parseFile = text => {
  if (!text) return { error: REFUSALS.empty };
  try {
    const file = JSON.parse(text);
    if (file?.format !== FORMAT) return { error: REFUSALS.foreign };
    return file.version > VERSION ? { error: REFUSALS.newer } : { file };
  } catch {
    const ours = OPENING.startsWith(text) || text.includes(`"${FORMAT}"`);
    return { error: ours ? REFUSALS.cutOff : REFUSALS.foreign };
  }
};

/** A file that went through an editor may spell its names in another Unicode form. */
const withCleanNames = value =>
  cloneDeepWith(value, (inner, key) => {
    if (key === 'matches') return inner;
    const isName = (key === 'name' || key === 'label') && typeof inner === 'string';
    return isName ? cleanName(inner) : undefined;
  });

const playedMatches = session => session.matches.map(match => ({ ...match, state: 'done' }));

const sessionProblem = session =>
  shapeProblem(sessionShape, session) ??
  scheduleProblem(session, session.matches) ??
  playedMatches(session).map(stateProblem).find(Boolean) ??
  (session.totalMatches < session.matches.length ? 'More matches are played than planned' : null);

const summaryOf = session => ({
  ...summarize({ ...session, matches: playedMatches(session) }),
  ...pick(session, Object.keys(HEADING)),
});

const repeatProblem = (list, key, what) =>
  uniqBy(list, key).length < list.length ? `A ${what} is listed twice` : null;

// yup goes on to print the offending value, which may be the size of the file.
const damaged = (problem, place = '') => ({
  error: `This backup is damaged${place}: ${problem.split(', but the final value')[0]}.`,
});

/** `readBackup`, pausing after each session so that a long history does not freeze the screen. */
export function* backupSteps(text) {
  const tooLarge = backupSizeProblem(text.length);
  // Trimming also drops a byte order mark.
  const { file, error } = tooLarge ? { error: tooLarge } : parseFile(text.trim());
  if (error) return { error };
  const players = withCleanNames(file.players);
  const fileProblem =
    shapeProblem(fileShape, { ...file, players }) ?? repeatProblem(players, 'id', 'player');
  if (fileProblem) return damaged(fileProblem);
  const summaries = [];
  for (const entry of file.sessions) {
    const session = withCleanNames(entry);
    const problem = sessionProblem(session);
    if (problem) return damaged(problem, ` in session ${summaries.length + 1}`);
    summaries.push(summaryOf(session));
    yield;
  }
  const repeat = repeatProblem(summaries, 'sessionId', 'session');
  if (repeat) return damaged(repeat);
  return { backup: { createdAt: file.createdAt, players, summaries } };
}

/** Gives `{backup: {createdAt, players, summaries}}`, or `{error}` with the cause. */
export const readBackup = text => runSteps(backupSteps(text));
