import { number, object, string, ValidationError } from 'yup';
import { cleanName, playerNameProblem, sessionNameProblem } from './names.js';

export const POSITIONS = ['back', 'front', 'either'];

/** A yup test from a function that returns a message, or null when all is well. */
export const ruleFrom = problemOf => (value, context) => {
  const problem = value === undefined || value === null ? null : problemOf(value);
  // A function, since yup would read "${…}" in a user's name as a template.
  return !problem || context.createError({ message: () => problem });
};

const storedName = problemOf =>
  string().test(
    ruleFrom(name => (name === cleanName(name) ? problemOf(name) : 'A name must be trimmed')),
  );

/** Schemas of the values that sessions, operations and backups share. */
export const field = {
  id: string()
    .required()
    .matches(/^(?!__.*__$)[\w-]{1,80}$/),
  time: number().required().integer().min(0).max(8.64e15),
  count: ({ min, max }) => number().required().integer().min(min).max(max),
  mode: string().required().oneOf(['simple', 'detailed']),
  pairing: string().required().oneOf(['fixed', 'rotating']),
  position: string().required().oneOf(POSITIONS),
  playerName: storedName(playerNameProblem).defined(),
  sessionName: storedName(sessionNameProblem).defined(),
  record: shape => object(shape).required().noUnknown(),
};

/** The first way in which `value` departs from `schema`, or null. Nothing is coerced. */
export const shapeProblem = (schema, value) => {
  try {
    schema.validateSync(value, { strict: true });
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
};
