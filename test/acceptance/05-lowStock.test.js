import { screen } from '@testing-library/react-native';

import { press, pressEach, queryControl, showHoy, text } from '../support/screens';

beforeEach(async () => {
  await showHoy({ medicines: [{ remainingDoses: '3', lowStockAt: '3' }] });
  await press('Tomada');
});

it('shows the low-stock banner', () => {
  expect(text('Quedan 2 pastillas de Metformina.')).toBeOnTheScreen();
});

it('makes one Pendiente request in one tap', async () => {
  await press('Anotar una receta');

  await pressEach('Más', 'Recetas');

  expect(screen.getAllByText('Pendiente')).toHaveLength(1);
  expect(text('Metformina')).toBeOnTheScreen();
});

it('shows the open request instead of offering a second', async () => {
  await pressEach('Anotar una receta', 'Medicinas');

  expect(text('Receta anotada: Pendiente.')).toBeOnTheScreen();
  expect(queryControl('Anotar una receta')).toBeNull();
});
