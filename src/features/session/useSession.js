import pick from 'lodash/pick';
import { useMemo, useRef } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { namerOf } from '../../domain';
import { selectSession } from './sessionsSlice';

/** A session as it is now. If it is deleted, its last state, for a screen on its way out. */
export const useSession = sessionId => {
  const session = useSelector(state => selectSession(state, sessionId));
  const last = useRef(session);
  if (session) last.current = session;
  return last.current;
};

/** What names a session, for parts that a result need not redraw. Empty once it is deleted. */
export const useHeading = sessionId =>
  useSelector(
    state => pick(selectSession(state, sessionId), ['name', 'mode', 'pairing', 'status']),
    shallowEqual,
  );

export const useNamer = ({ entrants, pairs }) =>
  useMemo(() => namerOf({ entrants, pairs }), [entrants, pairs]);
