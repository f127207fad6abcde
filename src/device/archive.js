import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { ErrorCodes, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { Refusal } from '../utilities/Refusal';

/** iOS offers the app nothing but zips. Android also sends files of unknown type. */
const beginsAsZip = async path =>
  Platform.OS === 'ios' || (await RNFS.read(path, 2, 0, 'ascii')) === 'PK';

export const archive = {
  zip: async (folder, zipPath, onProgress) => {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    await zip(folder, zipPath).finally(() => subscription.remove());
  },
  /** Resolves to `{ path, size, isEncrypted }` for each entry, without unpacking any. */
  list: zipPath =>
    listContents(zipPath).catch(async cause => {
      throw new Refusal((await beginsAsZip(zipPath)) ? 'backup_incomplete' : 'not_a_backup', {
        cause,
      });
    }),
  unzip: (zipPath, folder) =>
    unzip(zipPath, folder).catch(cause => {
      throw cause.code === ErrorCodes.CORRUPT_ARCHIVE
        ? new Refusal('backup_unreadable', { cause })
        : cause;
    }),
};
