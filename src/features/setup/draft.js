import { createSelector, nanoid } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {
  cleanName,
  countProblem,
  defaultRounds,
  LIMITS,
  namedLineup,
  positionBalance,
  scheduleSteps,
  sessionNameProblem,
  simpleLineup,
} from '../../domain';
import { counted, formatDate } from '../../utils/format';
import { newSeed, runInSlices } from '../../utils/planning';
import { selectRoster } from '../roster/rosterSlice';

/**
 * The form as it stands against today's roster: `roster` and the checked-in `players` carry this
 * session's positions, and anyone deleted meanwhile has dropped out.
 */
export const selectDraft = createSelector(
  [state => state.setup.draft, selectRoster],
  (draft, usual) => {
    const roster = usual.map(player =>
      draft.positions[player.id] ? { ...player, position: draft.positions[player.id] } : player,
    );
    const checkedIn = new Set(draft.playerIds);
    const players = roster.filter(player => checkedIn.has(player.id));
    const couples = draft.couples.filter(couple =>
      couple.every(id => players.some(player => player.id === id)),
    );
    const numbered = draft.pairing === 'fixed' ? draft.pairCount * 2 : draft.playerCount;
    const size = draft.mode === 'simple' ? numbered : players.length;
    const usualRounds = defaultRounds(Math.max(size, LIMITS.players.min));
    return { ...draft, roster, players, couples, size, rounds: draft.rounds ?? usualRounds };
  },
);

/** The counts that the form asks for, with their limits. */
export const countsOf = ({ mode, pairing }) => ({
  ...(mode === 'simple' && pairing === 'fixed' && { pairCount: LIMITS.simplePairs }),
  ...(mode === 'simple' && pairing === 'rotating' && { playerCount: LIMITS.simplePlayers }),
  courts: LIMITS.courts,
  ...(pairing === 'rotating' && { rounds: LIMITS.rounds }),
});

export const fieldProblems = draft => ({
  name: cleanName(draft.name) && sessionNameProblem(draft.name),
  ...mapValues(countsOf(draft), (limits, key) => countProblem(draft[key], limits)),
});

/** What the checked-in players still lack before they can play, or null. */
export const shortfallOf = ({ players, couples, pairing, positionSplit }) => {
  const { min, max } = LIMITS.players;
  const missing = positionSplit && positionBalance(players).missing;
  const unpaired = players.length - couples.length * 2;
  if (players.length > max) return `${players.length - max} too many: a session holds ${max}`;
  if (players.length < min) return `Needs ${counted(min - players.length, 'more player')}`;
  if (missing) return `Needs ${counted(missing.count, `more ${missing.position} player`)}`;
  if (pairing !== 'fixed' || !unpaired) return null;
  return unpaired % 2 ? 'Needs 1 more player for even pairs' : `${unpaired} still to be paired`;
};

export const sessionFrom = draft => {
  const createdAt = Date.now();
  const fixed = draft.pairing === 'fixed';
  return {
    id: nanoid(),
    name: cleanName(draft.name) || formatDate(createdAt),
    createdAt,
    ...pick(draft, ['mode', 'pairing', 'positionSplit', 'courts']),
    rounds: fixed ? null : draft.rounds,
    ...(draft.mode === 'simple'
      ? simpleLineup({ ...draft, players: draft.size })
      : namedLineup(draft.players, fixed ? draft.couples : [])),
  };
};

/** Resolves to `{matches}` or `{error}`, a different schedule each time. */
export const planMatches = session =>
  runInSlices(scheduleSteps({ ...session, rounds: session.rounds ?? undefined, seed: newSeed() }));
