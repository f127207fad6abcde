import { screen } from '@testing-library/react-native';

import { pick, press, showHoy, startMedicine } from '../support/screens';

it('delivers a Spanish alert with the name of the medicine, with the app closed', async () => {
  const { reminders } = await showHoy({ now: '2027-01-11T09:00' });
  await startMedicine();
  await pick('Otra hora', '09:02');
  await press('Guardar');
  screen.unmount();

  await reminders.advanceTo('2027-01-11T09:02');

  expect(reminders.delivered).toMatchObject([
    { title: 'Lunes, 9:02 de la mañana', body: 'Metformina: 1 pastilla' },
  ]);
});
