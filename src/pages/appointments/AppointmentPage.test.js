import { screen } from '@testing-library/react-native';

import { showAppointment } from '../../../test/support/appointments';
import {
  happen,
  pick,
  press,
  pressEach,
  sharedText,
  showHoy,
  text,
  type,
} from '../../../test/support/screens';

it('needs a date', async () => {
  await showHoy();

  await pressEach('Citas', 'Añadir cita', 'Guardar');

  expect(text('Elija la fecha de la cita.')).toBeOnTheScreen();
});

it('stays on Hoy all of its day', async () => {
  const { clock } = await showAppointment();
  await press('Volver');

  await happen(() => clock.set('2027-01-13T23:00'));

  expect(text('Hoy, miércoles, 13 de enero')).toBeOnTheScreen();
});

describe('with two questions', () => {
  let device;

  const shownQuestions = () =>
    screen.getAllByText(/^¿(Uno|Dos)\?$/).map(({ props }) => props.children);

  beforeEach(async () => {
    device = await showAppointment();
    await pressEach('Añadir pregunta', 'Añadir pregunta');
    await type('Pregunta 1', '¿Uno?');
    await type('Pregunta 2', '¿Dos?');
    await press('Guardar');
  });

  it('reorders them', async () => {
    await pressEach('Editar preguntas', 'Subir', 'Guardar');

    expect(shownQuestions()).toEqual(['¿Dos?', '¿Uno?']);
  });

  it('removes one', async () => {
    await pressEach('Editar', 'Quitar: Pregunta 1', 'Guardar');

    expect(shownQuestions()).toEqual(['¿Dos?']);
  });

  it('leaves a ticked one out of the report', async () => {
    await pressEach('¿Uno?', 'Informe para el médico', 'Últimos 30 días');

    expect((await sharedText(device)).match(/¿(Uno|Dos)\?/g)).toEqual(['¿Dos?']);
  });
});

describe('the calendar', () => {
  it('gets one event when it is added twice', async () => {
    const { calendar } = await showAppointment();

    await pressEach('Añadir al calendario', 'Entendido', 'Actualizar el calendario');

    expect(calendar.events.size).toBe(1);
  });

  it('is offered the change after an edit', async () => {
    const { calendar } = await showAppointment();
    await pressEach('Añadir al calendario', 'Entendido', 'Editar');
    await pick('Hora', '12:00');

    await pressEach('Guardar', 'Actualizar el calendario');

    expect([...calendar.events.values()]).toMatchObject([{ time: '12:00' }]);
  });

  it('says that the appointment is still saved when it is denied', async () => {
    const { denied } = await showAppointment();
    denied.add('calendar');

    await press('Añadir al calendario');

    expect(text(/La cita sigue guardada/)).toBeOnTheScreen();
  });
});
