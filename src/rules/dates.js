/**
 * A date is 'YYYY-MM-DD' and a time is 'HH:mm', both on the phone's clock, so they sort as text.
 * An instant is epoch milliseconds. Dates are stepped in UTC, where every day has a midnight.
 */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;

const twoDigits = number => String(number).padStart(2, '0');

export const dateOf = instant => {
  const local = new Date(instant);
  return `${local.getFullYear()}-${twoDigits(local.getMonth() + 1)}-${twoDigits(local.getDate())}`;
};

export const timeOf = instant => {
  const local = new Date(instant);
  return `${twoDigits(local.getHours())}:${twoDigits(local.getMinutes())}`;
};

/** A time that a clock change skips moves forward by the gap. A repeated one is the first. */
export const instantOf = ({ date, time }) => new Date(`${date}T${time}`).getTime();

export const wallClockOf = instant => ({ date: dateOf(instant), time: timeOf(instant) });

export const timestampOf = instant => new Date(instant).toISOString();

export const addDays = (date, days) => timestampOf(Date.parse(date) + days * DAY).slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Both ends are included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) => addDays(from, days));

/** Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdayOf = date => new Date(date).getUTCDay() || 7;

export const dayOfMonth = date => Number(date.slice(8));

export const monthOf = date => date.slice(0, 7);

export const addMonths = (month, months) => {
  const [year, number] = month.split('-').map(Number);
  return monthOf(timestampOf(Date.UTC(year, number - 1 + months)));
};

export const lastDateOf = month => addDays(`${addMonths(month, 1)}-01`, -1);

export const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const timeFromMinutes = minutes =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
