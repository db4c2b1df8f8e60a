import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

/** Rounds looked at before one round fewer is given up as impossible, and between two yields. */
const STEPS_PER_ATTEMPT = 150000;
const STEPS_PER_SLICE = 3000;
/** How often a meeting bumps two others when one would do, to get out of a dead end. */
const DETOUR_CHANCE = 0.1;

/** Whether counting alone leaves room: for each pair's meetings, and on the courts. */
function mightFit(meetings, roundCount, { courts, isPresent }) {
  const owed = countBy(meetings.flat());
  const pairs = Object.keys(owed).map(Number);
  const rounds = range(roundCount);
  const room = round =>
    Math.min(courts, Math.floor(pairs.filter(pair => isPresent(pair, round)).length / 2));
  return (
    sumBy(rounds, room) >= meetings.length &&
    pairs.every(pair => rounds.filter(round => isPresent(pair, round)).length >= owed[pair])
  );
}

/** The meetings that must leave a round for this one to enter it, or null if it may not. */
function bumpedBy(meeting, list, round, { courts, isPresent, arrives, random }) {
  if (!isPresent(meeting[0], round) || !isPresent(meeting[1], round)) return null;
  const bumped = list.filter(other => other.includes(meeting[0]) || other.includes(meeting[1]));
  if (bumped.length === 0 && list.length === courts) {
    bumped.push(list[Math.floor(random() * courts)]);
  }
  const losesWelcome = pair => arrives(pair, round) && !meeting.includes(pair);
  return bumped.some(other => other.some(losesWelcome)) ? null : bumped;
}

/** Picks at random among the rounds where the meeting bumps the fewest others. */
function choosePlace(meeting, rounds, field) {
  const detour = field.random() < DETOUR_CHANCE;
  let best = null;
  rounds.forEach((list, round) => {
    const bumped = bumpedBy(meeting, list, round, field);
    const cost = bumped && (detour ? Math.min(bumped.length, 1) : bumped.length) + field.random();
    if (bumped && (!best || cost < best.cost)) {
      best = { round, bumped, cost };
    }
  });
  return best;
}

/** Moves the last round's meetings into the others, each bumping what is in its way. */
function* absorbLastRound(original, field) {
  const rounds = original.slice(0, -1);
  const homeless = [...original[rounds.length]];
  for (let steps = 0; homeless.length > 0 && steps < STEPS_PER_ATTEMPT; steps += rounds.length) {
    const meeting = homeless.shift();
    const place = choosePlace(meeting, rounds, field);
    if (place) {
      rounds[place.round] = [
        ...rounds[place.round].filter(one => !place.bumped.includes(one)),
        meeting,
      ];
    }
    homeless.push(...(place?.bumped ?? [meeting]));
    if (steps % STEPS_PER_SLICE < rounds.length) yield;
  }
  return homeless.length === 0 ? rounds : null;
}

/** Shortens a playable list of rounds, one round at a time, for as long as that works. */
export function* squeeze(rounds, field) {
  const hopeful = rounds.length > 1 && mightFit(rounds.flat(), rounds.length - 1, field);
  const shorter = hopeful ? yield* absorbLastRound(rounds, field) : null;
  return shorter ? yield* squeeze(shorter, field) : rounds;
}
