import { press, pressEach, queryText, showHoy, text, type } from '../../../test/support/screens';

let otherApps;

const changeRegion = name => pressEach('Cambiar la región', name, 'Guardar');

beforeEach(async () => {
  ({ otherApps } = await showHoy());
  await pressEach('Más', 'SOS');
});

it('calls on the third tap from Hoy, unconfirmed, whatever the probe says', async () => {
  otherApps.missing = ['tel'];

  await press('Llamar');

  expect(otherApps.opened).toEqual(['tel:112']);
});

it('says what to do when the call cannot be made', async () => {
  jest.spyOn(otherApps, 'open').mockRejectedValue(new Error('No activity found'));

  await press('Llamar');

  expect(text(/Marque el número a mano/)).toBeOnTheScreen();
});

it('states its limits', () => {
  expect(text(/no es un servicio de despacho.*única forma de pedir ayuda/)).toBeOnTheScreen();
});

it('clears the confirmation when the digits are edited', async () => {
  await pressEach('Confirmar', 'Editar');
  await type('Número', '061');

  await press('Guardar');

  expect(queryText('Confirmado')).toBeNull();
});

it('carries no confirmation to another region with the same number', async () => {
  await changeRegion('México');
  await press('Confirmar');

  await changeRegion('Puerto Rico');

  expect(text('911')).toBeOnTheScreen();
  expect(queryText('Confirmado')).toBeNull();
});

it('has the number and its confirmation on changing back', async () => {
  await press('Confirmar');

  await changeRegion('Perú');
  await changeRegion('España');

  expect(text('112')).toBeOnTheScreen();
  expect(text('Confirmado')).toBeOnTheScreen();
});
