import { isDone } from '../matches.js';
import { newMatch } from '../schedule/index.js';
import { scheduleProblem, stateProblem } from './integrity.js';
import { refuse } from './refusals.js';

/** A new session. Its matches may carry results, as when a session is shared again. */
export const create = ({ session }, actor) => {
  const problem =
    scheduleProblem(session, session.matches) ?? session.matches.map(stateProblem).find(Boolean);
  if (problem) return refuse('invalid', problem);
  const matches = session.matches.map(match => ({
    ...newMatch({ ...match, pairing: session.pairing }),
    state: match.state,
    ...(isDone(match) && {
      scoreA: match.scoreA,
      scoreB: match.scoreB,
      updatedBy: actor.uid,
      updatedAt: actor.now,
    }),
  }));
  return {
    session: {
      ...session,
      matches,
      code: null,
      ownerUid: actor.uid,
      status: 'active',
      finishedAt: null,
      version: 1,
    },
  };
};
