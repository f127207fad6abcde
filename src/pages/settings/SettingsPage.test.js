import { happen, press, pressEach, showHoy, text } from '../../../test/support/screens';
import { darkColors } from '../../globalStyles';

let device;

beforeEach(async () => {
  device = await showHoy({ medicines: [{}] });
  await pressEach('Más', 'Ajustes');
});

it('grows the sample up to 200% and no further', async () => {
  await pressEach('Letra y colores', ...Array(5).fill('Mayor'));

  expect(text('Así se ve la letra.')).toHaveStyle({ fontSize: 40 });
});

it('applies the text size to the rest of the app', async () => {
  await pressEach('Letra y colores', 'Mayor', 'Volver');

  expect(text('Ajustes')).toHaveStyle({ fontSize: 40 });
});

it('changes the theme', async () => {
  await pressEach('Letra y colores', 'Oscuro');

  expect(text('Letra y colores')).toHaveStyle({ color: darkColors.text });
});

it('says how far the alerts reach', async () => {
  await press('Avisos');

  expect(text('Avisos listos hasta el martes, 9 de marzo.')).toBeOnTheScreen();
});

it('sends a test alert that a sync does not cancel', async () => {
  await pressEach('Avisos', 'Probar un aviso');

  await happen(() => device.appState.become('active'));

  expect(device.reminders.pending[0].title).toBe('Aviso de prueba');
});

it('offers the battery setting where it may hold alerts back', async () => {
  device.reminders.batteryLimited = true;

  await pressEach('Avisos', 'Abrir ajustes de batería');

  expect(device.reminders.openedSettings).toEqual(['battery']);
});
