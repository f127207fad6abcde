const medicalCard = async (person, look) => {
  await person.press('Ficha médica');
  await look('card', 'Penicilina');
  await person.press('Mostrar');
  await look('card-shown', 'Penicilina');
  await person.pressEach('Volver', 'Compartir');
  await look('sheet-share', 'Como PDF');
  await person.pressEach('Volver', 'Editar');
  await look('card-form', 'Editar ficha');
  await person.pressEach('Volver', 'SOS');
  await look('sos', 'confirme este número');
  await person.press('Editar');
  await look('sos-form', 'Editar número');
  await person.pressEach('Volver', 'Volver', 'Volver');
};

const backup = async (person, look) => {
  await person.press('Recuperar una copia');
  await look('restore-help', 'Paso 3');
  await person.pressEach('Volver', 'Borrar todo');
  await look('erase', 'No se puede deshacer');
  await person.pressEach('Volver', /^Hacer una copia/);
  await look('export', 'no está cifrada');
  const zip = await person.download('Exportar mis datos');
  await person.openWithApp(zip);
  await look('sheet-restore', '¿Recuperar esta copia?');
  await person.press('Recuperar');
  await look('today-restored', 'Copia recuperada.');
};

const settings = async (person, look) => {
  await person.loadSamples();
  await person.press('Más');
  await medicalCard(person, look);

  await person.press('Ajustes');
  await look('settings', 'Letra y colores');
  await person.press(/^Letra y colores/);
  await look('appearance', 'Así se ve la letra.');
  await person.turnOff('Battery use unrestricted');
  await person.pressEach('Volver', /^Avisos/);
  await look('alert-settings', 'ahorro de batería');
  await person.pressEach('Volver', /^Aviso legal/);
  await look('about', 'Sus datos son suyos');
  await person.press('Volver');
  await backup(person, look);
};

module.exports = { settings };
