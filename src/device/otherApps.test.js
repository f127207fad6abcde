import { Linking } from 'react-native';

import { otherApps } from './otherApps';

it('takes a rejected probe as no', async () => {
  Linking.canOpenURL.mockRejectedValueOnce(
    new Error('Add whatsapp to LSApplicationQueriesSchemes')
  );

  expect(await otherApps.canOpen('whatsapp://send')).toBe(false);
});
