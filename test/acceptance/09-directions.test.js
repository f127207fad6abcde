import { Platform } from 'react-native';

import { showAppointment } from '../support/appointments';
import { press, text } from '../support/screens';

const MAPS = Platform.select({ ios: 'maps://?daddr=', android: 'geo:0,0?q=' });

it('opens the maps app with the address', async () => {
  const { otherApps } = await showAppointment({ address: 'Calle Mayor #1, Madrid' });

  await press('Cómo llegar');

  expect(otherApps.opened).toEqual([`${MAPS}Calle%20Mayor%20%231%2C%20Madrid`]);
});

it('says so when there is no maps app', async () => {
  const { otherApps } = await showAppointment({ address: 'Calle Mayor 1' });
  otherApps.missing = ['maps', 'geo'];

  await press('Cómo llegar');

  expect(text('No disponible en este dispositivo')).toBeOnTheScreen();
});
