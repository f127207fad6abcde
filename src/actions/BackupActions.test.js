import { randomBytes } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { addAppointment, filesOn } from '../../test/support/appointments';
import { everythingIn, exportZip, launchHousehold, restoreZip } from '../../test/support/backups';
import { launch, relaunch, settle } from '../../test/support/launch';
import { selectAppointment } from '../selectors/appointments';
import { selectMedicines } from '../selectors/medicines';
import { selectProfile } from '../selectors/profile';
import { AppointmentActions } from './AppointmentActions';
import { BackupActions } from './BackupActions';
import { PhotoActions } from './PhotoActions';

const MAIN = 'todo-a-mano.json';

let oldPhone;
let newPhone;

const rezip = (zip, change) =>
  zipSync(Object.fromEntries(Object.entries(unzipSync(zip)).flatMap(change)));

const without = (zip, part) => rezip(zip, entry => (entry[0].includes(part) ? [] : [entry]));

const withText = (zip, change) =>
  rezip(zip, ([name, bytes]) => [
    [name, name === MAIN ? strToU8(change(strFromU8(bytes))) : bytes],
  ]);

const replacing = (from, to) => zip => withText(zip, text => text.replace(from, to));

beforeEach(async () => {
  oldPhone = await launchHousehold();
  newPhone = await launch(createFakeDevice({ root: '/another-folder' }));
});

it('gives a new phone equal records and files', async () => {
  await restoreZip(newPhone, await exportZip(oldPhone));

  expect(await everythingIn(newPhone)).toEqual(await everythingIn(oldPhone));
});

it('carries 40 photos of 80 MB with equal hashes', async () => {
  const { photos, files } = oldPhone.device;
  photos.chosenCount = 39;
  const attachments = await oldPhone.dispatch(PhotoActions.choose(39));
  await oldPhone.dispatch(addAppointment({ attachments }));
  filesOn(oldPhone.device).forEach(path =>
    files.disk.contents.set(path, new Uint8Array(randomBytes(2e6)))
  );

  await restoreZip(newPhone, await exportZip(oldPhone));

  const restored = (await everythingIn(newPhone)).files;
  expect(Object.keys(restored)).toHaveLength(40);
  expect(restored).toEqual((await everythingIn(oldPhone)).files);
});

it('replaces the alerts with those of the copy', async () => {
  await newPhone.add({ name: 'Anterior', times: ['09:15'] });

  await restoreZip(newPhone, await exportZip(oldPhone));

  expect(newPhone.device.reminders.pending).toEqual(oldPhone.device.reminders.pending);
});

it('drops calendar ids', async () => {
  const id = await oldPhone.dispatch(addAppointment());
  await oldPhone.dispatch(AppointmentActions.addToCalendar(id));

  await restoreZip(newPhone, await exportZip(oldPhone));

  expect(newPhone.select(selectAppointment, id).calendarEventId).toBeNull();
});

it('does not count a copy whose share sheet was closed', async () => {
  oldPhone.device.sharing.shareFile.mockResolvedValue(false);

  await exportZip(oldPhone);

  expect(oldPhone.select(selectProfile).lastExportAt).toBeNull();
});

it.each([
  [
    'zipped again on a Mac',
    zip =>
      rezip(zip, ([name, bytes]) => [
        [`Mi copia/${name}`, bytes],
        [`__MACOSX/Mi copia/._${name}`, strToU8('x')],
      ]),
  ],
  [
    'saved by an editor',
    zip => withText(zip, text => `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}\r\n`),
  ],
])('restores the same from a copy that was %s', async (_, change) => {
  await restoreZip(newPhone, change(await exportZip(oldPhone)));

  expect(await everythingIn(newPhone)).toEqual(await everythingIn(oldPhone));
});

it('reports a missing attachment, and restores the rest', async () => {
  const { missingCount } = await restoreZip(newPhone, without(await exportZip(oldPhone), '.jpg'));

  const { records } = await everythingIn(newPhone);
  expect(missingCount).toBe(1);
  expect(records.appointments.map(({ files }) => files)).toEqual([[], [], []]);
});

it.each([
  ['another kind of file', 'not_a_backup', () => strToU8('%PDF-1.7')],
  ['another app’s zip', 'not_a_backup', zip => without(zip, MAIN)],
  ['a cut-off zip', 'backup_incomplete', zip => zip.slice(0, zip.length / 2)],
  ['a missing month', 'backup_incomplete', zip => without(zip, 'doses/2026-12')],
  [
    'two copies in one zip',
    'several_backups',
    zip => rezip(zip, entry => [entry, [`b/${entry[0]}`, entry[1]]]),
  ],
  ['invalid JSON', 'backup_unreadable', replacing(/}$/, '')],
  ['a newer version', 'backup_newer', replacing(/"version":\d+/, '"version":99')],
  [
    'a field of the wrong type',
    'backup_invalid',
    replacing('"remainingDoses":28', '"remainingDoses":"28"'),
  ],
  ['a link to nothing', 'backup_invalid', replacing('"medicineId":"', '"medicineId":"x')],
  ['a plan with a gap', 'backup_invalid', replacing('"kind":"daily"', '"kind":"weekdays"')],
  ['a file outside its folder', 'backup_invalid', replacing('"attachments/', '"attachments/../')],
])('refuses %s as %s, and changes nothing', async (_, cause, change) => {
  await newPhone.add();
  const before = await everythingIn(newPhone);

  await expect(restoreZip(newPhone, change(await exportZip(oldPhone)))).rejects.toThrow(cause);

  expect(await everythingIn(await relaunch(newPhone))).toEqual(before);
});

it.each([
  ['too many bytes', [{ path: 'attachments/a.jpg', size: 9e9 }]],
  ['too much JSON', [{ path: MAIN, size: 101e6 }]],
  ['too many files', Array(40_001).fill({ path: 'a', size: 1 })],
])('refuses %s before unpacking', async (_, entries) => {
  const { archive } = newPhone.device;
  jest.spyOn(archive, 'list').mockResolvedValue(entries);
  const unzip = jest.spyOn(archive, 'unzip');

  await expect(restoreZip(newPhone, strToU8('PK'))).rejects.toThrow('backup_too_large');

  expect(unzip).not.toHaveBeenCalled();
});

it('restores everything on a second try after a failed write', async () => {
  const zip = await exportZip(oldPhone);
  jest.spyOn(newPhone.device.storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(restoreZip(newPhone, zip)).rejects.toThrow('Disk full');

  await restoreZip(newPhone, zip);

  expect(newPhone.select(selectMedicines)).toHaveLength(4);
});

describe('erasing', () => {
  beforeEach(async () => {
    await exportZip(oldPhone);
    await oldPhone.dispatch(BackupActions.eraseAll());
    await settle();
  });

  it('leaves the records of a fresh install', async () => {
    expect(await everythingIn(await relaunch(oldPhone))).toEqual(await everythingIn(newPhone));
  });

  it('leaves no file, not even a cached export', () => {
    expect(filesOn(oldPhone.device)).toEqual([]);
  });

  it('leaves no alert', () => {
    expect(oldPhone.device.reminders.pending).toEqual([]);
  });
});
