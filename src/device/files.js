import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { pathOf } from './fileUrls';

/** Files and folders by absolute path. */
export const files = {
  documentsPath: RNFS.DocumentDirectoryPath,
  cachePath: RNFS.CachesDirectoryPath,
  uriOf: path => `file://${path}`,
  makeFolder: path => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  copy: (from, to) => RNFS.copyFile(from, to),
  move: (from, to) => RNFS.moveFile(from, to),
  readText: path => RNFS.readFile(path, 'utf8'),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),

  /** Takes in a file opened from another app. iOS hands over a copy, and Android the original. */
  receive: (url, to) =>
    Platform.select({ ios: RNFS.moveFile, android: RNFS.copyFile })(pathOf(url), to),

  // The library rejects for a missing path. Here that is an empty folder, or nothing to remove.
  list: async folder => ((await RNFS.exists(folder)) ? RNFS.readdir(folder) : []),
  remove: async path => {
    if (await RNFS.exists(path)) await RNFS.unlink(path);
  },
};
