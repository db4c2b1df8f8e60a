import { readNumber, resultProblem } from '../../src/domain';

test.each([
  ['07', 7],
  ['２１', 21],
  [' 9 ', 9],
  ['\u300015', 15],
  ['0', 0],
  ['99', 99],
])('"%s" is the score %i', (typed, score) => {
  expect(readNumber(typed)).toBe(score);
  expect(resultProblem(score, 50)).toBeNull();
});

test.each(['1.5', '-1', '100', '1e1', '0x1', '2 1', 'ten'])('"%s" is not a score', typed => {
  const message = 'A score is a whole number from 0 to 99';
  expect(resultProblem(readNumber(typed), 5)).toBe(message);
  expect(resultProblem(null, readNumber(typed))).toBe(message);
});

test('a result needs two scores that differ', () => {
  expect(resultProblem(readNumber(''), 5)).toBe('Enter both scores');
  expect(resultProblem(readNumber('07'), readNumber('７'))).toBe('Scores cannot be tied');
});
