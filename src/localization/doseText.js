import { stringsOf } from '.';
import { wallClockOf } from '../rules/dates';
import { isTaken } from '../rules/marking';
import { formatAmount } from './amountText';
import {
  formatAtClock,
  formatAtTime,
  formatDate,
  formatDayAndTime,
  formatTime,
  periodOf,
} from './dateText';
import { joinFacts } from './words';

const t = stringsOf('doses');

/** "850 mg · media pastilla" */
export const describeAmount = ({ strength, amount, form }) =>
  joinFacts([strength, formatAmount(amount, form)]);

/** A dose's time, with its day unless that is today. */
export const describeWhen = (dose, today) =>
  dose.date === today ? formatTime(dose.time) : formatDayAndTime(dose, today);

/** "Tomada a las 8:05", "Omitida" or "Sin marcar". */
export const describeStatus = dose => {
  if (!isTaken(dose)) return t(`status.${dose.status}`);
  const { date, time } = wallClockOf(dose.actedAt);
  if (date !== dose.date) {
    return t('takenOn', { date: formatDate(date, dose.date), at: formatAtTime(time) });
  }
  const isSamePeriod = !dose.asNeeded && periodOf(time) === periodOf(dose.time);
  return t('takenAt', { at: isSamePeriod ? formatAtClock(time) : formatAtTime(time) });
};

/** "2 tomadas, 1 sin marcar" */
export const describeCounts = counts =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([status, count]) => t(`history:count.${status}`, { count }))
    .join(', ');
