import RNFS from 'react-native-fs';

/** Files and folders by absolute path. `copy` also reads Android's content:// addresses. */
export const files = {
  documentsPath: RNFS.DocumentDirectoryPath,
  cachePath: RNFS.CachesDirectoryPath,
  uriOf: path => `file://${path}`,
  makeFolder: path => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  copy: (from, to) => RNFS.copyFile(from, to),
  move: (from, to) => RNFS.moveFile(from, to),
  readText: path => RNFS.readFile(path, 'utf8'),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),

  // The library rejects for a missing path. Here that is an empty folder, or nothing to remove.
  list: async folder => ((await RNFS.exists(folder)) ? RNFS.readdir(folder) : []),
  remove: async path => {
    if (await RNFS.exists(path)) await RNFS.unlink(path);
  },
};
