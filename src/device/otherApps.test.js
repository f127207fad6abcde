import { Linking } from 'react-native';

import { otherApps } from './otherApps';

it('takes a rejected probe as no', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(
    new Error('Add whatsapp to LSApplicationQueriesSchemes')
  );

  expect(await otherApps.canOpen('whatsapp://send')).toBe(false);
});

it('passes on the file that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('content://mail/7');
  const listener = jest.fn();

  otherApps.onFileOpened(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([['content://mail/7']]);
});

it('passes on a file that is opened while the app runs', () => {
  const listener = jest.fn();
  otherApps.onFileOpened(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'file:///Inbox/a.zip' });

  expect(listener).toHaveBeenCalledWith('file:///Inbox/a.zip');
});
