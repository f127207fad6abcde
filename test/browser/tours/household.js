const contacts = async (person, look) => {
  await person.press('Contactos');
  await look('contacts', 'Revise el número');
  await person.press(/^Centro de salud/);
  await look('contact-invalid', 'no se puede llamar');
  await person.pressEach('Volver', /^Lucía/);
  await look('contact', 'FaceTime');
  await person.press('WhatsApp');
  await look('sheet-review', 'Texto del mensaje');
  await person.turnOff('WhatsApp installed');
  await person.press('Enviar');
  await look('sheet-problem', 'No disponible en este dispositivo');
  await person.pressEach('Entendido', 'Editar');
  await look('contact-form', 'Editar contacto');
  await person.pressEach('Volver', 'Eliminar');
  await look('sheet-delete', '¿Eliminar «Lucía Ortega»?');
  await person.pressEach('Volver', 'Volver');
};

const jobs = async (person, look) => {
  await person.press('Tareas del hogar');
  await look('jobs', 'Total de enero');
  await person.press(/^Reparar/);
  await look('job', 'Marcar como hecha');
  await person.press('Editar');
  await look('job-form', 'Editar tarea');
  await person.pressEach('Volver', 'Volver', 'Volver');
};

const prescriptions = async (person, look) => {
  await person.press('Recetas');
  await look('prescriptions', 'En curso');
  await person.press(/^Levotiroxina/);
  await look('prescription-form', 'Editar receta');
  await person.pressEach('Recogida', 'Guardar');
  await look('sheet-collected', '¿Ajustar las existencias?');
  await person.press('Ahora no');
};

const household = async (person, look) => {
  await person.loadSamples();
  await contacts(person, look);
  await person.press('Más');
  await look('more', 'Ajustes');
  await jobs(person, look);
  await prescriptions(person, look);
};

module.exports = { household };
