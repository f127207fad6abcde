import {
  addContact,
  press,
  pressEach,
  queryText,
  showHoy,
  text,
  type,
} from '../../../test/support/screens';

let otherApps;

beforeEach(async () => {
  ({ otherApps } = await showHoy({ region: 'CL' }));
  await addContact('Gasfíter', '9 8765 4321');
  await pressEach('Más', 'Tareas del hogar', 'Añadir tarea', 'Contacto', 'Gasfíter');
  await type('¿Qué hay que hacer?', 'Arreglar la llave');
  await type('Costo', '15.000');
  await press('Guardar');
});

it('counts the job in the month’s total', () => {
  expect(text('Pendiente: $15.000')).toBeOnTheScreen();
});

it('calls the linked contact', async () => {
  await pressEach('Arreglar la llave', 'Llamar', 'Llamar');

  expect(otherApps.opened).toEqual(['tel:+56987654321']);
});

it('shows the job on Hoy until it is done', async () => {
  await pressEach('Volver', 'Hoy', 'Arreglar la llave', 'Marcar como hecha', 'Volver');

  expect(queryText('Arreglar la llave')).toBeNull();
});

it('leaves the job whole when its contact is deleted', async () => {
  await pressEach('Volver', 'Contactos', 'Gasfíter', 'Eliminar', 'Eliminar');

  await pressEach('Hoy', 'Arreglar la llave');

  expect(text('$15.000')).toBeOnTheScreen();
});
