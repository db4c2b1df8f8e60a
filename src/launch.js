import { createAppStore } from './store';

/**
 * Starts reading the device's data at once, while the first screen is being set up. `sample`
 * names a database of sample data to open in place of the user's own.
 */
export const launch = ({ sample } = {}) => {
  const { store, open } = createAppStore(sample ?? 'doubles-bracket');
  open();
  return { store, open, sample: Boolean(sample) };
};
