import {
  addContact,
  press,
  pressEach,
  sharedText,
  showHoy,
  type,
} from '../../../test/support/screens';

const shareAsText = async ({ sharing }) => {
  await pressEach('Compartir', 'Como texto');
  return sharing.shareText.mock.lastCall[0];
};

it('says "Sin anotar" for empty allergies', async () => {
  const device = await showHoy();
  await pressEach('Más', 'Ficha médica');

  expect(await shareAsText(device)).toContain('ALERGIAS\nSin anotar');
});

it('shares what was entered in the editor', async () => {
  const device = await showHoy();
  await pressEach('Más', 'Ficha médica', 'Editar', 'Tipo de sangre', 'O negativo');
  await type('Alergias', 'Penicilina');
  await press('Guardar');

  expect(await shareAsText(device)).toContain('ALERGIAS\nPenicilina\n\nTIPO DE SANGRE\nO negativo');
});

it('lists only medicines within their dates', async () => {
  const device = await showHoy({ medicines: [{}, { name: 'Futura', startDate: '2027-02-01' }] });
  await pressEach('Más', 'Ficha médica');

  expect(await shareAsText(device)).toMatch(/MEDICINAS ACTUALES\nMetformina.*\n\n/);
});

it('keeps a name as text in the PDF', async () => {
  const device = await showHoy();
  await addContact('<b>Peña & Hijos</b> #1 ?', '612 34 56 78', 'Contacto de emergencia');

  await pressEach('Más', 'Ficha médica', 'Compartir', 'Como PDF');

  expect(await sharedText(device)).toContain('&lt;b&gt;Peña &amp; Hijos&lt;/b&gt; #1 ?');
});

it('keeps the screen awake only while Mostrar is open', async () => {
  const { display } = await showHoy();
  await pressEach('Más', 'Ficha médica', 'Mostrar');
  const letSleep = display.keepAwake.mock.results[0].value;
  expect(letSleep).not.toHaveBeenCalled();

  await press('Volver');

  expect(letSleep).toHaveBeenCalled();
});
