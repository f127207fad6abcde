import { strFromU8, unzipSync, zipSync } from 'fflate';

import { Refusal } from '../../src/utilities/Refusal';

/** Real zips, on a fake disk. They are not compressed, which on a phone is native code's work. */
export const createFakeArchive = ({ disk }) => ({
  zip: async (folder, zipPath, onProgress) => {
    const entries = disk
      .pathsIn(folder)
      .map(path => [path.slice(folder.length + 1), disk.read(path)]);
    await disk.put(zipPath, zipSync(Object.fromEntries(entries), { level: 0 }));
    onProgress(1);
  },
  list: async zipPath => {
    const bytes = disk.read(zipPath);
    const entries = [];
    const note = ({ name, originalSize }) => {
      entries.push({ path: name, size: originalSize });
      return false;
    };
    try {
      unzipSync(bytes, { filter: note });
    } catch {
      throw new Refusal(
        strFromU8(bytes.slice(0, 2)) === 'PK' ? 'backup_incomplete' : 'not_a_backup'
      );
    }
    return entries;
  },
  unzip: async (zipPath, folder) => {
    const entries = Object.entries(unzipSync(disk.read(zipPath))).filter(
      ([name]) => !name.endsWith('/')
    );
    await Promise.all(entries.map(([name, bytes]) => disk.put(`${folder}/${name}`, bytes)));
  },
});
