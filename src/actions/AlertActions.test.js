import { launch, relaunch } from '../../test/support/launch';
import { createSession } from '../createSession';

let app;
let medicine;
let reminders;
let alert;

/** The alert has rung, and the process has started again with no screen and no open records. */
beforeEach(async () => {
  app = await launch();
  medicine = await app.add();
  ({ reminders } = app.device);
  await reminders.advanceTo('2027-01-11T08:03');
  [alert] = reminders.delivered;
  createSession(app.device);
});

it('has stored Tomada by the time the press is answered', async () => {
  await reminders.press(alert, 'taken');

  expect((await relaunch(app)).doses()).toMatchObject([{ status: 'tomada' }]);
});

it('subtracts once when Tomada arrives twice', async () => {
  await Promise.all([reminders.press(alert, 'taken'), reminders.press(alert, 'taken')]);

  expect((await relaunch(app)).stock(medicine)).toBe(9);
});

it('marks the dose that an old alert names, and not today’s', async () => {
  await reminders.advanceTo('2027-01-20T08:03');

  await reminders.press(alert, 'taken');

  const history = await (await relaunch(app)).history('2027-01-11', '2027-01-20');
  expect(history.filter(({ status }) => status === 'tomada')).toMatchObject([
    { date: '2027-01-11' },
  ]);
});

it('rings again ten minutes after Posponer, with the follow-ups after that', async () => {
  await reminders.press(alert, 'snooze');

  expect(app.alertTimesOn('2027-01-11')).toEqual(['08:13', '08:23', '08:33']);
});

it('snoozes once when Posponer arrives twice', async () => {
  await reminders.press(alert, 'snooze');
  await reminders.advanceTo('2027-01-11T08:04');

  await reminders.press(alert, 'snooze');

  expect(app.alertTimesOn('2027-01-11')[0]).toBe('08:13');
});

it('says in an alert when Tomada could not be stored', async () => {
  jest.spyOn(app.device.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await reminders.press(alert, 'taken');

  expect(reminders.pending[0].title).toBe('No se pudo guardar la toma');
});
