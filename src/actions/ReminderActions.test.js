import { launch } from '../../test/support/launch';
import { selectAlertStatus } from '../selectors/reminders';
import { AlertActions } from './AlertActions';
import { DoseActions } from './DoseActions';
import { ProfileActions } from './ProfileActions';
import { ReminderActions } from './ReminderActions';

let app;
let reminders;

const sync = () => app.dispatch(ReminderActions.sync());
const doseOf = ({ id }) => app.doses().find(({ medicineId }) => medicineId === id);

beforeEach(async () => {
  app = await launch();
  ({ reminders } = app.device);
});

it('gives five medicines at one time one alert', async () => {
  await Promise.all([...'ABCDE'].map(name => app.add({ name })));

  await reminders.advanceTo('2027-01-11T08:00');

  expect(reminders.delivered.map(({ doseIds }) => doseIds.length)).toEqual([5]);
});

it('plans 60 alerts for a monthly medicine', async () => {
  await app.add({ days: 'other', otherKind: 'monthDays', monthDays: '1' });

  expect(reminders.pending.filter(({ doseIds }) => doseIds.length > 0)).toHaveLength(60);
});

it('adds no warning when the whole plan fits', async () => {
  await app.add({ endDate: '2027-01-20' });

  expect(reminders.pending.filter(({ doseIds }) => doseIds.length === 0)).toEqual([]);
});

it('plans nothing for a medicine with reminders off', async () => {
  await app.add({ remindersOn: false });

  expect(reminders.pending).toEqual([]);
});

it('does not follow up a dose from before the medicine was added', async () => {
  await app.returnAt('2027-01-11T08:05');

  await app.add();

  expect(app.alertTimesOn('2027-01-11')).toEqual([]);
});

it('asks for permission once, at the first save with reminders on', async () => {
  await app.add({ remindersOn: false });
  expect(reminders.timesAsked).toBe(0);

  await app.add();
  await app.add();

  expect(reminders.timesAsked).toBe(1);
});

it('brings the alert back on undo', async () => {
  await app.take(doseOf(await app.add()));

  await app.dispatch(DoseActions.undo());

  expect(app.alertTimesOn('2027-01-11')).toContain('08:00');
});

it('leaves a delivered alert on the screen while its dose is unmarked', async () => {
  await app.add();

  await app.returnAt('2027-01-11T08:01');

  expect(reminders.delivered).toHaveLength(1);
});

it('clears a delivered alert when its dose is marked', async () => {
  const medicine = await app.add();
  await app.returnAt('2027-01-11T08:01');

  await app.take(doseOf(medicine));

  expect(reminders.delivered).toEqual([]);
});

describe('an alert that is due but not yet shown', () => {
  let first;

  beforeEach(async () => {
    first = await app.add({ name: 'A' });
    await app.add({ name: 'B' });
    await app.device.clock.set('2027-01-11T08:02');
  });

  it('survives a sync', async () => {
    await sync();

    expect(app.alertTimesOn('2027-01-11')).toContain('08:00');
  });

  it('is rewritten when one of its doses is marked', async () => {
    await app.take(doseOf(first));

    expect(reminders.pending[0].body).toBe('B: 1 pastilla');
  });
});

it('reports a failure to schedule', async () => {
  jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('Too many alarms'));

  await app.add();

  expect(app.select(selectAlertStatus)).toBe('failed');
});

describe('alert settings', () => {
  const change = settings => app.dispatch(ProfileActions.updateAlertSettings(settings));

  beforeEach(() => app.add());

  it('can turn follow-ups off', async () => {
    await change({ followUps: false });

    expect(app.alertTimesOn('2027-01-11')).toEqual(['08:00']);
  });

  it('can hide the names of medicines', async () => {
    await change({ hideNames: true });

    expect(JSON.stringify(reminders.pending)).not.toContain('Metformina');
  });

  it('can turn the sound off', async () => {
    await change({ reminderSound: false });

    expect(reminders.pending.filter(({ silent }) => !silent)).toEqual([]);
  });
});

it('keeps an alert that arrives by the clock of the zone that was left', async () => {
  await app.add();
  setTimeZone('Europe/Athens');
  await reminders.advanceTo('2027-01-11T09:00');

  await app.dispatch(AlertActions.answer({ action: 'delivered' }));

  expect(reminders.delivered).toHaveLength(1);
  expect(app.alertTimesOn('2027-01-12')[0]).toBe('08:00');
});
