import { filesOn, startAppointment } from '../support/appointments';
import { control, press, pressEach, showHoy, text, type } from '../support/screens';

it('creates, edits and deletes an appointment with a photo, with no network', async () => {
  const network = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(global, { fetch: network, XMLHttpRequest: network, WebSocket: network });
  const device = await showHoy();

  await startAppointment();
  await pressEach('Tomar una foto', 'Guardar', 'Cita');
  expect(control('Ver: Foto 1')).toBeOnTheScreen();

  await press('Editar');
  await type('Profesional', 'Cardiología');
  await press('Guardar');
  expect(text('Cardiología')).toBeOnTheScreen();
  expect(filesOn(device)).toHaveLength(1);

  await pressEach('Eliminar', 'Eliminar');
  expect(text('Aún no hay citas')).toBeOnTheScreen();
  expect(filesOn(device)).toEqual([]);
  expect(network).not.toHaveBeenCalled();
});
