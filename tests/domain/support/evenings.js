import fc from 'fast-check';
import { generateSchedule, simpleLineup } from '../../../src/domain';

/** Checks a fast-check property on a fixed seed. */
export const always = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 60 });

/** A simple-mode session with nothing played. */
export const evening = ({ pairing = 'rotating', positionSplit = false, seed = 1, ...sizes }) => {
  const { players, courts, rounds } = sizes;
  const lineup = simpleLineup({ pairing, players, positionSplit });
  const session = { mode: 'simple', pairing, positionSplit, courts, rounds, ...lineup };
  return { ...session, ...generateSchedule({ ...session, seed }) };
};

export const done = (scoreA, scoreB) => ({ state: 'done', scoreA, scoreB });

/** The session with whatever `resultOf(match, index)` gives laid over each match. */
export const withResults = (session, resultOf) => ({
  ...session,
  matches: session.matches.map((match, index) => ({ ...match, ...resultOf(match, index) })),
});

// Few different scores, so that ties on every key are common.
const anyResult = fc.constantFrom(
  null,
  { state: 'inProgress' },
  done(11, 9),
  done(9, 11),
  done(11, 7),
);

/** Sessions of both pairings, part-way through. */
export const anyEvening = fc
  .record({
    pairing: fc.constantFrom('fixed', 'rotating'),
    players: fc.integer({ min: 2, max: 6 }).map(pairs => pairs * 2),
    courts: fc.integer({ min: 1, max: 3 }),
    seed: fc.nat(),
    results: fc.array(anyResult, { minLength: 33, maxLength: 33 }),
  })
  .map(({ results, ...setup }) => withResults(evening(setup), (match, index) => results[index]));
