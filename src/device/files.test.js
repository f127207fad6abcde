import { NativeModules, Platform } from 'react-native';

import { files } from './files';

const native = NativeModules.RNFSManager;

it('keeps its folders out of iCloud', async () => {
  await files.makeFolder('/documents/a');

  expect(native.mkdir).toHaveBeenCalledWith('/documents/a', { NSURLIsExcludedFromBackupKey: true });
});

it('lists a folder by name', async () => {
  native.exists.mockResolvedValueOnce(true);
  native.readDir.mockResolvedValueOnce([{ name: 'a.jpg', path: '/documents/a.jpg' }]);

  expect(await files.list('/documents')).toEqual(['a.jpg']);
});

it('lists a missing folder as empty', async () => {
  native.exists.mockResolvedValueOnce(false);

  expect(await files.list('/nowhere')).toEqual([]);
});

it('does not try to remove what is missing', async () => {
  native.exists.mockResolvedValueOnce(false);

  await files.remove('/nowhere');

  expect(native.unlink).not.toHaveBeenCalled();
});

it('reads back the accents and emoji that it wrote', async () => {
  await files.writeText('/cache/a', 'Peña 💊');
  native.readFile.mockResolvedValueOnce(native.writeFile.mock.lastCall[1]);

  expect(await files.readText('/cache/a')).toBe('Peña 💊');
});

it('moves the copy that iOS made of an opened file, and copies Android’s original', async () => {
  const { method, url, source } = Platform.select({
    ios: {
      method: native.moveFile,
      url: 'file:///Inbox/mi%20copia.zip',
      source: '/Inbox/mi copia.zip',
    },
    android: {
      method: native.copyFile,
      url: 'content://mail/a%3A7',
      source: 'content://mail/a%3A7',
    },
  });

  await files.receive(url, '/cache/copy.zip');

  expect(method).toHaveBeenCalledWith(source, '/cache/copy.zip', {});
});
