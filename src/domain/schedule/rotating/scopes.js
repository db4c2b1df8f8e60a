// A scope is a run of seats, `{from, to, weight}`, within which meeting twice costs `weight`.
import isEqual from 'lodash/isEqual.js';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import { ANY } from './roles.js';

/** Evenings often end early, so the opening rounds must be fair by themselves. */
export const OPENING_ROUNDS = 8;

const MAIN_WEIGHT = 4;
const SPACING_WEIGHT = 2;
/** The share of all partnerships that can be counted on when players come, go or change role. */
const SHORT_LAP = 0.8;

function countPartnerships({ history, positions }, rota) {
  const couples = new Set();
  const add = (a, b) => couples.add(Math.min(a, b) * positions.length + Math.max(a, b));
  const played = history.flat();
  for (let seat = 0; seat < played.length; seat += 2) add(played[seat], played[seat + 1]);
  for (const { present, roles } of uniqBy(rota, 'present')) {
    for (const one of present) {
      present
        .filter(other => one < other && (roles[one] === ANY || roles[one] !== roles[other]))
        .forEach(other => add(one, other));
    }
  }
  return couples.size;
}

/**
 * What the search minimises, given the first seat of each round in `starts`.
 *
 * Opponents count over the whole schedule, and again over its opening rounds. Partners count within
 * each lap, a run of as many sides as there are partnerships, so that none recurs while another is
 * unused; and across the seam of two laps, so that none comes twice running. When players come, go
 * or change role, no lap is ever complete: partners then count over the whole schedule, and shorter
 * laps only keep the repeats apart. Each scope also says how many `couples` can meet in it.
 */
export function chooseScopes(evening, rota, starts) {
  const { history, attendance, positions, split } = evening;
  const end = starts[starts.length - 1];
  const scope = (from, to, weight) => ({ from, to: Math.min(to, end), weight });
  const whole = scope(0, end, MAIN_WEIGHT);
  const openingEnd = starts[OPENING_ROUNDS] ?? end;
  const opponents = openingEnd < end ? [whole, scope(0, openingEnd, MAIN_WEIGHT)] : [whole];

  const partnerships = countPartnerships(evening, rota);
  const isSteady =
    attendance.every(present => isEqual(present, attendance[0])) &&
    (!split || 4 * partnerships === attendance[0].length * attendance[0].length);
  const lap = 2 * Math.floor(isSteady ? partnerships : SHORT_LAP * partnerships);
  const cuts = range(0, end, lap);
  const laps = weight => cuts.map(cut => scope(cut, cut + lap, weight));
  const seams = starts
    .slice(2)
    .map((to, round) => scope(starts[round], to, SPACING_WEIGHT))
    .filter(({ from, to }) => cuts.some(cut => from < cut && cut < to));
  const partners = isSteady || lap >= end ? laps(MAIN_WEIGHT) : [whole, ...laps(SPACING_WEIGHT)];

  const stillOpen = (scopes, couples) =>
    scopes.filter(({ to }) => to > starts[history.length]).map(one => ({ ...one, couples }));
  return {
    partners: stillOpen([...partners, ...seams], partnerships),
    opponents: stillOpen(opponents, (positions.length * (positions.length - 1)) / 2),
  };
}
