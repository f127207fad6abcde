import { addAppointment, filesOn } from '../../test/support/appointments';
import { launch, localTime, relaunch } from '../../test/support/launch';
import { selectAppointments } from '../selectors/appointments';
import { AppointmentActions } from './AppointmentActions';
import { PhotoActions } from './PhotoActions';

let app;

const alertTimes = () => app.device.reminders.pending.map(({ at }) => localTime(at));

beforeEach(async () => {
  app = await launch();
});

it('rings the evening before and two hours before', async () => {
  await app.dispatch(addAppointment());

  expect(alertTimes()).toEqual(['2027-01-12T19:00', '2027-01-13T08:30']);
});

it('rings only the evening before when there is no time', async () => {
  await app.dispatch(addAppointment({ time: null }));

  expect(app.device.reminders.pending).toMatchObject([
    { title: 'Cita del miércoles, 13 de enero', body: 'Hora sin anotar · Cardiología' },
  ]);
});

it('does not ring with its alerts turned off', async () => {
  await app.dispatch(addAppointment({ remindersOn: false }));

  expect(alertTimes()).toEqual([]);
});

it('shares the 60 with the medicines', async () => {
  await app.add();

  await app.dispatch(addAppointment());

  expect(alertTimes()).toHaveLength(64);
  expect(alertTimes()).toContain('2027-01-13T08:30');
});

it('leaves no alert or stored value when deleted', async () => {
  const id = await app.dispatch(addAppointment());

  await app.dispatch(AppointmentActions.remove(id));

  expect(alertTimes()).toEqual([]);
  expect([...app.device.storage.values].join()).not.toContain(id);
});

it('is not brought back by a change that arrives after its deletion', async () => {
  const id = await app.dispatch(addAppointment());
  await app.dispatch(AppointmentActions.remove(id));

  await app.dispatch(AppointmentActions.update(id, () => ({ notes: 'Tarde' })));

  expect(app.select(selectAppointments)).toEqual([]);
});

it('writes only its own details when a note changes', async () => {
  const id = await app.dispatch(addAppointment());
  const setMany = jest.spyOn(app.device.storage, 'setMany');

  await app.dispatch(AppointmentActions.update(id, () => ({ notes: 'Volver en marzo' })));

  expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
    `appointment:${id}`,
  ]);
});

it('removes the photo of a form that was killed, at the next launch', async () => {
  await app.dispatch(PhotoActions.take());

  await relaunch(app);

  expect(filesOn(app.device)).toEqual([]);
});
