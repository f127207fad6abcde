const attachments = async (person, look) => {
  await person.addPhoto();
  await person.press('Ver: Foto 1');
  await look('sheet-photo', 'Ampliar');
  await person.pressEach('Volver', 'Grabar nota de voz');
  await look('sheet-recording', 'Se detiene sola');
  await person.press('Terminar');
  await look('appointment', 'Transcripción no disponible');
  await person.turnOff('Camera allowed');
  await person.press('Tomar una foto');
  await look('sheet-denied', 'Sin permiso para la cámara');
  await person.press('Entendido');
};

const appointments = async (person, look) => {
  await person.loadSamples();
  await person.press('Citas');
  await look('appointments', 'Pasadas');
  await person.press('Añadir cita');
  await look('appointment-form-empty', 'Nueva cita');
  await person.pressEach('Volver', /^Otorrinolaringología/);
  await attachments(person, look);
  await person.press('Editar preguntas');
  await look('questions-form', 'Pregunta 2');
  await person.pressEach('Volver', 'Escribir notas');
  await look('notes-form', 'Lo que dijo el médico');
  await person.pressEach('Volver', 'Informe para el médico');
  await look('sheet-report', 'Últimos 90 días');
  await person.pressEach('Volver', 'Editar', 'Notas, fotos y voz');
  await look('appointment-form', 'Nota de voz 1');
};

module.exports = { appointments };
