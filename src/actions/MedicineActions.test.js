import { launchAt } from '../../test/support/launch';
import { ProfileActions } from './ProfileActions';

const everyHours = (hours, firstTime) => ({
  days: 'other',
  otherKind: 'everyHours',
  everyHours: hours,
  firstTime,
});

/** Takes every dose that is due by `time` on the 12th, edits, and returns the app. */
const editAt = async (time, before, after) => {
  const app = await launchAt('2027-01-11T00:00');
  await app.dispatch(ProfileActions.updateAlertSettings({ followUps: false }));
  const medicine = await app.add(before);
  await app.returnAt(`2027-01-12T${time}`);
  await Promise.all(
    app
      .doses()
      .filter(dose => dose.time <= time)
      .map(dose => app.take(dose))
  );
  await app.edit(medicine, after);
  return app;
};

it('doubles no dose when a course moves an hour later', async () => {
  const app = await editAt('11:02', everyHours(6, '05:00'), everyHours(6, '06:00'));

  expect(app.doses().filter(({ status }) => status === 'pendiente')).toMatchObject([
    { time: '18:00' },
  ]);
  expect(app.alertTimesOn('2027-01-13')).toEqual(['00:00', '06:00', '12:00', '18:00']);
});

it('drops no dose when a course moves an hour earlier', async () => {
  const app = await editAt('08:02', everyHours(8, '08:00'), everyHours(8, '07:00'));

  expect(app.alertTimesOn('2027-01-12')).toEqual(['15:00', '23:00']);
});

it('does not ring again after midnight for a dose taken before it', async () => {
  const app = await editAt('22:05', { times: ['22:00'] }, { times: ['00:00'] });

  expect(app.alertTimesOn('2027-01-13')).toEqual([]);
  expect(app.alertTimesOn('2027-01-14')).toEqual(['00:00']);
});

it('does not offer a morning dose again when it moves to late at night', async () => {
  const app = await editAt('08:05', { times: ['08:00'] }, { times: ['23:00'] });

  expect(app.alertTimesOn('2027-01-12')).toEqual([]);
});

it('does not follow up a past dose that an edit has just made', async () => {
  const weekly = day => ({ days: 'weekdays', weekdays: [day] });

  const app = await editAt('08:05', weekly(1), weekly(2));

  expect(app.alertTimesOn('2027-01-12')).toEqual([]);
});

it('puts a dose at its new time when its mark is taken back', async () => {
  const app = await editAt('08:05', { times: ['08:00'] }, { times: ['20:00'] });

  await app.correct(app.doses()[0], 'pendiente');

  expect(app.doses()).toMatchObject([{ time: '20:00', status: 'pendiente' }]);
});
