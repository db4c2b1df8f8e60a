import pick from 'lodash/pick';
import { applyOperation, CALL_LIMITS, CREATED_FIELDS, playsIn } from '../../src/domain';
import { newOperation, scoreFields } from '../../src/features/session/sessionActions';
import { plannedChange, plannedSession } from '../store/support/sessions';

const ORGANIZER = { uid: 'organizer', organizer: true, now: 5000 };
const MEMBER = { uid: 'member', organizer: false, now: 5000 };

const apply = (session, fields, actor = ORGANIZER) =>
  applyOperation(session, newOperation(fields), actor);
const create = session => apply(null, { type: 'create', session });

const { session: fresh } = create(plannedSession({ players: 9 }));
const [first] = fresh.matches;
const { session: scored } = apply(fresh, scoreFields(first, 21, 15));
const clearing = match => ({ type: 'clear', matchId: match.id, seenUpdatedAt: match.updatedAt });
const marking = { type: 'mark', matchId: first.id, inProgress: true };

describe('create', () => {
  test('takes the roles from the caller, and nothing extra from the matches', () => {
    const planned = plannedSession();
    const matches = planned.matches.map(match => ({ ...match, id: 'x', paid: true }));
    expect(create({ ...planned, matches }).session).toEqual({
      ...planned,
      ...{ code: null, ownerUid: 'organizer', status: 'active', finishedAt: null, version: 1 },
    });
  });

  test('keeps the results of a session that is shared again', () => {
    expect(create(pick(scored, CREATED_FIELDS)).session).toEqual(scored);
  });

  test('leaves an existing session as it is', () => {
    expect(apply(scored, { type: 'create', session: plannedSession() }).session).toBe(scored);
  });

  test.each([
    [{ sideA: ['e1', 'e99'] }, 'not in this session'],
    [{ sideA: ['e1', 'e1'] }, 'used twice'],
    [{ court: 2 }, 'used twice'],
    [{ round: 0 }, 'no valid round'],
    [{ state: 'won' }, 'unknown state'],
    [{ state: 'done', scoreA: 5, scoreB: 5 }, 'tied'],
  ])('refuses a match with %j', (fault, reason) => {
    const session = plannedSession();
    Object.assign(session.matches[0], fault);
    expect(create(session)).toEqual({ code: 'invalid', error: expect.stringContaining(reason) });
  });

  test('of the largest session, played out, fits in one call', () => {
    const session = plannedSession({ pairCount: 24, courts: 1 });
    const result = {
      state: 'done',
      scoreA: 21,
      scoreB: 15,
      updatedBy: 'u'.repeat(28),
      updatedAt: 2e12,
    };
    session.matches.forEach(match => Object.assign(match, result));
    session.entrants.forEach(entrant => (entrant.label = '👨‍👩‍👧‍👦'.repeat(20)));
    expect(create(session).error).toBeUndefined();
    expect(JSON.stringify(session).length).toBeLessThan(CALL_LIMITS.characters / 1.6);
  });
});

describe('a result', () => {
  test('is refused when it would replace one that its writer has not seen', () => {
    const conflict = {
      code: 'conflict',
      error: 'Updated by another device',
      match: scored.matches[0],
    };
    expect(apply(scored, scoreFields(first, 21, 18), MEMBER)).toEqual(conflict);
    expect(apply(scored, clearing(first), MEMBER)).toEqual(conflict);
  });

  test('replaces one that its writer has seen or wrote, with a strictly later time', () => {
    const corrected = { scoreB: 18, updatedAt: 5001 };
    const seen = apply(scored, scoreFields(scored.matches[0], 21, 18), MEMBER);
    expect(seen.session.matches[0]).toMatchObject({ ...corrected, updatedBy: 'member' });
    expect(apply(scored, scoreFields(first, 21, 18)).session.matches[0]).toMatchObject(corrected);
  });

  test('is not disturbed by an equal score or a mark', () => {
    expect(apply(scored, scoreFields(first, 21, 15), MEMBER).session).toBe(scored);
    expect(apply(scored, marking, MEMBER).session).toBe(scored);
  });

  test('once cleared leaves a scheduled match', () => {
    const { session } = apply(scored, clearing(scored.matches[0]), MEMBER);
    expect(session.matches[0]).toMatchObject({ state: 'scheduled', scoreA: null, scoreB: null });
  });
});

describe('replan', () => {
  const [leaver] = first.sideA;
  const leaving = {
    type: 'replan',
    ...plannedChange(fresh, { kind: 'leave', entrantIds: [leaver] }),
  };

  test('leaves a score for the old line-up with no match to land on', () => {
    const { session } = apply(fresh, leaving);
    expect(apply(session, scoreFields(first, 21, 15), MEMBER).code).toBe('replanned');
  });

  test('plans around a match that was played since the preview', () => {
    const { matches } = apply(scored, leaving).session;
    expect(matches.filter(match => playsIn(match, leaver))).toEqual([scored.matches[0]]);
  });

  test('refuses a plan that cannot be played', () => {
    const plan = { ...leaving.plan, slots: [first, first] };
    expect(apply(fresh, { ...leaving, plan }).code).toBe('invalid');
  });
});

test('only the organizer manages a session, and only a member leaves it', () => {
  for (const fields of [{ type: 'rename', name: 'Mine' }, { type: 'finish' }, { type: 'delete' }]) {
    expect(apply(fresh, fields, MEMBER).code).toBe('forbidden');
  }
  expect(apply(fresh, { type: 'leave' }).code).toBe('forbidden');
  expect(apply(fresh, { type: 'leave' }, MEMBER)).toEqual({ session: null });
});

test('a finished session can only be deleted, and a deleted one takes nothing', () => {
  const { session } = apply(fresh, { type: 'finish', at: 4000 });
  expect(session).toMatchObject({ status: 'finished', finishedAt: 4000, version: 2 });
  for (const fields of [scoreFields(first, 21, 15), marking, { type: 'rename', name: 'Late' }]) {
    expect(apply(session, fields).code).toBe('finished');
    expect(apply(null, fields).code).toBe('deleted');
  }
  expect(apply(session, { type: 'delete' })).toEqual({ session: null });
});

test.each([
  null,
  'score',
  {},
  { id: 'a', at: 1, type: 'constructor' },
  { id: 'a', at: 1, type: 'rename', name: ' ' },
])('%j is no operation', operation =>
  expect(applyOperation(fresh, operation, ORGANIZER).code).toBe('invalid'),
);
