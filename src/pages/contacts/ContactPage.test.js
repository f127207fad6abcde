import {
  addContact,
  press,
  pressEach,
  queryControl,
  showHoy,
  text,
} from '../../../test/support/screens';

it('keeps an invalid number, and blocks the hand-offs with the reason', async () => {
  await showHoy();
  await addContact('Ana', '061');

  await press('Ana');

  expect(text('061')).toBeOnTheScreen();
  expect(text(/Los números cortos se anotan en SOS/)).toBeOnTheScreen();
  expect(queryControl('Llamar')).toBeNull();
});

it('names the number’s country before a call', async () => {
  await showHoy({ region: 'US' });
  await addContact('Ana', '55 1234 5678');

  await pressEach('Ana', 'Llamar');

  expect(text('Número de Estados Unidos')).toBeOnTheScreen();
});

it('hides FaceTime where it is missing', async () => {
  const { otherApps } = await showHoy();
  otherApps.missing = ['facetime'];
  await addContact('Ana', '612 34 56 78');

  await press('Ana');

  expect(queryControl('FaceTime')).toBeNull();
});
