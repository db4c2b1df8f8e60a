import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';

const FORMAT_VERSION = 1;

const unwrap = (text, isWhole) => {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION && isPlainObject(data) && isWhole(data) ? data : null;
  } catch {
    return null;
  }
};

/**
 * Versioned values in a named AsyncStorage database, which unlike the default one has no cap on
 * its total size. A value that cannot be read moves to a `setAside:` key, so that nothing is ever
 * written over it, and `onSetAside` is told how many did.
 */
export const openDeviceStorage = (name, onSetAside) => {
  const storage = createAsyncStorage(name);

  const setAside = async entries => {
    const moved = entries.map(([key, text]) => [`setAside:${Date.now()}:${key}`, text]);
    await storage.setMany(Object.fromEntries(moved));
    await storage.removeMany(entries.map(([key]) => key));
    onSetAside(entries.length);
  };

  return {
    keys: () => storage.getAllKeys(),
    remove: keys => storage.removeMany(keys),
    write: values =>
      storage.setMany(mapValues(values, data => JSON.stringify({ version: FORMAT_VERSION, data }))),

    /** The values at those of `keys` that hold one which passes `isWhole`. */
    async read(keys, isWhole) {
      const found = Object.entries(await storage.getMany(keys)).filter(([, text]) => text !== null);
      const values = found.map(([, text]) => unwrap(text, isWhole));
      const unreadable = found.filter((entry, index) => !values[index]);
      if (unreadable.length) await setAside(unreadable);
      return values.filter(Boolean);
    },
  };
};
