import fc from 'fast-check';
import range from 'lodash/range';
import { anyEvening } from '../support/evenings';

export const PLAYER_IDS = range(14).map(index => `player${index}`);

const DAY_MS = 24 * 60 * 60 * 1000;

const named = (session, ids) => ({
  ...session,
  mode: 'detailed',
  entrants: session.entrants.map((entrant, at) => ({
    ...entrant,
    playerId: ids[at],
    label: ids[at],
  })),
  pairs: session.pairs.map(pair => ({ ...pair, label: null })),
});

const anyNight = fc.record({
  session: anyEvening,
  ids: fc.shuffledSubarray(PLAYER_IDS, { minLength: PLAYER_IDS.length }),
  simple: fc.constantFrom(false, false, false, true),
  finishedAt: fc.integer({ min: 0, max: 90 }).map(day => Date.UTC(2025, 10, 15) + day * DAY_MS),
});

/** Finished sessions of every kind, in no order, across a new year and with matches unplayed. */
export const anySeason = fc.array(anyNight, { maxLength: 12 }).map(nights =>
  nights.map(({ session, ids, simple, finishedAt }, index) => ({
    ...(simple ? session : named(session, ids)),
    id: `session${10 + index}`,
    name: `Night ${index}`,
    createdAt: finishedAt,
    finishedAt,
  })),
);
