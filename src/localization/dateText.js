import moment from 'moment';
import 'moment/locale/es';

import { stringsOf } from '.';
import { daysBetween } from '../rules/dates';

const t = stringsOf('dates');

/** Each part of the day, with the time at which it starts. */
const PERIODS = [
  ['midnight', '00:00'],
  ['dawn', '00:01'],
  ['morning', '06:00'],
  ['noon', '12:00'],
  ['afternoon', '13:00'],
  ['night', '20:00'],
];

export const periodOf = time => PERIODS.findLast(([, start]) => start <= time)[0];

/** The hour on a twelve-hour clock. As a count, it picks between "la 1" and "las 2". */
const clockHourOf = time => Number(time.slice(0, 2)) % 12 || 12;

const formatClock = time => `${clockHourOf(time)}${time.slice(2)}`;

/** "8:00 de la noche" */
export const formatTime = time => t(`time.${periodOf(time)}`, { clock: formatClock(time) });

/** "a las 8:05", for when the part of the day is already on the screen. */
export const formatAtClock = time => t('at', { count: clockHourOf(time), time: formatClock(time) });

/** "a las 8:00 de la noche" */
export const formatAtTime = time => t('at', { count: clockHourOf(time), time: formatTime(time) });

const format = (date, name) =>
  moment
    .utc(date)
    .locale('es')
    .format(t(`formats.${name}`));

const isSameYear = (date, today) => date.slice(0, 4) === today?.slice(0, 4);

/** "7 de enero", with the year unless it is the same as `today`'s. */
export const formatDate = (date, today) =>
  format(date, isSameYear(date, today) ? 'date' : 'dateWithYear');

/** "jueves, 7 de enero", with the year unless it is the same as `today`'s. */
export const formatDay = (date, today) =>
  format(date, isSameYear(date, today) ? 'day' : 'dayWithYear');

/** "ayer", "hoy", "mañana", or else the day in full. */
export const formatNearDay = (date, today) => {
  const distance = daysBetween(today, date);
  return Math.abs(distance) <= 1 ? t(`near.${distance}`) : formatDay(date, today);
};

/** "hoy, a las 8:00 de la noche" */
export const formatDayAndTime = ({ date, time }, today) =>
  t('dayAndTime', { day: formatNearDay(date, today), at: formatAtTime(time) });

export const formatMonth = month => format(month, 'month');

export const formatWeekday = weekday => moment.localeData('es').weekdays()[weekday % 7];

export const formatMonthName = date => format(date, 'monthName');

/** "4:05" */
export const formatSeconds = seconds => moment.utc(seconds * 1000).format('m:ss');
