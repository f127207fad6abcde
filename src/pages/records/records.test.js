import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { press, queryText, showApp, showHoy, text } from '../../../test/support/screens';

it('says that the records could not be read, and opens on Reintentar', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await showApp(device);
  expect(text('No se pudieron abrir sus datos')).toBeOnTheScreen();

  await press('Reintentar');

  expect(text('Es un organizador')).toBeOnTheScreen();
});

it('asks for an update when the records are from a newer version', async () => {
  const device = createFakeDevice();
  device.storage.values.set('format', '99');

  await showApp(device);

  expect(text('Hace falta actualizar')).toBeOnTheScreen();
});

it('shows a failed write until it is stored', async () => {
  const { storage } = await showHoy({ medicines: [{}] });
  const fullDisk = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await press('Tomada');
  expect(text(/No se pudo guardar/)).toBeOnTheScreen();

  fullDisk.mockRestore();
  await press('Reintentar');

  expect(queryText(/No se pudo guardar/)).toBeNull();
});
