/** Faults that users of other medicine apps have reported. The right results are model-labelled. */
import { DoseActions } from '../../src/actions/DoseActions';
import { timestampOf } from '../../src/rules/dates';
import { forecastStock } from '../../src/rules/stock';
import { launch, launchAt, relaunch } from '../support/launch';
import { medicineOf } from '../support/medicines';

const firstAlertOn = (app, date) => timestampOf(app.alertsOn(date)[0].at);

it('does not use up the next dose when a night dose is marked after midnight', async () => {
  const app = await launch();
  const medicine = await app.add({ times: ['23:00'] });
  await app.returnAt('2027-01-12T00:20');

  await app.take(...app.doses('2027-01-11'));

  expect(app.doses('2027-01-11')).toMatchObject([{ status: 'tomada' }]);
  expect(app.doses('2027-01-12')).toMatchObject([{ status: 'pendiente' }]);
  expect(app.alertTimesOn('2027-01-12')).toContain('23:00');
  expect(app.stock(medicine)).toBe(9);
});

it('rings at the same clock time after the spring change', async () => {
  const app = await launchAt('2027-03-25T07:00');

  await app.add({ times: ['21:30'] });

  expect(firstAlertOn(app, '2027-03-27')).toBe('2027-03-27T20:30:00.000Z');
  expect(firstAlertOn(app, '2027-03-28')).toBe('2027-03-28T19:30:00.000Z');
});

it('keeps a two-day interval from drifting across a clock change', async () => {
  setTimeZone('America/New_York');
  const app = await launchAt('2027-03-12T07:00');

  await app.add({
    days: 'other',
    otherKind: 'everyDays',
    everyDays: '2',
    startDate: '2027-03-12',
    times: ['09:00'],
  });

  expect(firstAlertOn(app, '2027-03-14')).toBe('2027-03-14T13:00:00.000Z');
});

describe('five medicines at three shared times, with the app left closed', () => {
  let app;

  beforeEach(async () => {
    app = await launch();
    await Promise.all(
      [...'ABCDE'].map(name => app.add({ name, times: ['08:00', '14:00', '20:00'] }))
    );
  });

  it('still rings three times on day 17', () => {
    expect(app.alertsOn('2027-01-27').filter(({ doseIds }) => doseIds.length === 5)).toHaveLength(
      3
    );
  });

  it('holds no more than 64 alerts', () => {
    expect(app.device.reminders.pending).toHaveLength(64);
  });

  it('ends with alerts that ask to open the app', () => {
    expect(app.device.reminders.pending.slice(-3).map(({ body }) => body)).toEqual(
      Array(3).fill('Abra Todo a Mano para seguir recibiendo avisos')
    );
  });

  it('warns once before the last real alert', () => {
    const { pending } = app.device.reminders;
    const beforeTheEnd = pending.slice(
      0,
      pending.findLastIndex(({ doseIds }) => doseIds.length)
    );

    expect(beforeTheEnd.filter(({ body }) => body.startsWith('Abra Todo a Mano'))).toHaveLength(1);
  });
});

it('does not double an alert over several launches', async () => {
  const app = await launch();
  await app.add({ times: ['08:00', '15:00'] });

  await relaunch(app, '2027-01-11T09:00');
  await relaunch(app, '2027-01-11T11:00');
  await relaunch(app, '2027-01-11T14:00');

  expect(app.alertTimesOn('2027-01-11')).toEqual(['15:00', '15:10', '15:20']);
});

it('does not ring for a dose that was marked early', async () => {
  const app = await launchAt('2027-01-11T07:50');
  await app.add();

  await app.take(...app.doses());

  expect(app.alertTimesOn('2027-01-11')).toEqual([]);
  expect(app.alertTimesOn('2027-01-12')).toEqual(['08:00']);
});

it('rings only at the new time for a moved dose', async () => {
  const app = await launch();

  await app.edit(await app.add(), { times: ['20:00'] });

  expect(app.alertTimesOn('2027-01-11')).toEqual(['20:00', '20:10', '20:20']);
});

it('does not offer a taken dose again when it is moved', async () => {
  const app = await launch();
  const medicine = await app.add();
  await app.take(...app.doses());

  await app.edit(medicine, { times: ['20:00'] });

  expect(app.doses()).toMatchObject([{ time: '08:00', status: 'tomada' }]);
  expect(app.alertTimesOn('2027-01-11')).toEqual([]);
});

it('leaves a taken medicine out of the follow-up', async () => {
  const app = await launch();
  const { id } = await app.add({ name: 'A' });
  await app.add({ name: 'B' });
  await app.returnAt('2027-01-11T08:03');

  await app.take(app.doses().find(({ medicineId }) => medicineId === id));

  expect(app.alertsOn('2027-01-11')[0].body).toBe('Sigue sin marcar. ¿La tomó?\nB: 1 pastilla');
});

it('counts "Tomadas todas" once when it is tapped twice', async () => {
  const app = await launch();
  const medicines = [await app.add({ name: 'A' }), await app.add({ name: 'B', amount: '2' })];
  const doses = app.doses();

  await Promise.all([app.take(...doses), app.take(...doses)]);

  expect(medicines.map(app.stock)).toEqual([9, 8]);
});

it('does not read ".5" as 5', async () => {
  const app = await launch();
  const medicine = await app.add({ amount: '.5' });

  await app.take(...app.doses());

  expect(app.stock(medicine)).toBe(9.5);
});

it('keeps stock right through a run of corrections', async () => {
  const app = await launch();
  const medicine = await app.add();
  const [dose] = app.doses();
  const stockAfter = change => change.then(() => app.stock(medicine));

  expect([
    await stockAfter(app.take(dose)),
    await stockAfter(app.correct(dose, 'tomada', '2027-01-11T06:30')),
    await stockAfter(app.correct(dose, 'omitida', '2027-01-11T07:00')),
    await stockAfter(app.correct(dose, 'tomada', '2027-01-11T06:30')),
  ]).toEqual([9, 9, 10, 9]);
});

describe('with less in stock than the dose', () => {
  let app;
  let medicine;

  beforeEach(async () => {
    app = await launch();
    medicine = await app.add({ remainingDoses: '0,5' });
    await app.take(...app.doses());
  });

  it('records the dose and stops at zero', () => {
    expect([app.doses()[0].status, app.stock(medicine)]).toEqual(['tomada', 0]);
  });

  it('returns only what there was on undo', async () => {
    await app.dispatch(DoseActions.undo());

    expect(app.stock(medicine)).toBe(0.5);
  });
});

it('lets a mistaken tap be corrected 30 days later', async () => {
  const earlier = await launch();
  const medicine = await earlier.add();
  const [dose] = earlier.doses();
  await earlier.take(dose);
  const app = await relaunch(earlier, '2027-02-10T07:00');

  await app.correct(dose, 'pendiente');

  expect(await app.history(dose.date, dose.date)).toMatchObject([{ status: 'pendiente' }]);
  expect(app.stock(medicine)).toBe(10);
});

it('forecasts a weekly medicine by the week', () => {
  const weekly = medicineOf({ remainingDoses: '4', days: 'weekdays', weekdays: [1] });

  expect(forecastStock(weekly, {}, '2027-01-11').firstUncovered.date).toBe('2027-02-08');
});

it('stops the forecast of a huge stock at a year', () => {
  const medicine = medicineOf({ remainingDoses: '99999' });

  expect(forecastStock(medicine, {}, '2027-01-11')).toEqual({ lasts: 'overAYear' });
});
