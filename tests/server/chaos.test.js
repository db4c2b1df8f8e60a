import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { catchUp, isDone } from '../../src/domain';
import * as actions from '../../src/features/session/sessionActions';
import { closeDevices, newClub, until } from './support/device';
import { keyOf, stored, storedMatches } from './support/inspect';

const SEED = Number(process.env.SEED ?? 6);
const OPERATIONS = 500;

afterEach(closeDevices);

const dice = () => {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 20000 });
  return sides => rolls.pop() % sides;
};

// No two scores in the run are equal, so a score can be traced by its value.
const textOf = ({ scoreA, scoreB }) => `${scoreA}-${scoreB}`;

/** Follows a device across restarts: all that it queued, and every score it was told of. */
const follow = device => {
  const log = { queued: new Map(), told: new Set() };
  const note = () => {
    const { outbox } = device.record();
    outbox.forEach(operation => log.queued.set(operation.id, operation));
    device.notices().forEach(({ mine }) => mine && log.told.add(textOf(mine)));
  };
  device.store.subscribe(note);
  return { ...log, resume: () => device.store.subscribe(note) };
};

test('6 clients and 500 operations on failing lines end equal, with no score lost', async () => {
  const roll = dice();
  const club = await newClub(5, { players: 14, courts: 3, rounds: 30 });
  const [organizer] = club;
  const logs = club.map(follow);
  const queued = () => logs.flatMap(log => [...log.queued.values()]);

  for (let step = 0; queued().length < OPERATIONS; step++) {
    const who = roll(club.length);
    const device = club[who];
    // Play moves down the schedule, so that a change of plan has later rounds to change.
    const { length } = device.session().matches;
    const index = Math.floor(((length - 8) * queued().length) / OPERATIONS) + roll(8);
    const kind = roll(100);
    if (kind < 50) device.score(index, 50 + (step % 50), Math.floor(step / 50));
    else if (kind < 60) device.act(actions.clearResult, device.match(index));
    else if (kind < 72) device.act(actions.markMatch, device.match(index).id, roll(3) > 0);
    else if (kind < 74) organizer.act(actions.renameSession, `Night ${step}`);
    else if (kind < 77) organizer.change({ kind: 'courts', courts: 2 + roll(2) });
    else if (kind < 84) device.setLine(['down', 'deaf', 'stalled'][roll(3)]);
    else if (kind < 98) device.setLine('up');
    else await device.relaunch().then(logs[who].resume);
    await sleep(roll(80));
  }

  club.forEach(device => device.setLine('up'));
  for (const device of club) await device.synced();
  const matches = await storedMatches(organizer.session());
  const server = catchUp(await stored(`sessions/${keyOf(organizer.session())}`), { matches });
  expect(sortBy(matches, 'id')).toMatchObject(sortBy(server.matches, 'id'));
  for (const device of club) await until(() => isEqual(device.session(), server));

  // A writer's last word on a match stands, or they were told. Their earlier ones they replaced.
  const standing = new Set(server.matches.filter(isDone).map(textOf));
  for (const log of logs) {
    const results = [...log.queued.values()].filter(({ type }) => /score|clear/.test(type));
    const lastWords = [...new Map(results.map(result => [result.matchId, result])).values()];
    const scores = lastWords.filter(({ type }) => type === 'score').map(textOf);
    expect(scores.filter(score => !standing.has(score) && !log.told.has(score))).toEqual([]);
  }
  for (const match of server.matches.filter(isDone)) {
    const entered = queued().find(operation => textOf(operation) === textOf(match));
    expect(match).toMatchObject({ sideA: entered.sideA, sideB: entered.sideB });
  }
  expect(standing.size).toBeGreaterThan(20);
  expect(logs.flatMap(log => [...log.told]).length).toBeGreaterThan(20);
});
