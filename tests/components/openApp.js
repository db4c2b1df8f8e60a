import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import App from '../../App';
import { closeSheet } from '../../src/components/overlay/overlays';
import { launch } from '../../src/launch';

jest.useFakeTimers();

// react-native-modal's use of it is harmless: React Native keeps a stub.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;
const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(parts.join(' ')));
}

afterEach(async () => {
  await act(async () => closeSheet());
  clearAllMockStorages();
  expect(complaints.splice(0).filter(text => !KNOWN_WARNING.test(text))).toEqual([]);
});

/** Lets animations and storage finish. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Starts the whole app, by the code that phones run, on what the device has stored. */
export const openApp = async () => {
  await renderAsync(<App {...launch()} />);
  await settle();
};

export const tap = async (name, role = 'button') => {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  await settle();
};

export const startSession = async () => {
  for (const button of ['New session', 'Generate', 'Start']) await tap(button);
};

export const typeScores = async (...scores) => {
  for (const [index, score] of scores.entries()) {
    await fireEventAsync.changeText(screen.getAllByLabelText(/^Score for/)[index], score);
  }
};
