import { filesOn, showAppointment, startAppointment } from '../../../test/support/appointments';
import {
  control,
  press,
  pressEach,
  queryControl,
  showHoy,
  startMedicine,
  text,
} from '../../../test/support/screens';

describe('in a new appointment', () => {
  let device;

  beforeEach(async () => {
    device = await showHoy();
    await startAppointment();
  });

  it('keeps ten photos and says that no more fit', async () => {
    device.photos.chosenCount = 12;

    await press('Elegir de mis fotos');

    expect(filesOn(device)).toHaveLength(10);
    expect(text(/Ya tiene 10 fotos/)).toBeOnTheScreen();
  });

  it('removes the new files when the form is left unsaved', async () => {
    await pressEach('Tomar una foto', 'Volver', 'No guardar');

    expect(filesOn(device)).toEqual([]);
  });

  it('offers the library when the camera is denied', async () => {
    device.denied.add('camera');

    await pressEach('Tomar una foto', 'Elegir de mis fotos');

    expect(control('Ver: Foto 1')).toBeOnTheScreen();
  });

  it('saves the appointment without a photo that did not fit on the disk', async () => {
    jest.spyOn(device.files, 'move').mockRejectedValue(new Error('ENOSPC'));

    await pressEach('Tomar una foto', 'Entendido', 'Guardar', 'Cita');

    expect(queryControl('Ver: Foto 1')).toBeNull();
    expect(filesOn(device)).toEqual([]);
  });
});

describe('in a saved appointment', () => {
  const DELETE_PHOTO = ['Ver: Foto 1', 'Eliminar', 'Eliminar'];

  it('removes the file of a deleted photo', async () => {
    const device = await showAppointment();

    await pressEach('Tomar una foto', ...DELETE_PHOTO);

    expect(filesOn(device)).toEqual([]);
  });

  it('keeps the file when the edit that deleted it is not saved', async () => {
    const device = await showAppointment();
    await pressEach('Tomar una foto', 'Editar', 'Notas, fotos y voz');

    await pressEach(...DELETE_PHOTO, 'Volver', 'No guardar');

    expect(filesOn(device)).toHaveLength(1);
  });
});

describe('of a medicine', () => {
  let device;

  beforeEach(async () => {
    device = await showHoy();
    await startMedicine();
    await pressEach(
      '8:00 de la mañana',
      'Más opciones',
      'Tomar una foto',
      'Más opciones',
      'Guardar'
    );
  });

  it('shows on Hoy', () => {
    expect(control('Ver: Metformina')).toBeOnTheScreen();
    expect(filesOn(device)).toHaveLength(1);
  });

  it.each(['Eliminar y conservar el historial', 'Eliminar con su historial'])(
    'goes with "%s"',
    async choice => {
      await pressEach('Medicinas', 'Metformina', 'Eliminar', choice);

      expect(filesOn(device)).toEqual([]);
    }
  );
});
