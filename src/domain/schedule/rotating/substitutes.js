import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { isStarted, playersOf } from '../../matches.js';
import { isAway } from '../attendance.js';
import { newMatch } from '../match.js';
import { backFirst } from '../positions.js';
import { describeEvening } from './evening.js';
import { queueAfter } from './queue.js';
import { ANY, fitsSeat, roleOf } from './roles.js';

/** How often `id` has had one of `others` on the same side, or across the net. */
function timesMet(matches, id, others, sameSide) {
  const met = (own, across) =>
    own.includes(id) ? (sameSide ? own : across).filter(one => others.includes(one)).length : 0;
  return sumBy(matches, ({ sideA, sideB }) => met(sideA, sideB) + met(sideB, sideA));
}

/** Those resting in the match's round, fairest first as a stand-in on `side`. */
function benchFor(match, side, request) {
  const { entrants, matches } = request;
  const busy = matches.filter(({ round }) => round === match.round).flatMap(playersOf);
  const across = side === match.sideA ? match.sideB : match.sideA;
  const staying = ids =>
    ids.filter(
      id =>
        !isAway(
          entrants.find(one => one.id === id),
          match.round,
        ),
    );
  const { turns } = queueAfter(describeEvening(request));
  const turnOf = entrant => turns[entrants.indexOf(entrant)];
  return sortBy(
    entrants.filter(entrant => !busy.includes(entrant.id) && !isAway(entrant, match.round)),
    entrant => !turnOf(entrant).owed,
    entrant => turnOf(entrant).load,
    entrant => timesMet(matches, entrant.id, staying(side), true),
    entrant => -turnOf(entrant).wait,
    entrant => timesMet(matches, entrant.id, staying(across), false),
  );
}

/** The first choice of one entrant a seat in which every side `fits`, or null. */
function firstLineUp(choices, fits, chosen = []) {
  const seat = chosen.length;
  if (seat === choices.length) return chosen;
  for (const entrant of choices[seat]) {
    const possible =
      !chosen.includes(entrant) && (seat % 2 === 0 || fits([chosen[seat - 1], entrant]));
    const lineUp = possible && firstLineUp(choices, fits, [...chosen, entrant]);
    if (lineUp) return lineUp;
  }
  return null;
}

/** The match with stand-ins for whoever is away, or null when nobody can step in. */
function withStandIns(match, request) {
  const { entrants, positionSplit } = request;
  const seated = playersOf(match).map(id => entrants.find(entrant => entrant.id === id));
  if (isStarted(match) || !seated.some(entrant => isAway(entrant, match.round))) return match;
  const choices = seated.map((entrant, seat) =>
    isAway(entrant, match.round)
      ? benchFor(match, seat < 2 ? match.sideA : match.sideB, request)
      : [entrant],
  );
  const fits = side => side.every((one, seat) => fitsSeat(positionSplit ? roleOf(one) : ANY, seat));
  const arranged = side => (positionSplit ? backFirst(side) : side);
  // An "either" partner changes role only if the match would otherwise be lost.
  const lineUp = firstLineUp(choices, fits) ?? firstLineUp(choices, side => fits(arranged(side)));
  const sideAt = seat => arranged(lineUp.slice(seat, seat + 2)).map(entrant => entrant.id);
  return lineUp && newMatch({ ...match, pairing: 'rotating', sideA: sideAt(0), sideB: sideAt(2) });
}

/** The matches of the rounds under way, with nobody left in one that they are away for. */
export function* settleRoundsUnderWay(request) {
  const underWay = request.matches.filter(match => match.round < request.firstOpenRound);
  let matches = underWay;
  for (const match of underWay) {
    const settled = withStandIns(match, { ...request, matches });
    if (settled !== match) {
      matches = matches.flatMap(one => (one === match ? (settled ?? []) : one));
      yield;
    }
  }
  return matches;
}
