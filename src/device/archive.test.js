import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { archive } from './archive';

const { RNZipArchive: native, RNFSManager: disk } = NativeModules;

const listUnreadable = firstBytes => {
  native.listContents.mockRejectedValueOnce(new Error('Zip headers not found'));
  disk.read.mockResolvedValue(btoa(firstBytes));
  return archive.list('/cache/a.zip');
};

it('reports progress while it zips, and not after', async () => {
  const report = progress => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
  native.zipFolder.mockImplementationOnce(async () => report(0.5));
  const onProgress = jest.fn();

  await archive.zip('/cache/work', '/cache/a.zip', onProgress);
  report(0.1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

it('unzips everything into the folder', async () => {
  await archive.unzip('/cache/a.zip', '/cache/work');

  expect(native.unzip).toHaveBeenCalledWith('/cache/a.zip', '/cache/work', 'UTF-8', null);
});

it('takes an unreadable zip as cut off', async () => {
  await expect(listUnreadable('PK')).rejects.toThrow('backup_incomplete');
});

it('tells another kind of file apart on Android, where one can arrive', async () => {
  await expect(listUnreadable('%P')).rejects.toThrow(
    Platform.select({ android: 'not_a_backup', ios: 'backup_incomplete' })
  );
});

it('names damage that shows only while unzipping', async () => {
  native.unzip.mockRejectedValueOnce({ code: 'ERR_CORRUPT_ARCHIVE' });

  await expect(archive.unzip('/cache/a.zip', '/cache/work')).rejects.toThrow('backup_unreadable');
});
