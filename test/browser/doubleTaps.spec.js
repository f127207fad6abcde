const { test, expect } = require('./fixtures');

/** Two taps on one spot of the screen, whatever is there by the second. */
const doubleTap = async (page, control) => {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(250);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
};

test.beforeEach(async ({ person }) => {
  await person.open();
  await person.loadSamples();
});

test('on Tomada does not press the Deshacer that appears under it', async ({ person, page }) => {
  await person.controls.getByLabel('System text size').selectOption('2');
  const take = person.control('Tomada: Hidroclorotiazida');
  await take.evaluate(button => button.scrollIntoView({ block: 'end' }));

  await doubleTap(page, take);

  await person.sees('Quedan 59 pastillas');
  await person.sees('Deshacer');
});

test('on the blood type chooses no other', async ({ person, page }) => {
  await person.pressEach('Más', 'Ficha médica', 'Editar');

  await doubleTap(page, person.control('Tipo de sangre'));

  await expect(person.control('A positivo')).toBeChecked();
});
