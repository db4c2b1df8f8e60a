import { randomUUID } from 'node:crypto';
import { changeSteps, generateSchedule, runSteps, simpleLineup } from '../../../src/domain';

/** A simple-mode session as the preview hands it to Start. `pairCount` makes its pairs fixed. */
export const plannedSession = ({ players = 8, pairCount, courts = 2, rounds = 7 } = {}) => {
  const settings = {
    pairing: pairCount ? 'fixed' : 'rotating',
    positionSplit: false,
    courts,
    rounds: pairCount ? null : rounds,
  };
  const lineup = simpleLineup({ ...settings, players: pairCount ? pairCount * 2 : players });
  const { matches } = generateSchedule({ ...settings, ...lineup, seed: 1 });
  const about = { id: randomUUID(), name: 'Club night', mode: 'simple', createdAt: 1000 };
  return { ...about, ...settings, ...lineup, matches };
};

/** An organizer's change as its preview hands it to Apply. */
export const plannedChange = (session, change) => ({
  change,
  seed: 1,
  plan: runSteps(changeSteps(session, change, 1)).plan,
});
