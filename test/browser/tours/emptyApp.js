const emptyApp = async (person, look) => {
  await look('first-welcome', 'Es un organizador');
  await person.press('Entendido');
  await person.press('Continuar');
  await look('first-profile', 'Escriba su nombre.');
  await person.press('Fecha de nacimiento');
  await look('sheet-picker', 'Aceptar');
  await person.press('Aceptar');
  await person.type('Su nombre', 'Rosa');
  await person.press('Continuar');
  await person.press('Chile');
  await look('first-region', '¿Dónde vive?');
  await person.press('Empezar');

  await look('empty-today', 'Aún no hay medicinas');
  await person.press('Medicinas');
  await look('empty-medicines', 'Aún no hay medicinas');
  await person.press('Citas');
  await look('empty-appointments', 'Aún no hay citas');
  await person.press('Contactos');
  await look('empty-contacts', 'Aún no hay contactos');
  await person.pressEach('Más', 'Recetas');
  await look('empty-prescriptions', 'Aún no hay recetas');
  await person.pressEach('Volver', 'Tareas del hogar');
  await look('empty-jobs', 'Aún no hay tareas');
  await person.pressEach('Volver', 'Ficha médica');
  await look('empty-card', 'Sin anotar');
  await person.press('SOS');
  await look('empty-sos', 'Agregue su número local.');
};

module.exports = { emptyApp };
