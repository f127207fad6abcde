import { NativeModules, Platform } from 'react-native';

import { calendar } from './calendar';

const native = NativeModules.RNCalendarEvents;
const findEvent = Platform.select({ ios: native.findEventById, android: native.findById });

const save = async changes => {
  await calendar.saveEvent({
    id: null,
    title: 'Cita',
    date: '2027-01-13',
    time: '10:30',
    location: '',
    ...changes,
  });
  return native.saveEvent.mock.lastCall[1];
};

beforeEach(() => {
  native.requestPermissions.mockResolvedValue('authorized');
  native.findCalendars.mockResolvedValue([
    { id: '1', allowsModifications: false, isPrimary: true },
    { id: '4', allowsModifications: true, isPrimary: false },
  ]);
});

it('saves an hour from the appointment’s time, as ISO text', async () => {
  expect(await save()).toMatchObject({
    startDate: '2027-01-13T09:30:00.000Z',
    endDate: '2027-01-13T10:30:00.000Z',
  });
});

it('saves a whole day when there is no time', async () => {
  const startDate = Platform.select({
    ios: '2027-01-13T11:00:00.000Z',
    android: '2027-01-13T00:00:00.000Z',
  });

  expect(await save({ time: null })).toMatchObject({ allDay: true, startDate });
});

it('uses a calendar that can be written to', async () => {
  expect((await save()).calendarId).toBe(Platform.select({ ios: undefined, android: '4' }));
});

it('updates an event that is still there', async () => {
  findEvent.mockResolvedValueOnce({ id: '9' });

  expect((await save({ id: '9' })).id).toBe('9');
});

it('adds the event again when it was deleted from the calendar', async () => {
  findEvent.mockResolvedValueOnce(null);

  expect(await save({ id: '9' })).not.toHaveProperty('id');
});

it.each(['denied', 'restricted'])('refuses when the permission is %s', async answer => {
  native.requestPermissions.mockResolvedValue(answer);

  await expect(save()).rejects.toThrow('calendar_denied');
});
