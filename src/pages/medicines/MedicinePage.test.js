import { press, showHoy, text, type } from '../../../test/support/screens';

let reminders;

beforeEach(async () => {
  ({ reminders } = await showHoy({ medicines: [{}] }));
  await press('Tomada');
  await press('Medicinas');
  await press('Metformina');
});

it('shows the history', () => {
  expect(text('Tomada a las 7:00')).toBeOnTheScreen();
});

it('shows the date that the stock lasts until', () => {
  expect(text('Alcanza hasta el 20 de enero')).toBeOnTheScreen();
});

it('adjusts the stock', async () => {
  await press('Ajustar existencias');
  await type('¿Cuánto le queda?', '27 1/2');
  await press('Guardar');

  expect(text('Quedan 27 pastillas y media')).toBeOnTheScreen();
});

it('stops the alerts once a pause is confirmed', async () => {
  await press('Pausar');
  expect(reminders.pending).not.toEqual([]);

  await press('Pausar');

  expect(reminders.pending).toEqual([]);
});

it('keeps the history readable after deleting, if asked to', async () => {
  await press('Eliminar');
  await press('Eliminar y conservar el historial');

  await press('Metformina');

  expect(text('Tomada a las 7:00')).toBeOnTheScreen();
});

it('deletes the medicine with its history', async () => {
  await press('Eliminar');
  await press('Eliminar con su historial');

  expect(text('Aún no hay medicinas')).toBeOnTheScreen();
});
