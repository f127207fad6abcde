import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import { HOUR, addDays, instantOf, timestampOf } from '../rules/dates';
import { Refusal } from '../utilities/Refusal';

/** Android wants a whole day as two UTC midnights. iOS takes any moment within the local day. */
const wholeDay = date => {
  const noon = timestampOf(instantOf({ date, time: '12:00' }));
  return Platform.select({
    ios: { startDate: noon, endDate: noon },
    android: {
      startDate: timestampOf(date),
      endDate: timestampOf(addDays(date, 1)),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    },
  });
};

const oneHour = start => ({ startDate: timestampOf(start), endDate: timestampOf(start + HOUR) });

/** iOS has a default calendar. Android would use calendar 1, which may be missing or read-only. */
const calendarForNewEvent = async () => {
  if (Platform.OS === 'ios') return {};
  const writable = (await CalendarEvents.findCalendars()).filter(each => each.allowsModifications);
  if (writable.length === 0) throw new Refusal('no_calendar');
  return { calendarId: (writable.find(({ isPrimary }) => isPrimary) ?? writable[0]).id };
};

export const calendar = {
  /** Updates the event with this id if it is still there, or else adds one. Resolves to its id. */
  saveEvent: async ({ id, title, date, time, location }) => {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
      throw new Refusal('calendar_denied');
    }
    const exists = id && (await CalendarEvents.findEventById(id));
    return CalendarEvents.saveEvent(title, {
      ...(exists ? { id } : await calendarForNewEvent()),
      ...(time ? oneHour(instantOf({ date, time })) : wholeDay(date)),
      allDay: !time,
      location,
    });
  },
};
