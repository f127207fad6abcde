import { dateOf, datesBetween, lastDateOf, weekdayOf } from './dates';
import { groupsOf, objectFrom } from './lists';
import { STATUS } from './schedules';

/** From the least to the most in need of a look. */
export const STATUS_ORDER = [STATUS.TAKEN, STATUS.SKIPPED, STATUS.PENDING];

/** A deleted medicine's history opens where it stopped. */
export const lastHistoryDate = (medicine, today) =>
  medicine?.deletedAt ? dateOf(medicine.deletedAt) : today;

export const countByStatus = doses =>
  objectFrom(STATUS_ORDER, status => doses.filter(dose => dose.status === status).length);

/** One summary for each day that has doses. Its status is the one most in need of a look. */
export const summarizeDays = doses =>
  groupsOf(doses, ({ date }) => date).map(ofDay => {
    const counts = countByStatus(ofDay);
    const status = STATUS_ORDER.findLast(each => counts[each] > 0);
    return { date: ofDay[0].date, counts, status };
  });

/** A month's dates, and how many cells of a week that starts on Monday come before the first. */
export const calendarOf = month => ({
  dates: datesBetween(`${month}-01`, lastDateOf(month)),
  leadingCells: weekdayOf(`${month}-01`) - 1,
});
