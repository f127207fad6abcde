import { control, happen, press, showHoy, text } from '../../../test/support/screens';

const showJanuary = async phone => {
  const { clock } = await showHoy({ medicines: [{}], ...phone });
  await press('Tomada');
  await happen(() => clock.set('2027-02-05T07:00'));
  await press('Medicinas');
  await press('Historial');
  await press('Anterior');
};

it('says in words what each day of the calendar holds', async () => {
  await showJanuary();

  expect(control('lunes, 11 de enero: 1 tomada')).toBeOnTheScreen();
  expect(control('martes, 12 de enero: 1 sin marcar')).toBeOnTheScreen();
});

it('is a list at large text', async () => {
  await showJanuary({ fontScale: 2 });

  expect(text('Lunes, 11 de enero')).toBeOnTheScreen();
});

it('corrects a dose from its day', async () => {
  await showJanuary();
  await press('martes, 12 de enero');
  await press('Corregir');
  await press('Omitida');
  await press('Guardar');

  await press('Volver');

  expect(control('martes, 12 de enero: 1 omitida')).toBeOnTheScreen();
});
