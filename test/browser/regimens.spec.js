/** Each regimen goes in through the form. Its doses are read from the alerts that the phone holds. */
const { test, expect } = require('./fixtures');

const AMOUNT = 'Cantidad cada vez';
const MORNING = '8:00 de la mañana';
const NIGHT = '8:00 de la noche';

/** Saves the form, and returns each coming dose as "02-01 08:00 1 pastilla". */
const saveAndReadDoses = async person => {
  await person.press('Guardar');
  await person.useControl('Show pending alerts');
  const alerts = person.controls.locator('.alert', {
    hasText: 'Prueba',
    hasNotText: 'Sigue sin marcar',
  });
  await alerts.first().waitFor();
  return (await alerts.allTextContents()).map(
    text => `${text.slice(5, 16)} ${text.split(': ').at(-1)}`
  );
};

const expectFirstDoses = async (person, doses) =>
  expect((await saveAndReadDoses(person)).slice(0, doses.length)).toEqual(doses);

test.beforeEach(async ({ person }) => {
  await person.open('2027-02-01T07:00');
  await person.finishFirstRun();
  await person.press('Añadir medicina');
  await person.type('Nombre', 'Prueba');
});

test('a weekly tablet', async ({ person }) => {
  await person.type(AMOUNT, '1');
  await person.pressEach('Algunos días', 'Domingo', MORNING);

  await expectFirstDoses(person, ['02-07 08:00 1 pastilla', '02-14 08:00 1 pastilla']);
  await person.sees('Hoy no hay tomas');
});

test('one in the morning and a half at night', async ({ person }) => {
  await person.pressEach('Todos los días', MORNING, NIGHT, 'La cantidad cambia', 'Según la hora');
  await person.type(`Cantidad a las ${MORNING}`, '1');
  await person.type(`Cantidad a las ${NIGHT}`, '½');

  await expectFirstDoses(person, ['02-01 08:00 1 pastilla', '02-01 20:00 media pastilla']);
  await person.sees('media pastilla');
});

test('quarters by weekday', async ({ person }) => {
  await person.pressEach('Algunos días', 'Lunes', 'Martes', 'Jueves', NIGHT);
  await person.pressEach('La cantidad cambia', 'Según el día de la semana');
  await person.type('Cantidad el lunes', '1/4');
  await person.type('Cantidad el martes', '3/4');
  await person.type('Cantidad el jueves', '1 1/4');

  await expectFirstDoses(person, [
    '02-01 20:00 un cuarto de pastilla',
    '02-02 20:00 tres cuartos de pastilla',
    '02-04 20:00 1 pastilla y un cuarto',
    '02-08 20:00 un cuarto de pastilla',
  ]);
});

test('a monthly capsule', async ({ person }) => {
  await person.type(AMOUNT, '1');
  await person.pressEach('Forma', 'Cápsula', 'Otra frecuencia', 'Días del mes', MORNING);
  await person.type('¿Qué días del mes?', '31');

  await expectFirstDoses(person, ['02-28 08:00 1 cápsula', '03-31 08:00 1 cápsula']);
});

test('a patch every 3 days', async ({ person }) => {
  await person.type(AMOUNT, '1');
  await person.pressEach('Forma', 'Parche', 'Otra frecuencia', 'Cada varios días', MORNING);
  await person.type('¿Cada cuántos días?', '3');

  await expectFirstDoses(person, ['02-01 08:00 1 parche', '02-04 08:00 1 parche']);
});

test('uncounted eye drops', async ({ person }) => {
  await person.type(AMOUNT, '2 gotas');
  await person.pressEach('Forma', 'Gotas', 'Todos los días', NIGHT);

  await expectFirstDoses(person, ['02-01 20:00 2 gotas']);
  await person.press('Tomada');
  await person.sees('Tomada a las');
  await person.doesNotSee(/queda/i);
});

test('insulin', async ({ person }) => {
  await person.type(AMOUNT, '18 UI');
  await person.pressEach('Forma', 'Inyección', 'Todos los días', NIGHT, 'Guardar');
  await person.sees('Cuente aquí las inyecciones.');
  await person.type('Concentración', '18 UI');
  await person.type(AMOUNT, '1');

  await expectFirstDoses(person, ['02-01 20:00 1 inyección']);
  await person.sees('18 UI · 1 inyección');
});

test('an as-needed painkiller', async ({ person }) => {
  await person.type(AMOUNT, '1');

  await person.pressEach(
    'Otra frecuencia',
    'Solo cuando la necesite',
    'Guardar',
    'Anotar una toma'
  );

  await person.sees('Última toma: hoy, a las 7:0');
  await expect(person.controls).toContainText('Pending alerts: 0');
});

test('an antibiotic every 8 hours for 7 days', async ({ person }) => {
  await person.type(AMOUNT, '1');
  await person.pressEach('Otra frecuencia', 'Cada varias horas', 'Cada 8 horas');
  await person.type('¿Durante cuántos días?', '7');
  await person.pick('Hora de la primera toma', '16:00');

  const doses = await saveAndReadDoses(person);

  expect(doses).toHaveLength(21);
  expect([doses[0], doses[20]]).toEqual(['02-01 16:00 1 pastilla', '02-08 08:00 1 pastilla']);
});

test('a taper', async ({ person }) => {
  await person.pressEach('Todos los días', MORNING, 'La cantidad cambia', 'Por etapas');
  await person.type('Etapa 1: cantidad cada vez', '2');
  await person.type('Etapa 1: ¿cuántos días?', '2');
  await person.type('Etapa 2: cantidad cada vez', '1');
  await person.type('Etapa 2: ¿cuántos días?', '1');

  expect(await saveAndReadDoses(person)).toEqual([
    '02-01 08:00 2 pastillas',
    '02-02 08:00 2 pastillas',
    '02-03 08:00 1 pastilla',
  ]);
});
