const details = async (person, look) => {
  await look('medicines', 'Alcanza hasta el');
  await person.press(/^Hidroclorotiazida/);
  await look('medicine', 'Corregir');
  await person.press('Ajustar existencias');
  await look('medicine-stock', '¿Cuánto le queda?');
  await person.press('Volver');
  await person.press('Pausar');
  await look('sheet-pause', '¿Pausar Hidroclorotiazida?');
  await person.press('Volver');
  await person.press('Eliminar');
  await look('sheet-delete-medicine', '¿Eliminar Hidroclorotiazida?');
  await person.press('Eliminar y conservar el historial');
  await person.press(/^Hidroclorotiazida/);
  await look('medicine-deleted', 'Eliminada el');
  await person.press('Volver');
};

const addedTime = async (person, look) => {
  await person.pressEach(/^Levotiroxina/, 'Editar', '10:00 de la noche', 'Guardar');
  await look('sheet-added-time', '¿Desde hoy o desde mañana?');
  await person.press('Desde mañana');
  await person.sees('Existencias');
  await person.press('Volver');
};

const history = async (person, look) => {
  await person.press('Historial');
  await person.press('Anterior');
  await look('history', /\d+ tomadas/);
  await person.press(/jueves, 31 de diciembre/i);
  await look('history-day', 'Corregir');
  await person.press('Volver');
  await person.sees('Todas las medicinas');
  await person.press('Volver');
};

const form = async (person, look) => {
  await person.press('Añadir medicina');
  await look('medicine-form', 'Nueva medicina');
  await person.press('Forma');
  await look('sheet-options', 'Inhalador');
  await person.press('Pastilla');
  await person.type('Cantidad cada vez', '5 mg');
  await person.press('Algunos días');
  await person.press('Guardar');
  await look('medicine-form-errors', 'Escriba aquí cuántas pastillas');

  await person.type('Nombre', 'Metformina');
  await person.press('Otra frecuencia');
  await person.press('Cada varias horas');
  await person.press('Cada 12 horas');
  await person.pick('Hora de la primera toma', '09:00');
  await person.press('La cantidad cambia');
  await person.press('Por etapas');
  await person.type('Etapa 1: cantidad cada vez', '1 1/2');
  await person.type('Etapa 1: ¿cuántos días?', '3');
  await person.type('Etapa 2: cantidad cada vez', '1');
  await person.press('Más opciones');
  await look('medicine-form-full', 'Próximas tomas');
  await person.press('Guardar');
  await look('sheet-namesake', 'Ya tiene anotada');
};

const medicines = async (person, look) => {
  await person.loadSamples();
  await person.pressEach('Tomadas todas', 'Medicinas');
  await addedTime(person, look);
  await details(person, look);
  await history(person, look);
  await form(person, look);
};

module.exports = { medicines };
