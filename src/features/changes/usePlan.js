import { useEffect, useState } from 'react';
import { changeSteps } from '../../domain';
import { newSeed, runInSlices } from '../../utils/planning';

/** Plans a change, and again whenever the session moves on. Null while it is working. */
export const usePlan = (session, change) => {
  const [seed] = useState(newSeed);
  const [planned, setPlanned] = useState(null);
  useEffect(() => {
    const search = new AbortController();
    runInSlices(changeSteps(session, change, seed), search.signal).then(
      outcome => outcome && setPlanned({ ...outcome, session, change, seed }),
    );
    return () => search.abort();
  }, [session, change, seed]);
  return planned?.session === session ? planned : null;
};
