import { render } from '@testing-library/react-native';

import { launchHousehold } from '../../../test/support/backups';
import { settle } from '../../../test/support/launch';
import {
  control,
  happen,
  pick,
  press,
  queryControl,
  queryText,
  showHoy,
  text,
  wait,
} from '../../../test/support/screens';
import { App } from '../../App';
import { createSession } from '../../createSession';

const showHoyAt = async (time, ...medicines) => {
  const device = await showHoy({ medicines });
  await happen(() => device.clock.set(time));
  return device;
};

it('marks five medicines at one time with one tap', async () => {
  await showHoy({ medicines: [...'ABCDE'].map(name => ({ name })) });

  await press('Tomadas todas');

  expect(text('Marcadas: 5 de 5')).toBeOnTheScreen();
});

it('leaves the stock alone on Omitir', async () => {
  await showHoy({ medicines: [{}] });

  await press('Omitir');

  expect(text('Omitida')).toBeOnTheScreen();
  expect(text(/Quedan 10 pastillas/)).toBeOnTheScreen();
});

it('reads out which dose was marked', async () => {
  const { screenReader } = await showHoy({ medicines: [{ times: ['08:00', '20:00'] }] });

  await press('Tomada: Metformina, 8:00 de la noche');

  expect(screenReader.announce).toHaveBeenCalledWith('Tomada: Metformina, 8:00 de la noche.');
});

it('offers Deshacer for ten seconds', async () => {
  await showHoy({ medicines: [{}] });
  await press('Tomada');

  await wait(9000);
  expect(control('Deshacer')).toBeOnTheScreen();
  await wait(1000);
  expect(queryControl('Deshacer')).toBeNull();
});

it('makes the group that is due stand out', async () => {
  await showHoyAt('2027-01-11T07:55', { times: ['08:00', '20:00'] });

  expect(text(/^Ahora/)).toHaveTextContent('Ahora · 8:00 de la mañana');
});

it('asks in the past tense about a dose whose time has passed', async () => {
  await showHoyAt('2027-01-11T10:00', {});

  expect(text('Sin marcar. ¿La tomó?')).toBeOnTheScreen();
});

it('offers a dose from before the medicine was added, without calling it unmarked', async () => {
  await showHoy({ now: '2027-01-11T15:00', medicines: [{}] });

  expect(control('Tomada')).toBeOnTheScreen();
  expect(queryText(/Sin marcar/)).toBeNull();
});

it('opens on today when the store is older than the screen', async () => {
  const session = createSession((await launchHousehold()).device);
  await session.open();
  await settle();
  await session.device.clock.set('2027-01-12T07:45');

  render(<App session={session} />);
  await happen();

  expect(text('martes, 12 de enero')).toBeOnTheScreen();
});

it('rolls over to the new day while open', async () => {
  await showHoyAt('2027-01-12T00:00', {});

  expect(text('martes, 12 de enero')).toBeOnTheScreen();
});

describe('last night’s unmarked dose', () => {
  it('stays in its place when it is marked in the morning', async () => {
    await showHoyAt('2027-01-12T11:59', { times: ['22:00'] });

    await press('Tomada: Metformina, ayer');

    expect(text('Anoche')).toBeOnTheScreen();
  });

  it('leaves Hoy at noon', async () => {
    await showHoyAt('2027-01-12T12:00', { times: ['22:00'] });

    expect(queryText('Anoche')).toBeNull();
  });
});

it('shows a dose due before dawn on the evening before', async () => {
  await showHoyAt('2027-01-11T21:00', { times: ['02:00'] });

  expect(text('Esta madrugada')).toBeOnTheScreen();
});

describe('Corregir', () => {
  beforeEach(async () => {
    await showHoyAt('2027-01-11T10:00', {});
    await press('Corregir');
    await press('Tomada');
  });

  it('records the time at which the dose was taken', async () => {
    await pick('Hora en que la tomó', '08:30');
    await press('Guardar');

    expect(text('Tomada a las 8:30')).toBeOnTheScreen();
  });

  it('refuses a time that has not come', async () => {
    await pick('Hora en que la tomó', '20:30');
    await press('Guardar');

    expect(text(/Ese momento aún no ha llegado/)).toBeOnTheScreen();
  });
});

describe('banners', () => {
  const returnWith = async (permission, medicine = {}) => {
    const device = await showHoy({ medicines: [medicine] });
    device.reminders.permission = permission;
    await happen(() => device.appState.become('active'));
    return device;
  };

  it('has none for a denied permission while no reminder is on', async () => {
    await returnWith('denied', { remindersOn: false });

    expect(queryText(/Avisos desactivados/)).toBeNull();
  });

  it('has its own button for missing exact alarms', async () => {
    const { reminders } = await returnWith('inexact');

    await press('Permitir avisos puntuales');

    expect(reminders.openedSettings).toEqual(['exactAlarms']);
  });

  it('tells of a zone change until it is read', async () => {
    const { appState } = await showHoy({ medicines: [{}] });
    setTimeZone('America/Lima');
    await happen(() => appState.become('active'));

    await press('Entendido');
    await happen(() => appState.become('active'));

    expect(queryText(/zona horaria/)).toBeNull();
  });

  it('says when a dated plan has ended', async () => {
    await showHoyAt('2027-01-13T09:00', { endDate: '2027-01-12' });

    expect(text(/El plan de Metformina terminó el martes, 12 de enero/)).toBeOnTheScreen();
  });
});

describe('an as-needed medicine', () => {
  let clock;

  beforeEach(async () => {
    ({ clock } = await showHoy({ medicines: [{ days: 'other', otherKind: 'asNeeded' }] }));
    await press('Anotar una toma');
  });

  it('shows when the last dose was, even months later', async () => {
    await happen(() => clock.set('2027-06-01T09:00'));

    expect(text('Última toma: lunes, 11 de enero, a las 7:00 de la mañana')).toBeOnTheScreen();
  });

  it('records one dose for a double tap', async () => {
    await press('Anotar una toma');

    expect(text(/Quedan 9 pastillas/)).toBeOnTheScreen();
  });

  it('goes back to the dose before on undo', async () => {
    await happen(() => clock.set('2027-01-11T15:00'));
    await press('Anotar una toma');

    await press('Deshacer');

    expect(text('Última toma: hoy, a las 7:00 de la mañana')).toBeOnTheScreen();
  });
});
