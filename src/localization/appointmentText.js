import { stringsOf } from '.';
import { unique } from '../rules/lists';
import { formatDay, formatNearDay, formatTime } from './dateText';
import { capitalize } from './words';

const t = stringsOf('appointments');

const nameOf = ({ professional, reason, placeName }) => professional ?? reason ?? placeName;

export const titleOf = appointment => nameOf(appointment) ?? t('untitled');

/** "Mañana, martes, 12 de enero", or the day alone when it is further off. */
export const describeDay = ({ date }, today) =>
  capitalize(unique([formatNearDay(date, today), formatDay(date, today)]).join(', '));

export const describeTime = ({ time }) => (time ? formatTime(time) : t('noTime'));

/** What goes to the phone's calendar, which may be shared: no questions and no notes. */
export const describeEvent = appointment => {
  const { calendarEventId, date, time, placeName, address } = appointment;
  const name = nameOf(appointment);
  return {
    id: calendarEventId,
    title: name ? t('calendar.eventTitle', { name }) : t('untitled'),
    date,
    time,
    location: [placeName, address].filter(Boolean).join(', '),
  };
};
