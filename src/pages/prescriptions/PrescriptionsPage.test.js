import { press, pressEach, showHoy, text, type } from '../../../test/support/screens';

beforeEach(async () => {
  await showHoy({ medicines: [{}] });
  await pressEach('Más', 'Recetas', 'Anotar una receta', 'Medicina', 'Metformina', 'Guardar');
});

it('says who entered the status, on the list and on the form', async () => {
  expect(text('Estado ingresado por usted.')).toBeOnTheScreen();

  await press('Metformina');

  expect(text('Estado ingresado por usted.')).toBeOnTheScreen();
});

it('offers to adjust the stock when a request is collected', async () => {
  await pressEach('Metformina', 'Recogida', 'Guardar', 'Ajustar existencias');
  await type('¿Cuánto le queda?', '40');

  await pressEach('Guardar', 'Volver', 'Medicinas');

  expect(text('Quedan 40 pastillas')).toBeOnTheScreen();
});

it.each(['Eliminar y conservar el historial', 'Eliminar con su historial'])(
  'keeps the medicine’s name after "%s"',
  async choice => {
    await pressEach('Volver', 'Medicinas', 'Metformina', 'Eliminar', choice);

    await pressEach('Más', 'Recetas');

    expect(text('Metformina')).toBeOnTheScreen();
  }
);

it('deletes a request', async () => {
  await pressEach('Metformina', 'Eliminar', 'Eliminar');

  expect(text('Aún no hay recetas')).toBeOnTheScreen();
});
