import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import sortBy from 'lodash/sortBy';
import { catchUp, replayOperation } from '../../src/domain';
import { scoreFields } from '../../src/features/session/sessionActions';
import { plannedChange, plannedSession } from '../store/support/sessions';

const START = { ...plannedSession({ pairCount: 5 }), status: 'active', version: 1, asOf: 1 };

const STEPS = {
  score: (session, match, now) => scoreFields(match, 99, now),
  clear: (session, match) => ({ type: 'clear', matchId: match.id }),
  replan: session => ({
    type: 'replan',
    ...plannedChange(session, { kind: 'courts', courts: 3 - session.courts }),
  }),
};

const steps = fc.array(
  fc.record({ kind: fc.constantFrom(...Object.keys(STEPS)), index: fc.nat(3), delay: fc.nat() }),
  { maxLength: 20, size: 'max' },
);

test('news in any order, and repeated, ends in the server’s state', () => {
  const property = fc.property(steps, evening => {
    let server = START;
    const sent = evening.map(({ kind, index, delay }, step) => {
      const now = step + 2;
      const operation = STEPS[kind](server, server.matches[index], now);
      server = replayOperation(server, operation, { uid: 'u', organizer: true, now }).session;
      if (kind !== 'replan') return { delay, matches: [server.matches[index]] };
      server = { ...server, asOf: now };
      return { delay, session: server };
    });
    const caughtUp = sortBy(sent, 'delay').reduce(catchUp, START);
    expect(caughtUp).toEqual(server);
    expect(sent.reduce(catchUp, caughtUp)).toBe(caughtUp);
  });
  fc.assert(property, { seed: 6, numRuns: 100 });
});

test('what a new checkpoint does not change stays the same object', () => {
  const session = { ...cloneDeep(START), asOf: 2 };
  session.matches[0].state = 'inProgress';
  const next = catchUp(START, { session });
  expect(next).toEqual(session);
  expect(next.entrants).toBe(START.entrants);
  expect(next.matches[1]).toBe(START.matches[1]);
});
