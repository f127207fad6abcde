import { strToU8 } from 'fflate';

import { exportZip, launchHousehold } from '../../../test/support/backups';
import {
  happen,
  press,
  pressEach,
  showApp,
  showHoy,
  text,
  type,
} from '../../../test/support/screens';

const openWithApp = ({ files, otherApps }, bytes) =>
  happen(() =>
    files.disk.put('/inbox/a.zip', bytes).then(() => otherApps.openFile('/inbox/a.zip'))
  );

it('shows when the last copy was made', async () => {
  await showHoy();

  await pressEach('Más', 'Ajustes', 'Hacer una copia', 'Exportar mis datos');

  expect(text('Última copia: 11 de enero de 2027')).toBeOnTheScreen();
});

it('names the cause when another kind of file is opened', async () => {
  await openWithApp(await showHoy(), strToU8('%PDF-1.7'));

  expect(text('No es una copia de Todo a Mano')).toBeOnTheScreen();
});

describe('opening a copy at the first run', () => {
  beforeEach(async () => {
    const zip = await exportZip(await launchHousehold());
    await openWithApp(await showApp(), zip);
  });

  it('shows what it holds', () => {
    expect(text('Copia de Carmen Ortega Ruiz, del 11 de enero de 2027.')).toBeOnTheScreen();
    expect(text(/Medicinas: 4/)).toBeOnTheScreen();
  });

  it('changes nothing when it is turned down', async () => {
    await press('Volver');

    expect(text('Es un organizador')).toBeOnTheScreen();
  });

  it('lands on Hoy, and says that the old phone will still ring', async () => {
    await press('Recuperar');

    expect(text('Levotiroxina')).toBeOnTheScreen();
    expect(text(/seguirán sonando los avisos/)).toBeOnTheScreen();
  });
});

describe('Borrar todo', () => {
  const eraseWith = async word => {
    await showHoy({ medicines: [{}] });
    await pressEach('Más', 'Ajustes', 'Borrar todo');
    await type('Escriba BORRAR para confirmar', word);
    await press('Borrar todo');
  };

  it('needs the word', async () => {
    await eraseWith('sí');

    expect(text('Escriba la palabra BORRAR.')).toBeOnTheScreen();
  });

  it('takes it in any case, and returns to the first run', async () => {
    await eraseWith('Borrar ');

    expect(text('Es un organizador')).toBeOnTheScreen();
  });
});

it('restores a copy over records that cannot be opened', async () => {
  const app = await launchHousehold();
  const zip = await exportZip(app);
  app.device.storage.values.set('persist:contacts', '{');
  await openWithApp(await showApp(app.device), zip);

  await press('Recuperar');

  expect(text('Levotiroxina')).toBeOnTheScreen();
});

it('names a month that cannot be read before exporting the rest', async () => {
  const { device } = await launchHousehold();
  device.storage.values.set('doses:2026-11', '{');
  await showApp(device);

  await pressEach('Más', 'Ajustes', 'Hacer una copia', 'Exportar mis datos');

  expect(text(/No se pudieron leer las tomas de noviembre de 2026/)).toBeOnTheScreen();
});

it('asks whether the copy was saved when the phone cannot tell', async () => {
  const { sharing } = await showHoy();
  sharing.shareFile.mockResolvedValue(null);

  await pressEach('Más', 'Ajustes', 'Hacer una copia', 'Exportar mis datos', 'No');

  expect(text('Aún no hay ninguna copia')).toBeOnTheScreen();
});
