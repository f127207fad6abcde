import { NativeModules, Platform } from 'react-native';

import { sharing } from './sharing';

const native = NativeModules.RNShare;

it('shares a file by its URL and type', async () => {
  native.open.mockResolvedValueOnce({ success: true });

  await sharing.shareFile('/cache/a.pdf', 'application/pdf');

  const { url, urls = [url], type } = native.open.mock.lastCall[0];
  expect([urls, type]).toEqual([['file:///cache/a.pdf'], 'application/pdf']);
});

it('believes "cancelled" only on iOS, and does not fail for it', async () => {
  native.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(sharing.shareText('Hola')).resolves.toBe(
    Platform.select({ ios: false, android: null })
  );
});
