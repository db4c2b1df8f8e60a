import { HttpsError } from 'firebase-functions/https';
import uniqBy from 'lodash/uniqBy.js';
import { array, object, string } from 'yup';
import { field, ruleFrom, shapeProblem } from '../../src/domain/fields.js';
import {
  applyOperation,
  CALL_LIMITS,
  CODE_LENGTH,
  isParting,
} from '../../src/domain/operations/index.js';

const isCreate = operation => operation?.type === 'create';

const sequenceProblem = operations => {
  if (operations.some(isCreate)) return 'A create must be the first operation of createSession';
  if (operations.slice(0, -1).filter(Boolean).some(isParting)) {
    return 'Nothing can follow a delete or a leave';
  }
  return null;
};

const creationProblem = ([first, ...rest]) =>
  isCreate(first)
    ? (applyOperation(null, first, {}).error ?? sequenceProblem(rest))
    : 'The first operation must be a create';

// The rest of each operation is checked as it is applied: one bad one does not hold up the others.
const operations = array(object({ id: field.id, type: string().required() }).required())
  .required()
  .min(1)
  .max(CALL_LIMITS.operations)
  .test(ruleFrom(list => uniqBy(list, 'id').length < list.length && 'Operation ids must differ'));

export const createRequest = field.record({
  operations: operations.test(ruleFrom(creationProblem)),
});

export const updateRequest = field.record({
  ownerUid: string()
    .required()
    .matches(/^[A-Za-z\d]{1,128}$/),
  sessionId: field.id,
  asOf: field.time.optional(),
  operations: operations.test(ruleFrom(sequenceProblem)),
});

export const joinRequest = field.record({ join: string().required().length(CODE_LENGTH) });

export const checked = (schema, data) => {
  const problem =
    JSON.stringify(data ?? null).length > CALL_LIMITS.characters
      ? `A call can have at most ${CALL_LIMITS.characters} characters`
      : shapeProblem(schema, data);
  if (problem) throw new HttpsError('invalid-argument', problem);
  return data;
};
