import { screen } from '@testing-library/react-native';

import { addContact, press, pressEach, showHoy, text, type } from '../support/screens';

let otherApps;

beforeEach(async () => {
  ({ otherApps } = await showHoy());
  await addContact('Ana', '612 34 56 78');
  await pressEach('Ana', 'WhatsApp');
});

it('shows the number and the text before anything is opened', () => {
  expect(text('+34 612 34 56 78')).toBeOnTheScreen();
  expect(screen.getByLabelText('Texto del mensaje')).toHaveDisplayValue('Hola, soy Rosa.');
  expect(otherApps.opened).toEqual([]);
});

it('opens WhatsApp with the reviewed text', async () => {
  await type('Texto del mensaje', 'Ya llegué');

  await press('Enviar');

  expect(otherApps.opened).toEqual(['whatsapp://send?phone=34612345678&text=Ya%20llegu%C3%A9']);
});

it('says so when WhatsApp is not installed', async () => {
  otherApps.missing = ['whatsapp'];

  await press('Enviar');

  expect(text('No disponible en este dispositivo')).toBeOnTheScreen();
});
