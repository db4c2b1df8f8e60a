import { shapeProblem } from '../fields.js';
import { create } from './create.js';
import { refuse } from './refusals.js';
import { replan } from './replan.js';
import { clear, mark, score } from './results.js';
import { operationShape } from './shapes.js';

export * from '../codes.js';
export * from './checkpoint.js';
export * from './protocol.js';
export { refuse } from './refusals.js';
export { withPlan } from './replan.js';
export { CREATED_FIELDS } from './shapes.js';

const revise = (session, fields) => ({
  session: { ...session, ...fields, version: session.version + 1 },
});

const drop = () => ({ session: null });

const ON_ONE_MATCH = { score, clear, mark };
const FOR_MEMBERS = { ...ON_ONE_MATCH, leave: drop };
const FOR_ORGANIZER = {
  ...ON_ONE_MATCH,
  replan,
  rename: (session, { name }) => revise(session, { name }),
  relabel: (session, { entrantId, label }) =>
    revise(session, {
      entrants: session.entrants.map(entrant =>
        entrant.id === entrantId ? { ...entrant, label } : entrant,
      ),
    }),
  // The organizer's clock: an evening finished offline keeps its date when it syncs days later.
  finish: (session, { at }) => revise(session, { status: 'finished', finishedAt: at }),
  delete: drop,
};

export const isOnOneMatch = ({ type }) => Object.keys(ON_ONE_MATCH).includes(type);

/** After one of these, its sender no longer has the session. */
export const isParting = ({ type }) => type === 'delete' || type === 'leave';

/** `applyOperation` without the check of shape, for an operation that has passed it before. */
export const replayOperation = (session, operation, actor) => {
  if (operation.type === 'create') return session ? { session } : create(operation, actor);
  const apply = (actor.organizer ? FOR_ORGANIZER : FOR_MEMBERS)[operation.type];
  if (!apply) return refuse('forbidden');
  if (!isParting(operation)) {
    if (!session) return refuse('deleted');
    if (session.status === 'finished') return refuse('finished');
  }
  return apply(session, operation, actor);
};

/**
 * The one way that a session changes, on the device and on the server. `actor` is
 * `{uid, organizer, now}`. Returns `{session}`, null once deleted or left, or `{code, error}`.
 */
export const applyOperation = (session, operation, actor) => {
  const problem = shapeProblem(operationShape, operation);
  return problem ? refuse('invalid', problem) : replayOperation(session, operation, actor);
};
