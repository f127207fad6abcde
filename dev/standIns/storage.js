import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { isOn } from '../phoneState';

const indexedDb = createAsyncStorage('records');

let belongsToApp = true;

/** The controls replace the records and reload. Until then the app must not write its own back. */
export const takeStorageFromApp = () => {
  belongsToApp = false;
  return indexedDb;
};

export const needFreeSpace = () => {
  if (!isOn('freeSpace')) throw new Error('ENOSPC: no space left on device');
};

/** The library's own browser build, on a disk that the controls can fill or break. */
export const storage = {
  getItem: async key => {
    if (!isOn('readableDisk')) throw new Error('EIO: i/o error');
    return indexedDb.getItem(key);
  },
  getAllKeys: () => indexedDb.getAllKeys(),
  removeMany: keys => indexedDb.removeMany(keys),
  clear: () => indexedDb.clear(),
  setMany: async entries => {
    needFreeSpace();
    if (belongsToApp) await indexedDb.setMany(entries);
  },
};
