import memoize from 'lodash/memoize.js';
import uniqBy from 'lodash/uniqBy.js';
import { isStarted } from '../../matches.js';
import { isAway, leavingRound, tooFewError } from '../attendance.js';
import { newMatch } from '../match.js';
import { backFirst } from '../positions.js';
import { circleOrder } from './circle.js';
import { packMeetings } from './pack.js';

/** Who can play when. Rounds count from 0 at the first open one; a pair is away when a member is. */
function describeField(teams, { firstOpenRound, courts, random }) {
  const attendance = memoize(round =>
    teams.map(team => !team.some(member => isAway(member, firstOpenRound + round))),
  );
  const leaving = teams.map(team => Math.min(...team.map(leavingRound)) - firstOpenRound);
  return {
    pairCount: teams.length,
    courts,
    random,
    isPresent: (pair, round) => attendance(round)[pair],
    arrives: (pair, round) => !attendance(round - 1)[pair] && attendance(round)[pair],
    hasLeft: (pair, round) => round >= leaving[pair],
  };
}

export function* planFixed(request) {
  const { entrants, pairs, positionSplit, matches, firstOpenRound } = request;
  const teams = pairs
    .map(pair => pair.entrantIds.map(id => entrants.find(entrant => entrant.id === id)))
    .map(team => (positionSplit ? backFirst(team) : team));
  const field = describeField(teams, request);
  if (teams.filter((_, pair) => field.isPresent(pair, 0)).length < 2) {
    return { error: tooFewError(firstOpenRound) };
  }

  const sides = teams.map(team => team.map(member => member.id));
  const pairOf = new Map(sides.flatMap((side, pair) => side.map(id => [id, pair])));
  const meetingOf = match =>
    [pairOf.get(match.sideA[0]), pairOf.get(match.sideB[0])].sort((a, b) => a - b);
  const isAttended = match =>
    meetingOf(match).every(pair => field.isPresent(pair, match.round - firstOpenRound));
  const kept = matches.filter(
    match => match.round < firstOpenRound && (isStarted(match) || isAttended(match)),
  );

  // Meetings already listed come first, so that their order survives where it can.
  const listed = new Map(matches.map(match => [String(meetingOf(match)), match]));
  const settled = new Set(kept.map(meetingOf).map(String));
  const open = uniqBy([...matches.map(meetingOf), ...circleOrder(teams.length)], String).filter(
    meeting => !settled.has(String(meeting)) && !meeting.some(pair => field.hasLeft(pair, 0)),
  );
  yield;

  const matchFor = meeting =>
    listed.get(String(meeting)) ??
    newMatch({ pairing: 'fixed', sideA: sides[meeting[0]], sideB: sides[meeting[1]] });
  const planned = (yield* packMeetings(open, field)).flatMap((list, round) =>
    list.map((meeting, index) => ({
      ...matchFor(meeting),
      round: firstOpenRound + round,
      court: index + 1,
    })),
  );
  return { matches: [...kept, ...planned] };
}
