import pick from 'lodash/pick.js';
import { LIMITS } from './limits.js';
import { newEntrant, newPair } from './lineup.js';
import { isStarted, nextRound, playsIn } from './matches.js';
import { scheduleSteps } from './schedule/index.js';
import { swapPlayer } from './swap.js';

const PLAN = ['entrants', 'pairs', 'courts', 'rounds'];
const SLOT = ['round', 'court', 'sideA', 'sideB'];
const NO_ROUND_LEFT = { error: 'Every round has started. Add a round first.' };

const hasRoundLeft = session =>
  session.pairing === 'fixed' || nextRound(session.matches) <= session.rounds;

const editAbsences = (session, entrantIds, edit) => ({
  entrants: session.entrants.map(entrant =>
    entrantIds.includes(entrant.id) ? { ...entrant, away: edit(entrant.away ?? []) } : entrant,
  ),
});

const endedBefore = (spans, round) =>
  spans
    .filter(span => span.from < round)
    .map(span => ({ from: span.from, to: Math.min(span.to ?? Infinity, round - 1) }));

const absence = (session, entrantIds, span) =>
  editAbsences(session, entrantIds, spans => [...endedBefore(spans, span.from), span]);

/** The first round in which a player could still be called on, if only as a stand-in. */
const firstOpenRound = (matches, entrantId) => {
  const played = matches.filter(match => isStarted(match) && playsIn(match, entrantId));
  const open = matches.filter(
    match => !isStarted(match) && !played.some(({ round }) => round === match.round),
  );
  return Math.min(nextRound(matches), ...open.map(match => match.round));
};

const join = (session, { players }) => {
  const { entrants, pairs, pairing, mode } = session;
  if (players.length !== (pairing === 'fixed' ? 2 : 1)) {
    return { error: pairing === 'fixed' ? 'Pick two players' : 'Pick one player' };
  }
  if (entrants.length + players.length > LIMITS.players.max) {
    return { error: `A session can have at most ${LIMITS.players.max} players` };
  }
  const present = entrants.find(
    ({ playerId }) => playerId && players.some(player => player.playerId === playerId),
  );
  if (present) return { error: `${present.label} is already in this session` };
  if (!hasRoundLeft(session)) return NO_ROUND_LEFT;

  const away = endedBefore([{ from: 1, to: null }], nextRound(session.matches));
  const arrivals = players.map((player, index) => ({
    ...newEntrant(entrants.length + index + 1, player),
    away,
  }));
  const ids = arrivals.map(entrant => entrant.id);
  return {
    entrants: [...entrants, ...arrivals],
    pairs: pairing === 'fixed' ? [...pairs, newPair(pairs.length + 1, ids, mode)] : pairs,
  };
};

/** For each kind of change, the session fields that it alters before the schedule is made again. */
const EDITS = {
  join,
  rest: (session, { entrantIds, rounds }) => {
    const from = nextRound(session.matches);
    if (!hasRoundLeft(session)) return NO_ROUND_LEFT;
    return absence(session, entrantIds, { from, to: from + rounds - 1 });
  },
  leave: (session, { entrantIds }) =>
    absence(session, entrantIds, {
      from: firstOpenRound(session.matches, entrantIds[0]),
      to: null,
    }),
  return: (session, { entrantIds }) =>
    hasRoundLeft(session)
      ? editAbsences(session, entrantIds, spans => endedBefore(spans, nextRound(session.matches)))
      : NO_ROUND_LEFT,
  courts: (session, { courts }) => ({ courts }),
  rounds: (session, { rounds }) => {
    const started = nextRound(session.matches) - 1;
    if (session.pairing === 'fixed') return { error: 'Fixed pairs play until all have met' };
    return rounds < started ? { error: `Round ${started} has already started` } : { rounds };
  },
  swap: swapPlayer,
};

/**
 * Plans an organizer's change during play, in steps like `scheduleSteps`. Returns `{plan}`, the
 * line-up and schedule that the session would have, or `{error}`.
 */
export function* changeSteps(session, change, seed) {
  const edit = EDITS[change.kind](session, change);
  if (edit.error) return edit;
  const next = { ...session, ...edit };
  const { matches, error } = yield* scheduleSteps({
    ...next,
    rounds: next.rounds ?? undefined,
    seed,
  });
  if (error) return { error };
  return { plan: { ...pick(next, PLAN), slots: matches.map(match => pick(match, SLOT)) } };
}
