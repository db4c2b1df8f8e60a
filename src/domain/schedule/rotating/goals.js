import isEqual from 'lodash/isEqual.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { createLedger, fewestRepeats } from './ledger.js';
import { ANY } from './roles.js';

/** Evenings often end early, so the opening rounds must be fair by themselves. */
export const OPENING_ROUNDS = 8;
/** After a late change, the same goes for this many rounds to come. */
const NEXT_ROUNDS = 3;

const WHOLE_WEIGHT = 2;
const OPENING_WEIGHT = 1;
const LAP_WEIGHT = 3;

function countPartnerships({ history, positions }, rota) {
  const couples = new Set();
  const add = (a, b) => couples.add(Math.min(a, b) * positions.length + Math.max(a, b));
  const played = history.flat();
  for (let seat = 0; seat < played.length; seat += 2) {
    add(played[seat], played[seat + 1]);
  }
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
 * Opponents count over the whole schedule, and again over its opening rounds. Partners count within
 * each lap, a run of as many sides as there are partnerships, so that none recurs while another is
 * unused. When players come, go or change role, laps do not line up, and partners count as
 * opponents do.
 */
function chooseScopes({ history, attendance, split }, rota, partnerships) {
  const lineUps = [...history, ...rota.map(round => round.lineUp)];
  const seatCount = sumBy(lineUps, 'length');
  const openingRounds = Math.max(OPENING_ROUNDS, history.length + NEXT_ROUNDS);
  const openingSeats = sumBy(lineUps.slice(0, openingRounds), 'length');
  const scope = (from, length, weight) => ({
    from,
    to: Math.min(from + length, seatCount),
    weight,
  });
  const opponentScopes = [scope(0, seatCount, WHOLE_WEIGHT)];
  if (openingSeats < seatCount) {
    opponentScopes.push(scope(0, openingSeats, OPENING_WEIGHT));
  }
  const laps = range(0, seatCount, 2 * partnerships).map(from =>
    scope(from, 2 * partnerships, LAP_WEIGHT),
  );
  const isSteady = attendance.every(present => isEqual(present, attendance[0]));
  const lapsLineUp = isSteady && !(split && attendance[0].length % 2 === 1);
  return { seatCount, opponentScopes, partnerScopes: lapsLineUp ? laps : opponentScopes };
}

/** The ledgers that the search minimises, and the lowest costs that counting allows them. */
export function createGoals(evening, rota) {
  const playerCount = evening.positions.length;
  const partnerships = countPartnerships(evening, rota);
  const { seatCount, partnerScopes, opponentScopes } = chooseScopes(evening, rota, partnerships);
  const floorOf = (scopes, seatsPerMeeting, couples) =>
    sumBy(scopes, s => s.weight * fewestRepeats((s.to - s.from) / seatsPerMeeting, couples));
  return {
    partners: createLedger(playerCount, partnerScopes),
    opponents: createLedger(playerCount, opponentScopes),
    partnerFloor: floorOf(partnerScopes, 2, partnerships),
    opponentFloor: floorOf(opponentScopes, 1, (playerCount * (playerCount - 1)) / 2),
    /** For each seat, the highest price that its partnership has when all are evenly used. */
    fairPrices: range(seatCount).map(seat =>
      sumBy(partnerScopes, ({ from, to, weight }) =>
        from <= seat && seat < to ? weight * Math.ceil((to - from) / (2 * partnerships)) : 0,
      ),
    ),
  };
}
