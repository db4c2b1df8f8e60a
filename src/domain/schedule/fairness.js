import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { lastRoundOf, playersOf } from '../matches.js';
import { isAway } from './attendance.js';

function countMeetings(couples) {
  const counts = new Map();
  for (const [one, other] of couples) {
    const key = JSON.stringify(one < other ? [one, other] : [other, one]);
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return [...counts.values()];
}

const opponentsIn = ({ sideA, sideB }) => sideA.flatMap(one => sideB.map(other => [one, other]));

/** `members` is one player, or the two of a fixed pair, who are away when either is. */
function attendanceOf(members, onCourtByRound) {
  let played = 0;
  let wait = 0;
  let longestWait = 0;
  onCourtByRound.forEach((onCourt, index) => {
    const plays = onCourt.has(members[0].id);
    played += plays ? 1 : 0;
    wait = plays || members.some(member => isAway(member, index + 1)) ? 0 : wait + 1;
    longestWait = Math.max(longestWait, wait);
  });
  return { played, longestWait };
}

/** The sides beyond the partnerships that exist, given the roles that players have in them. */
function unavoidableRepeats(sides, positionSplit) {
  const [backs, fronts] = [0, 1].map(place => new Set(sides.map(side => side[place])));
  const playsBoth = id => !positionSplit || (backs.has(id) && fronts.has(id));
  const [free, bound] = partition([...new Set(sides.flat())], playsBoth);
  const boundBacks = bound.filter(id => backs.has(id)).length;
  const [freeSides, boundSides] = partition(sides, side => side.some(playsBoth));
  return (
    Math.max(0, freeSides.length - free.length * ((free.length - 1) / 2 + bound.length)) +
    Math.max(0, boundSides.length - boundBacks * (bound.length - boundBacks))
  );
}

/** The figures that tell an organizer how fair a schedule is. */
export function describeFairness({ pairing, entrants, pairs, positionSplit, matches }) {
  const fixed = pairing === 'fixed';
  const byRound = groupBy(matches, 'round');
  const rounds = Array.from(
    { length: lastRoundOf(matches) },
    (_, index) => byRound[index + 1] ?? [],
  );
  const onCourtByRound = rounds.map(round => new Set(round.flatMap(playersOf)));
  const units = fixed
    ? pairs.map(pair => entrants.filter(entrant => pair.entrantIds.includes(entrant.id)))
    : entrants.map(entrant => [entrant]);
  const records = units.map(members => attendanceOf(members, onCourtByRound));
  const played = records.map(record => record.played);
  const sides = fixed ? [] : matches.flatMap(match => [match.sideA, match.sideB]);
  return {
    rounds: rounds.length,
    courtsUsed: Math.max(0, ...rounds.map(round => round.length)),
    fewestMatches: Math.min(matches.length, ...played),
    mostMatches: Math.max(0, ...played),
    repeatedPartners: sides.length - countMeetings(sides).length,
    unavoidableRepeats: unavoidableRepeats(sides, positionSplit),
    mostOpposed: Math.max(0, ...countMeetings(matches.flatMap(opponentsIn))),
    longestWait: Math.max(0, ...records.map(record => record.longestWait)),
  };
}
