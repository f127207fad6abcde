import { press, pressEach, queryText, showHoy, text } from '../support/screens';

beforeEach(async () => {
  await showHoy({ region: 'ES' });
  await pressEach('Más', 'SOS');
});

it('shows 112 as unconfirmed', () => {
  expect(text('112')).toBeOnTheScreen();
  expect(text(/confirme este número/)).toBeOnTheScreen();
});

it('shows it as confirmed after Confirmar', async () => {
  await press('Confirmar');

  expect(text('Confirmado')).toBeOnTheScreen();
  expect(queryText(/confirme este número/)).toBeNull();
});
