const { test, expect } = require('./fixtures');

const startMedicine = async person => {
  await person.press('Añadir medicina');
  await person.type('Nombre', 'Metformina');
  await person.type('Cantidad cada vez', '1');
  await person.type('¿Cuánto le queda?', '10');
};

test.beforeEach(async ({ person }) => {
  await person.open('2027-01-11T09:00');
  await person.finishFirstRun();
});

test('a medicine rings, is marked and undone, and survives a reload', async ({ person, page }) => {
  await startMedicine(person);
  await person.press('Todos los días');
  await person.pick('Otra hora', '09:02');
  await person.press('Guardar');
  await person.sees('Quedan 10 pastillas');

  await page.clock.fastForward('02:00');
  await expect(person.alert).toContainText('Lunes, 9:02 de la mañana');
  await expect(person.alert).toContainText('Metformina: 1 pastilla');

  await person.press('Tomada');
  await person.sees('Quedan 9 pastillas');
  await person.press('Deshacer');
  await person.sees('Quedan 10 pastillas');

  await page.reload();
  await person.sees('Quedan 10 pastillas');
  await expect(person.control('Tomada: Metformina')).toBeVisible();
});

test('a double tap on Guardar saves one medicine', async ({ person }) => {
  await startMedicine(person);
  await person.press('Todos los días');
  await person.press('8:00 de la noche');
  await person.control('Guardar').dblclick();

  await expect(person.text('Quedan 10 pastillas')).toHaveCount(1);
});

test('Guardar scrolls to the first error', async ({ person }) => {
  await person.press('Añadir medicina');
  await person.press('Guardar');

  await expect(person.text('Escriba el nombre de la medicina.')).toBeInViewport();
});

test('marking a dose moves no other dose', async ({ person }) => {
  await startMedicine(person);
  await person.press('Todos los días');
  await person.press('2:00 de la tarde');
  await person.press('8:00 de la noche');
  await person.press('Guardar');
  const tonight = person.control('Tomada: Metformina, 8:00 de la noche');
  await tonight.hover();
  const before = await tonight.boundingBox();

  await person.press('Tomada: Metformina, 2:00 de la tarde');
  await person.sees('Quedan 9 pastillas');

  expect(await tonight.boundingBox()).toEqual(before);
});

test('Hoy opens at the doses that are due', async ({ person, page }) => {
  await person.loadSamples();

  await page.clock.setSystemTime('2027-01-11T20:00+01:00');
  await page.reload();

  await expect(person.text('Ahora · 8:00 de la noche')).toBeInViewport();
});

test('a choice can be made with the keyboard', async ({ person }) => {
  await person.control('Añadir medicina').press('Enter');

  await person.control('Todos los días').press('Enter');

  await expect(person.control('Todos los días')).toBeChecked();
});
