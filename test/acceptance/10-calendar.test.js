import { showAppointment } from '../support/appointments';
import { press } from '../support/screens';

let device;

beforeEach(async () => {
  device = await showAppointment({ placeName: 'Hospital' });
  await press('Añadir al calendario');
});

it('puts the event in the calendar', () => {
  expect([...device.calendar.events.values()]).toEqual([
    { title: 'Cita: Cardiología', date: '2027-01-13', time: '10:30', location: 'Hospital' },
  ]);
});

it('stores the id of the event', () => {
  const [eventId] = device.calendar.events.keys();

  expect(device.storage.values.get('persist:appointments')).toContain(
    `"calendarEventId":"${eventId}"`
  );
});
