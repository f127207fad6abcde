const { test, expect } = require('./fixtures');

/** What a keyboard leaves of a screen 568 high. */
const ABOVE_KEYBOARD = { width: 320, height: 315 };

test.use({ viewport: { width: 320, height: 568 } });

test('Tomada and Omitir stack, each on one line, at the largest text', async ({ person }) => {
  await person.open();
  await person.loadSamples();
  await person.controls.getByLabel('System text size').selectOption('3.571');

  const [take, skip] = await Promise.all(
    [/^Tomada$/, /^Omitir$/].map(word => person.text(word).first().boundingBox())
  );

  expect(skip.y).toBeGreaterThan(take.y + take.height);
  expect(Math.max(take.height, skip.height)).toBeLessThan(80);
});

test('a medicine with eight times can be saved at 200% above a keyboard', async ({
  person,
  page,
}) => {
  await person.open();
  await person.finishFirstRun();
  await person.controls.getByLabel('System text size').selectOption('2');
  await person.press('Añadir medicina');
  await page.setViewportSize(ABOVE_KEYBOARD);

  await person.type('Nombre', 'Levodopa');
  await person.type('Cantidad cada vez', '1');
  await person.pressEach(
    'Todos los días',
    '8:00 de la mañana',
    '2:00 de la tarde',
    '8:00 de la noche',
    '10:00 de la noche'
  );
  await person.pick('Otra hora', '10:00');
  await person.pick('Otra hora', '12:00');
  await person.pick('Otra hora', '16:00');
  await person.pick('Otra hora', '18:00');
  await person.press('Guardar');

  await expect(person.text('Levodopa')).toHaveCount(8);
});
