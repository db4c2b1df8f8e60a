import mapValues from 'lodash/mapValues.js';
import { array, boolean, lazy, object, string } from 'yup';
import { field } from '../fields.js';
import { LIMITS } from '../limits.js';

// The longest schedule: the most fixed pairs, all on one court.
const MOST_PAIRS = LIMITS.players.max / 2;
const MOST_MATCHES = (MOST_PAIRS * (MOST_PAIRS - 1)) / 2;
export const ROUND_NUMBERS = { min: 1, max: MOST_MATCHES + LIMITS.rounds.max };

const { id, time, count, record } = field;
const entrantId = string()
  .required()
  .matches(/^e\d{1,2}$/);
const side = array(entrantId).required().length(2);
const round = count(ROUND_NUMBERS);
// Matches are checked against their session by `scheduleProblem`.
const matchList = array().required().max(MOST_MATCHES);

const lineup = {
  courts: count(LIMITS.courts),
  rounds: count(LIMITS.rounds).nullable(),
  entrants: array(
    record({
      id: entrantId,
      label: field.playerName,
      playerId: id.nullable(),
      position: field.position.nullable(),
      away: array(record({ from: round, to: round.nullable() })).max(MOST_MATCHES),
    }),
  )
    .required()
    .min(LIMITS.players.min)
    .max(LIMITS.players.max),
  pairs: array(
    record({
      id: string()
        .required()
        .matches(/^p\d{1,2}$/),
      label: field.playerName.nullable(),
      entrantIds: side,
    }),
  )
    .required()
    .max(MOST_PAIRS),
};

/** One of several records, told apart by the value at `key`. */
const variants = (key, common, shapes) => {
  const tag = { [key]: string().required().oneOf(Object.keys(shapes)) };
  const schemas = new Map(
    Object.entries(mapValues(shapes, shape => record({ ...tag, ...common, ...shape }))),
  );
  return lazy(value => schemas.get(value?.[key]) ?? object(tag).required());
};

const entrantIds = array(entrantId).required().min(1).max(2);
const arrival = record({
  label: field.playerName.optional(),
  playerId: id.optional(),
  position: field.position.nullable(),
});

const change = variants(
  'kind',
  {},
  {
    join: { players: array(arrival).required().max(2) },
    rest: { entrantIds, rounds: count(LIMITS.rounds) },
    leave: { entrantIds },
    return: { entrantIds },
    courts: { courts: lineup.courts },
    rounds: { rounds: count(LIMITS.rounds) },
    swap: { matchId: id, outId: entrantId, inId: entrantId },
  },
);

const newSession = record({
  id,
  name: field.sessionName,
  mode: field.mode,
  pairing: field.pairing,
  positionSplit: boolean().required(),
  createdAt: time,
  ...lineup,
  matches: matchList,
});

export const CREATED_FIELDS = Object.keys(newSession.fields);

const overwrite = { matchId: id, seenUpdatedAt: time.nullable() };

export const operationShape = variants(
  'type',
  { id, at: time },
  {
    create: { session: newSession },
    score: {
      ...overwrite,
      sideA: side,
      sideB: side,
      scoreA: count(LIMITS.score),
      scoreB: count(LIMITS.score),
    },
    clear: overwrite,
    mark: { matchId: id, inProgress: boolean().required() },
    replan: {
      change,
      seed: count({ min: 0, max: 2 ** 32 }),
      plan: record({ ...lineup, slots: matchList }),
    },
    rename: { name: field.sessionName },
    relabel: { entrantId, label: field.playerName },
    finish: {},
    delete: {},
    leave: {},
  },
);
