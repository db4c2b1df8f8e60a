import { CODE_ALPHABET, invitationTo, readCode } from '../../src/domain';

test('codes use every letter and digit but 0, O, 1 and I', () => {
  expect(new Set(CODE_ALPHABET).size).toBe(32);
  expect(CODE_ALPHABET).toMatch(/^[2-9A-HJ-NP-Z]+$/);
});

test.each([
  'abc234',
  ' ABC 234\n',
  'abc-234',
  'ａｂｃ　２３４',
  '\u200eABC\u200b234',
  'ID: abc234',
  `${invitationTo({ name: 'Bring ID please', code: 'ABC234' })} See you there`,
])('%j is read as ABC234', text => {
  expect(readCode(text)).toBe('ABC234');
});
