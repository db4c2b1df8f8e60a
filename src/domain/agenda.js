import groupBy from 'lodash/groupBy.js';
import { isDone, isStarted, lastRoundOf, playersOf, playsIn } from './matches.js';
import { isAway } from './schedule/index.js';

/** The schedule by round, each with the ids of those who are there but sit out. */
export const roundsOf = ({ entrants, matches }) =>
  Object.values(groupBy(matches, 'round')).map(own => {
    const { round } = own[0];
    const playing = new Set(own.flatMap(playersOf));
    const resting = entrants.filter(entrant => !playing.has(entrant.id) && !isAway(entrant, round));
    return { round, matches: own, restingIds: resting.map(entrant => entrant.id) };
  });

/** Unplayed matches in the order they will be played: one that was passed over goes last. */
const queueOf = matches => {
  const reached = lastRoundOf(matches.filter(isStarted));
  const waiting = matches.filter(match => !isStarted(match));
  return [
    ...matches.filter(match => isStarted(match) && !isDone(match)),
    ...waiting.filter(match => match.round > reached),
    ...waiting.filter(match => match.round <= reached),
  ];
};

export const nextMatchOf = (matches, entrantId) =>
  queueOf(matches.filter(match => playsIn(match, entrantId)))[0];

/**
 * Each court's match "now" and "next", as `{turn, waitingFor}` by match id. Courts finish at
 * their own pace, so a free court's match is only "next" while its players are busy elsewhere.
 */
export const turnsOf = matches => {
  const queues = Object.values(groupBy(matches, 'court'))
    .map(queueOf)
    .filter(queue => queue.length);
  const turns = new Map();
  for (const [first, second] of queues) {
    const ahead = queues.filter(([other]) => isStarted(other) || other.round < first.round);
    const waitingFor = isStarted(first)
      ? []
      : playersOf(first).filter(id => ahead.some(([other]) => playsIn(other, id)));
    turns.set(first.id, { turn: waitingFor.length ? 'next' : 'now', waitingFor });
    if (second && !waitingFor.length) turns.set(second.id, { turn: 'next', waitingFor: [] });
  }
  return turns;
};

/**
 * The `rounds` that still matter: from the one being played on, and before it only the matches
 * that were passed over, which most often lack a score that someone forgot to enter.
 */
export const openRounds = (rounds, turns) => {
  const current = rounds.findIndex(({ matches }) => matches.some(match => turns.has(match.id)));
  return rounds.flatMap((round, index) => {
    const unplayed = round.matches.filter(match => !isDone(match));
    if (!unplayed.length) return [];
    return index < current ? { ...round, matches: unplayed, restingIds: [] } : round;
  });
};
