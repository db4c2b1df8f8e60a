import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/**
 * Calls `onChance` when the phone finds a network or the app returns to the front. These are only
 * hints to try again early: nothing waits for them, since a phone can be wrong about its signal.
 */
export const watchConnectivity = onChance => {
  // NetInfo would otherwise poll an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let network;
  NetInfo.addEventListener(({ isConnected, type }) => {
    const before = network;
    network = isConnected ? type : null;
    if (network && before !== undefined && network !== before) onChance();
  });

  let away = false;
  AppState.addEventListener('change', state => {
    if (state === 'inactive') return;
    if (away && state === 'active') onChance();
    away = state === 'background';
  });
};
