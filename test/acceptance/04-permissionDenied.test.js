import { press, showHoy, startMedicine, text } from '../support/screens';

let reminders;

beforeEach(async () => {
  ({ reminders } = await showHoy());
  reminders.permission = 'denied';
  await startMedicine();
  await press('8:00 de la mañana');
  await press('Guardar');
});

it('saves the medicine, marked "Avisos desactivados"', async () => {
  await press('Medicinas');

  expect(text('Metformina')).toBeOnTheScreen();
  expect(text('Avisos desactivados')).toBeOnTheScreen();
});

it('shows the banner on Hoy', () => {
  expect(text(/^Avisos desactivados\./)).toBeOnTheScreen();
});

it('links from the banner to the settings of the phone', async () => {
  await press('Abrir ajustes del teléfono');

  expect(reminders.openedSettings).toEqual(['alerts']);
});
