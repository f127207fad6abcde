import { press, showApp, text, type } from '../support/screens';

const finishFirstRun = async () => {
  await press('Entendido');
  await type('Su nombre', 'Rosa');
  await press('Continuar');
  await press('México');
  await press('Empezar');
};

it('opens on the disclaimer', async () => {
  await showApp();

  expect(text(/no es un dispositivo médico/)).toBeOnTheScreen();
});

it.each([
  ['Hoy', 'Aún no hay medicinas'],
  ['Medicinas', 'Aún no hay medicinas'],
  ['Citas', 'Aún no hay citas'],
  ['Contactos', 'Aún no hay contactos'],
])('shows %s empty after the first run', async (tab, emptyState) => {
  await showApp();
  await finishFirstRun();

  await press(tab);

  expect(text(emptyState)).toBeOnTheScreen();
});
