const { test, expect } = require('./fixtures');

test.beforeEach(async ({ person }) => {
  await person.open();
  await person.loadSamples();
  await person.press(/^Otorrinolaringología/);
});

test('a chosen photo is still there after a reload', async ({ person, page }) => {
  await person.addPhoto();

  await page.reload();
  await person.press(/^Otorrinolaringología/);

  await expect(person.control('Ver: Foto 1').locator('img')).toHaveJSProperty('naturalWidth', 192);
});

test('a voice note is recorded and played back', async ({ person }) => {
  await person.press('Grabar nota de voz');
  await person.sees(/^0:0[3-9]$/);

  await person.pressEach('Terminar', 'Escuchar');

  await person.sees(/^0:0[1-9] de 0:/);
});
