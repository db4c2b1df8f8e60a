import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { openApp, settle, startSession, tap, typeScores } from './openApp';

const pressBack = async () => {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
};

beforeEach(async () => {
  await openApp();
  await startSession();
  await tap(/^Round 1, court 1/);
});

test('back closes the sheet first, and then the screen under it', async () => {
  await pressBack();
  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('back asks before it drops a typed score, and back again keeps it', async () => {
  await typeScores('21');
  await pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByDisplayValue('21')).toBeOnTheScreen();
});
