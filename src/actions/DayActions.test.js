import { launch, launchAt, relaunch, settle } from '../../test/support/launch';
import { selectDays } from '../selectors/doses';
import { MedicineActions } from './MedicineActions';

const storedText = ({ device }) => [...device.storage.values.values()].join();

it('generates doses seven days ahead', async () => {
  const app = await launch();

  await app.add();

  expect(Object.values(app.select(selectDays)).flat().at(-1).date).toBe('2027-01-18');
});

it('shows the days when the app stayed closed as unmarked', async () => {
  const earlier = await launch();
  await earlier.add();

  const app = await relaunch(earlier, '2027-03-01T07:00');

  expect(await app.history('2027-02-01', '2027-02-28')).toMatchObject(
    Array(28).fill({ status: 'pendiente' })
  );
});

it('keeps only the open days in the store', async () => {
  const earlier = await launch();
  await earlier.add();

  const app = await relaunch(earlier, '2028-01-11T07:00');

  expect(Object.keys(app.select(selectDays))).toHaveLength(9);
});

it('does not count a dose from before the medicine was added as unmarked', async () => {
  const app = await launchAt('2027-01-11T15:00');
  await app.add({ startDate: '2027-01-01' });

  await app.returnAt('2027-01-12T07:00');

  expect(await app.history('2027-01-01', '2027-01-11')).toEqual([]);
});

it('does not rewrite past days when the amount changes', async () => {
  const app = await launch();
  const medicine = await app.add();
  await app.device.clock.set('2027-01-25T07:00');

  await app.edit(medicine, { amount: '2' });

  expect(await app.history('2027-01-24', '2027-01-24')).toMatchObject([{ amount: 1 }]);
});

it('does not offer a taken dose again after a wrong clock is put right', async () => {
  const app = await launch();
  await app.add();
  await app.take(...app.doses());

  await app.returnAt('2027-06-01T07:00');
  await app.returnAt('2027-01-11T07:30');

  expect(app.doses()).toMatchObject([{ status: 'tomada' }]);
});

describe('when a stored month cannot be read', () => {
  let app;

  beforeEach(async () => {
    app = await launch();
    await app.add();
    await app.take(...app.doses());
    app.device.storage.values.set('doses:2027-01', '{"2027-01-02":');
    await app.returnAt('2027-01-15T07:00');
  });

  it('does not write over it', () => {
    expect(app.device.storage.values.get('doses:2027-01')).toBe('{"2027-01-02":');
  });

  it('keeps its days in the store', () => {
    expect(app.doses('2027-01-11')).toMatchObject([{ status: 'tomada' }]);
  });
});

describe('deleting a medicine with a month of history', () => {
  let app;
  let medicine;

  const remove = async keepHistory => {
    await app.dispatch(MedicineActions.remove(medicine.id, { keepHistory }));
    await settle();
  };

  beforeEach(async () => {
    app = await launch();
    medicine = await app.add();
    await app.returnAt('2027-02-11T07:00');
  });

  it.each([true, false])('cancels its alerts, with keepHistory %p', async keepHistory => {
    await remove(keepHistory);

    expect(app.device.reminders.pending).toEqual([]);
  });

  it('leaves the history readable when it is kept', async () => {
    await remove(true);

    expect(await app.history('2027-01-01', '2027-02-28')).toHaveLength(31);
  });

  it('leaves no trace in storage when it is not', async () => {
    await remove(false);

    expect(storedText(app)).not.toContain(medicine.id);
  });
});

it('has nothing unmarked from a pause', async () => {
  const app = await launch();
  const { id } = await app.add({ times: ['08:00', '20:00'] });
  await app.dispatch(MedicineActions.pause(id));
  await app.returnAt('2027-01-30T15:00');

  await app.dispatch(MedicineActions.resume(id));

  expect(await app.history('2027-01-01', '2027-01-31')).toEqual([]);
  expect(app.alertTimesOn('2027-01-30')).toContain('20:00');
});
