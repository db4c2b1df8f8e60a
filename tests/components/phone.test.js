import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { openApp, startSession, tap, typeScores } from './openApp';

const HOME_BAR = 34;
const FIRST_MATCH = /^Round 1, court 1/;

const paddingBelow = element =>
  element
    ? [StyleSheet.flatten(element.props.style)?.paddingBottom, ...paddingBelow(element.parent)]
    : [];

beforeEach(async () => {
  await openApp();
  await startSession();
});

test('a result is typed on the number pad, ranked and still there after a restart', async () => {
  await tap(FIRST_MATCH);
  expect(screen.getAllByLabelText(/^Score for/)[0]).toHaveProp('inputMode', 'numeric');
  await typeScores('21', '21');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await typeScores('21', '15');
  await tap('Save');
  await tap('Ranking', 'tab');
  expect(screen.getAllByRole('button', { name: /^Rank 1, P\d, 1-0, 100%, \+6/ })).toHaveLength(2);

  await screen.unmountAsync();
  await openApp();
  expect(screen.getByText('1/14 done · 13 remaining')).toBeOnTheScreen();
});

test('one sheet follows another without a native modal, of which iOS shows one at a time', async () => {
  await tap('Manage session');
  await tap('Edit name');
  expect(screen.getByLabelText('Session name')).toBeOnTheScreen();
  expect(screen.queryByText('Finish session')).toBeNull();
  expect(screen.root.findAll(element => element.type === 'Modal')).toHaveLength(0);
});

test('tabs, sheets and footers stay above the home bar', async () => {
  expect(paddingBelow(screen.getByRole('tab', { name: 'Ranking' }))).toContain(HOME_BAR);
  await tap(FIRST_MATCH);
  expect(paddingBelow(screen.getByText('Save'))).toContain(HOME_BAR);
  for (const button of ['Close', 'Back', 'New session']) await tap(button);
  expect(paddingBelow(screen.getByText('Generate'))).toContain(HOME_BAR);
});
