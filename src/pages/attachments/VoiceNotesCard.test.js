import { filesOn, showAppointment } from '../../../test/support/appointments';
import {
  control,
  happen,
  press,
  pressEach,
  queryControl,
  text,
  wait,
} from '../../../test/support/screens';

let device;

const recordTenSeconds = async () => {
  await press('Grabar nota de voz');
  await wait(10_000);
};

const addNote = () => recordTenSeconds().then(() => press('Terminar'));

beforeEach(async () => {
  device = await showAppointment();
});

it('shows the time while recording', async () => {
  await recordTenSeconds();

  expect(text('0:10')).toBeOnTheScreen();
});

it('stops by itself at five minutes', async () => {
  await press('Grabar nota de voz');

  await wait(310_000);
  await press('Entendido');

  expect(text('0:00 de 5:00')).toBeOnTheScreen();
});

it('keeps a recording when the app is left', async () => {
  await recordTenSeconds();

  await happen(() => device.appState.become('background'));
  await press('Entendido');

  expect(text('0:00 de 0:10')).toBeOnTheScreen();
});

it('keeps a recording whose recorder stops reporting, as in a call on iOS', async () => {
  await recordTenSeconds();

  await happen(device.recorder.stall, 4000);
  await press('Entendido');

  expect(text('0:00 de 0:10')).toBeOnTheScreen();
});

it('plays on from where it was paused', async () => {
  await addNote();
  await press('Escuchar');
  await wait(3000);

  await pressEach('Pausar', 'Escuchar');
  await wait(2000);

  expect(text('0:05 de 0:10')).toBeOnTheScreen();
});

it('removes the file of a deleted note', async () => {
  await addNote();

  await pressEach('Eliminar: Nota de voz 1', 'Eliminar');

  expect(filesOn(device)).toEqual([]);
});

it('offers a written note when the microphone is denied', async () => {
  device.denied.add('microphone');

  await pressEach('Grabar nota de voz', 'Escribir una nota');

  expect(text('Lo que dijo el médico')).toBeOnTheScreen();
});

it('says that transcription is not available without on-device Spanish', async () => {
  await addNote();

  expect(text('Transcripción no disponible')).toBeOnTheScreen();
  expect(queryControl('Transcribir')).toBeNull();
});

describe('with es-US on the device', () => {
  beforeEach(() => {
    device.transcriber.isAvailable.mockImplementation(async locale => locale === 'es-US');
    return addNote();
  });

  it('shows the transcript', async () => {
    device.transcriber.transcribe.mockImplementation(async (path, locale) => `Texto en ${locale}`);

    await press('Transcribir');

    expect(text('Texto en es-US')).toBeOnTheScreen();
  });

  it('keeps the audio when transcription fails', async () => {
    device.transcriber.transcribe.mockRejectedValue(new Error('Recognition failed'));

    await pressEach('Transcribir', 'Entendido');

    expect(control('Escuchar')).toBeOnTheScreen();
    expect(filesOn(device)).toHaveLength(1);
  });
});
