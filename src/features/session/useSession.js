import { useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { namerOf } from '../../domain';
import { selectSession } from './sessionsSlice';

/** A session as it is now. If it is deleted, its last state, for a screen on its way out. */
export const useSession = sessionId => {
  const session = useSelector(state => selectSession(state, sessionId));
  const last = useRef(session);
  if (session) last.current = session;
  return last.current;
};

export const useNamer = ({ entrants, pairs }) =>
  useMemo(() => namerOf({ entrants, pairs }), [entrants, pairs]);
