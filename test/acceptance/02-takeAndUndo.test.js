import { press, showHoy, startMedicine, text } from '../support/screens';

beforeEach(async () => {
  await showHoy();
  await startMedicine();
  await press('8:00 de la mañana');
  await press('Guardar');
  await press('Tomada');
});

it('leaves 9 of 10 after Tomada', () => {
  expect(text(/Quedan 9 pastillas/)).toBeOnTheScreen();
});

it('has 10 again after Deshacer', async () => {
  await press('Deshacer');

  expect(text(/Quedan 10 pastillas/)).toBeOnTheScreen();
});
