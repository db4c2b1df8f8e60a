import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { pick } from '@react-native-documents/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import Share from 'react-native-share';
import { readBackup } from '../../src/domain';
import device from '../fixtures/store-v1.json';
import { openApp, tap } from './openApp';

beforeEach(async () => {
  await createAsyncStorage('doubles-bracket').setMany(device);
  await openApp();
  await tap('History', 'tab');
});

test('a touch on the chart leads from the season table to a past session', async () => {
  await tap('Season table', 'tab');
  await tap(/^Rank 3, Aoi/);
  const chart = screen.getByLabelText(/^Win rate chart of 2 sessions/);
  await fireEventAsync(screen.UNSAFE_getAllByType('RCTScrollView').at(-1), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  expect(screen.getByText('Won 2 of the last 4 matches')).toBeOnTheScreen();
  await fireEventAsync(chart, 'responderRelease', { nativeEvent: { locationX: 50 } });
  await tap(/^Open Spring night/);
  expect(screen.getByRole('button', { name: /^Rank 1, Aoi, 2-0/ })).toBeOnTheScreen();
});

test('a backup goes to the share sheet as a named file, and a failure is shown', async () => {
  Share.open.mockRejectedValueOnce(new Error('No space left'));
  await tap('Backup and export');
  await tap('Back up');
  const [{ urls, filenames, ...options }] = Share.open.mock.lastCall;
  const text = Buffer.from(urls[0].split(';base64,')[1], 'base64').toString();
  expect(readBackup(text).backup.summaries).toHaveLength(3);
  expect(filenames).toEqual([expect.stringMatching(/^doubles-backup-.*\.json$/)]);
  expect(options).toMatchObject({ useInternalStorage: true, failOnCancel: false });
  expect(screen.getByText('No space left')).toBeOnTheScreen();
  await tap('OK');
});

test('closing the file picker is no error', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  await tap('Backup and export');
  await tap('Restore a backup');
  expect(pick).toHaveBeenCalled();
  expect(screen.queryByText('Not restored')).toBeNull();
});
