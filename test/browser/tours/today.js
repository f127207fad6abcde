const today = async (person, look) => {
  await person.loadSamples();
  await look('today', 'Tomadas todas');
  await person.press('Anotar una toma');
  await person.press('Tomada: Levotiroxina');
  await look('today-marked', 'Deshacer');
  await person.press('Corregir: Levotiroxina');
  await look('correction', '¿La tomó?');
  await person.press('Omitida');
  await person.press('Volver');
  await look('sheet-leave', '¿Salir sin guardar?');
  await person.press('No guardar');

  await person.turnOff('Notifications allowed');
  await person.turnOff('Disk has free space');
  await look('today-troubles', 'No se pudo guardar');
  await person.turnOff('Disk can be read');
  await person.page.reload();
  await look('records-error', 'No se pudieron abrir sus datos');
};

module.exports = { today };
