/** Fails or kills each operation at every one of its storage and file calls, one at a time. */
import { AppActions } from '../src/actions/AppActions';
import { AppointmentActions } from '../src/actions/AppointmentActions';
import { BackupActions } from '../src/actions/BackupActions';
import { MedicineActions } from '../src/actions/MedicineActions';
import { attachmentPath } from '../src/database/folders';
import { mapValues } from '../src/rules/lists';
import { selectAppointments } from '../src/selectors/appointments';
import { selectMedicines } from '../src/selectors/medicines';
import { mapInTurn } from '../src/utilities/turns';
import { createFakeDevice } from './fakes/createFakeDevice';
import { everythingIn, exportZip, launchHousehold } from './support/backups';
import { launch, settle } from './support/launch';

/** Late enough for the open days to have moved into two stored months. */
const REOPENED_AT = '2027-02-03T07:00';

const fail = () => Promise.reject(new Error('I/O error'));
const hang = () => new Promise(() => {});

/** What call number `call` does instead of its work, when the fault is at call number `at`. */
const FAULTS = {
  'one failure': (call, at) => call === at && fail,
  'a disk that stays broken': (call, at) => call >= at && fail,
  'a kill': (call, at) => call >= at && hang,
};

let household;
let otherZip;

const withPhoto = app => app.select(selectAppointments).find(({ files }) => files.length > 0);

const swapPhoto = async app => {
  const { files } = app.device;
  const appointment = withPhoto(app);
  const details = await app.dispatch(AppointmentActions.readDetails(appointment.id));
  const photo = { ...details.attachments[0], id: 'new', file: 'new.jpg' };
  await files.writeText(attachmentPath(files, photo.file), 'a new photo');
  const fields = {
    ...appointment,
    ...details,
    time: '12:00',
    notes: 'Nueva',
    attachments: [photo],
  };
  await app.dispatch(AppointmentActions.save(fields, { appointment, details }));
};

const restore = async ({ dispatch, device }) => {
  await device.files.disk.put('/inbox/copy.zip', otherZip);
  await dispatch(BackupActions.restore(await dispatch(BackupActions.unpack('/inbox/copy.zip'))));
};

const OPERATIONS = {
  marking: app => app.take(...app.doses()),
  'correcting an old dose': async app =>
    app.correct((await app.history('2026-12-01', '2026-12-01'))[0], 'pendiente'),
  archiving: app =>
    app.device.clock.set(REOPENED_AT).then(() => app.dispatch(AppActions.refresh())),
  'deleting a medicine': app =>
    app.dispatch(MedicineActions.remove(app.select(selectMedicines)[0].id, { keepHistory: false })),
  'saving an appointment': swapPhoto,
  'deleting an appointment': app => app.dispatch(AppointmentActions.remove(withPhoto(app).id)),
  restoring: restore,
  erasing: app => app.dispatch(BackupActions.eraseAll()),
};

const copyOf = async ({ storage, files, reminders }, now) => {
  const copy = createFakeDevice({ now });
  await copy.storage.setMany(Object.fromEntries(storage.values));
  await Promise.all([...files.disk.contents].map(file => copy.files.disk.put(...file)));
  copy.reminders.pending = reminders.pending.filter(({ at }) => at > copy.clock.now());
  return copy;
};

/** Runs the operation on a copy of the household, and returns what a later launch finds. */
const run = async (operation, faultAt = () => false) => {
  const device = await copyOf(household.device);
  let isArmed = false;
  let callCount = 0;
  const guard =
    member =>
    (...args) => {
      if (!isArmed) return member(...args);
      callCount += 1;
      return (faultAt(callCount) || member)(...args);
    };
  ['storage', 'files', 'archive'].forEach(part => {
    device[part] = mapValues(device[part], each =>
      typeof each === 'function' ? guard(each) : each
    );
  });

  const app = await launch(device);
  isArmed = true;
  let didFinish = false;
  operation(app).then(
    () => {
      didFinish = true;
    },
    () => {}
  );
  await settle();
  jest.clearAllTimers();

  const later = await launch(await copyOf(device, REOPENED_AT));
  const found = { ...(await everythingIn(later)), alerts: later.device.reminders.pending };
  return { callCount, didFinish, stored: device.storage.values, found };
};

beforeAll(async () => {
  household = await launchHousehold();
  otherZip = await exportZip(await launchHousehold());
});

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  it.each(Object.entries(FAULTS))('ends wholly old or wholly new after %s', async (__, fault) => {
    const old = await run(async () => {});
    const done = await run(operation);
    expect(done.didFinish).toBe(true);
    expect(done.stored).not.toEqual(old.stored);

    const calls = Array.from({ length: done.callCount }, (___, index) => index + 1);
    await mapInTurn(calls, async at => {
      const { found } = await run(operation, call => fault(call, at));

      expect([old.found, done.found]).toContainEqual(found);
    });
  });
});
