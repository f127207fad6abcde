import { screen } from '@testing-library/react-native';

import {
  control,
  happen,
  pick,
  press,
  queryControl,
  queryText,
  showHoy,
  startMedicine,
  text,
  type,
} from '../../../test/support/screens';

describe('a new medicine', () => {
  let device;

  beforeEach(async () => {
    device = await showHoy();
    await startMedicine();
  });

  it('takes three more taps for twice a day', async () => {
    await press('8:00 de la mañana');
    await press('8:00 de la noche');
    await press('Guardar');

    expect(screen.getAllByText('Metformina')).toHaveLength(2);
  });

  it('reads the next doses back before Guardar', async () => {
    await press('8:00 de la noche');

    expect(text('Mañana, a las 8:00 de la noche')).toBeOnTheScreen();
  });

  it('reads out the first error only', async () => {
    await type('Cantidad cada vez', '5 mg');

    await press('Guardar');

    expect(device.screenReader.announce.mock.calls).toEqual([
      [expect.stringMatching(/^Cantidad cada vez: Escriba aquí cuántas pastillas/)],
    ]);
  });

  it('explains the limit for insulin without calling it a dose', async () => {
    await press('Forma');
    await press('Inyección');
    await type('Cantidad cada vez', '34');

    await press('Guardar');

    expect(text(/Cuente aquí las inyecciones y escriba las unidades/)).toBeOnTheScreen();
  });

  it('does not take the same time twice', async () => {
    await press('8:00 de la mañana');

    await pick('Otra hora', '08:00');

    expect(text('Esa hora ya estaba elegida')).toBeOnTheScreen();
  });

  it('opens a closed fold that holds an error', async () => {
    await press('Más opciones');
    await pick('Último día', '2027-01-01');
    await press('Más opciones');

    await press('Guardar');

    expect(text(/El último día es anterior al primero/)).toBeOnTheScreen();
  });

  it('keeps what was typed when the person decides not to leave', async () => {
    await press('Volver');
    await press('Seguir aquí');

    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Metformina');
  });

  it('closes a sheet on Android’s back', async () => {
    await press('Volver');

    await happen(device.backButton.press);

    expect(queryText('¿Salir sin guardar?')).toBeNull();
  });
});

it('allows a second medicine of the same name after a notice', async () => {
  await showHoy({ medicines: [{ name: 'METFORMINA' }] });
  await press('Medicinas');
  await startMedicine();
  await press('8:00 de la noche');

  await press('Guardar');
  await press('Guardar de todos modos');

  expect(screen.getAllByText(/metformina/i)).toHaveLength(2);
});

describe('editing', () => {
  const openForm = async () => {
    await press('Medicinas');
    await press('Metformina');
    await press('Editar');
  };

  const addTimeAfterMarking = async answer => {
    await showHoy({ medicines: [{}] });
    await press('Tomada');
    await openForm();
    await press('8:00 de la noche');
    await press('Guardar');
    await press(answer);
    await press('Volver');
    await press('Hoy');
  };

  it('holds an added time back for "Desde mañana"', async () => {
    await addTimeAfterMarking('Desde mañana');

    expect(queryControl('Tomada')).toBeNull();
  });

  it('offers an added time at once for "Desde hoy"', async () => {
    await addTimeAfterMarking('Desde hoy');

    expect(control('Tomada: Metformina, 8:00 de la noche')).toBeOnTheScreen();
  });

  it('asks before a weekly tablet is moved to the day after it was taken', async () => {
    const { clock } = await showHoy({ medicines: [{ days: 'weekdays', weekdays: [1] }] });
    await press('Tomada');
    await happen(() => clock.set('2027-01-12T10:00'));
    await openForm();
    await press('Lunes');
    await press('Martes');

    await press('Guardar');

    expect(text('La próxima toma se adelanta')).toBeOnTheScreen();
  });

  it('starts a taper today when a running medicine becomes one', async () => {
    await showHoy({ now: '2027-03-01T07:00', medicines: [{ startDate: '2027-01-11' }] });
    await openForm();

    await press('La cantidad cambia');
    await press('Por etapas');

    expect(control('Primer día: lunes, 1 de marzo de 2027')).toBeOnTheScreen();
  });

  it('asks before saving a plan that has already ended', async () => {
    await showHoy({ now: '2027-03-01T07:00', medicines: [{}] });
    await openForm();
    await press('Más opciones');
    await pick('Último día', '2027-02-01');

    await press('Guardar');

    expect(text('Este plan ya terminó')).toBeOnTheScreen();
  });

  it('keeps the stock of a dose that is marked from an alert meanwhile', async () => {
    const { reminders } = await showHoy({ medicines: [{}] });
    await openForm();
    await happen(() => reminders.press(reminders.pending[0], 'taken'));

    await press('Guardar');

    expect(text('Quedan 9 pastillas')).toBeOnTheScreen();
  });
});
