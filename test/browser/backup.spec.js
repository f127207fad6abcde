const fs = require('node:fs');

const { strFromU8, unzipSync } = require('fflate');

const { test, expect } = require('./fixtures');

const exportCopy = async person => {
  await person.pressEach('Más', 'Ajustes', /^Hacer una copia/);
  const zipPath = await person.download('Exportar mis datos');
  await person.press('Volver');
  return zipPath;
};

/** Every file of a zip by name, leaving out the time at which it was made. */
const contentsOf = zipPath => {
  const withoutTime = (key, value) => (key === 'lastExportAt' ? undefined : value);
  return Object.fromEntries(
    Object.entries(unzipSync(fs.readFileSync(zipPath))).map(([name, bytes]) => [
      name,
      name.endsWith('.json') ? JSON.parse(strFromU8(bytes), withoutTime) : bytes,
    ])
  );
};

test('export, erase and restore give back equal records and files', async ({ person, page }) => {
  await person.open();
  await person.loadSamples();
  await person.press(/^Otorrinolaringología/);
  await person.addPhoto();
  await person.press('Volver');
  const first = await exportCopy(person);

  await person.press('Borrar todo');
  await person.type('Escriba BORRAR para confirmar', 'borrar');
  await person.press('Borrar todo');
  await person.sees('Es un organizador');

  await person.openWithApp(first);
  await person.press('Recuperar');
  await person.sees('Copia recuperada.');
  await page.reload();

  const restored = contentsOf(await exportCopy(person));
  expect(Object.keys(restored).filter(name => name.endsWith('.jpg'))).toHaveLength(1);
  expect(restored).toEqual(contentsOf(first));
});
