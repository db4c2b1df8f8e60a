import { subWeeks } from 'date-fns/subWeeks';
import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { createRandom, generateSchedule, namedLineup, summarize } from '../src/domain/index.js';

const NAMES = (
  'Aoi Ben Chloe Dev Emi Farid Grace Hugo Ines Jun Kofi Lena ' +
  'Mateo Nadia Omar Priya Quinn Rosa Sven Tara Uma Viktor Wen Yara'
).split(' ');
const COURTS = 3;
const GAME_POINTS = 21;
const PAIRS_NIGHT_EVERY = 6;
const EVENING_MS = 2 * 60 * 60 * 1000;

/** A player, with the level at which they start and end the season and how often they come. */
const newMember = (index, createdAt, random) => {
  const lap = Math.floor(index / NAMES.length);
  const level = random();
  return {
    player: {
      id: `sample-player-${index + 1}`,
      name: NAMES[index % NAMES.length] + (lap ? ` ${lap + 1}` : ''),
      position: ['back', 'front', 'either'][index % 3],
      createdAt,
      deleted: false,
    },
    // The first player never misses a night and improves all season.
    ...(index === 0
      ? { from: 0, to: 1.3, keenness: Infinity }
      : { from: level, to: level + (random() - 0.5) / 2, keenness: random() / 2 }),
  };
};

/** Plays a game rally by rally. */
const playOut = (match, levelOf, random) => {
  const chance = 0.5 + (sumBy(match.sideA, levelOf) - sumBy(match.sideB, levelOf)) / 10;
  const score = { scoreA: 0, scoreB: 0 };
  while (Math.max(score.scoreA, score.scoreB) < GAME_POINTS) {
    score[random() < chance ? 'scoreA' : 'scoreB'] += 1;
  }
  return { ...match, ...score, state: 'done' };
};

/**
 * A made-up club, as `{players, summaries}`: a roster of `players`, of whom `attending` come to
 * each of the weekly `sessions` up to `endsAt`. The same options give the same season.
 */
export const sampleSeason = ({
  sessions = 40,
  players = 18,
  attending = Math.min(players, 14),
  rounds = 8,
  seed = 1,
  endsAt = Date.UTC(2026, 9, 10, 12),
} = {}) => {
  const random = createRandom(seed);
  const weeksAgo = weeks => subWeeks(endsAt, weeks).getTime();
  const members = range(players).map(index => newMember(index, weeksAgo(sessions), random));
  // Players are drawn into a new order each night, so one schedule of each kind serves them all.
  const schedules = {};

  const playNight = number => {
    const fixed = number % PAIRS_NIGHT_EVERY === 0 && attending % 2 === 0;
    const pairing = fixed ? 'fixed' : 'rotating';
    const keenest = sortBy(members, member => -member.keenness - random()).slice(0, attending);
    const present = sortBy(keenest, () => random());
    const roster = present.map(member => member.player);
    const ids = roster.map(player => player.id);
    const lineup = namedLineup(roster, fixed ? chunk(ids, 2) : []);
    const levels = new Map(
      present.map(({ from, to }, index) => [
        lineup.entrants[index].id,
        from + ((to - from) * number) / sessions,
      ]),
    );
    const plan = { pairing, ...lineup, courts: COURTS, positionSplit: false, seed };
    schedules[pairing] ??= generateSchedule(fixed ? plan : { ...plan, rounds }).matches;
    const summary = summarize({
      ...plan,
      id: `sample-session-${number}`,
      name: fixed ? `Pairs cup ${number / PAIRS_NIGHT_EVERY}` : `Club night ${number}`,
      mode: 'detailed',
      createdAt: weeksAgo(sessions - number) - EVENING_MS,
      finishedAt: weeksAgo(sessions - number),
      matches: schedules[pairing].map(match => playOut(match, id => levels.get(id), random)),
    });
    return { ...summary, organizer: true };
  };

  return {
    players: members.map(member => member.player),
    summaries: range(1, sessions + 1).map(playNight),
  };
};

/** A roster and its summaries under the keys at which the device stores them. */
export const deviceValues = ({ players, summaries }) => ({
  roster: { byId: keyBy(players, 'id') },
  ...keyBy(summaries, summary => `summary:${summary.sessionId}`),
});
