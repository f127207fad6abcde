import {
  MINUTES_PER_DAY,
  addDays,
  dayOfMonth,
  daysBetween,
  minutesOf,
  timeFromMinutes,
  weekdayOf,
} from './dates';

export const STATUS = { PENDING: 'pendiente', TAKEN: 'tomada', SKIPPED: 'omitida' };

/** A day that a short month lacks falls on its last day. */
const isMonthDay = (monthDays, date) => {
  const day = dayOfMonth(date);
  const isLast = dayOfMonth(addDays(date, 1)) === 1;
  return monthDays.some(wanted => wanted === day || (isLast && wanted > day));
};

/** A course by hours is measured from its first dose, so its first and last days are partial. */
const isInCourse = ({ firstTime, courseDays }, dayNumber, time) => {
  const minutes = dayNumber * MINUTES_PER_DAY + minutesOf(time) - minutesOf(firstTime);
  return minutes >= 0 && (courseDays === null || minutes < courseDays * MINUTES_PER_DAY);
};

/** For each kind of frequency, whether it has a dose then. The start date is day number 0. */
const HAS_DOSE = {
  daily: () => true,
  weekdays: ({ weekdays }, { date }) => weekdays.includes(weekdayOf(date)),
  everyDays: ({ everyDays }, { dayNumber }) => dayNumber % everyDays === 0,
  monthDays: ({ monthDays }, { date }) => isMonthDay(monthDays, date),
  cycle: ({ daysOn, daysOff }, { dayNumber }) => dayNumber % (daysOn + daysOff) < daysOn,
  everyHours: (frequency, { dayNumber, time }) => isInCourse(frequency, dayNumber, time),
  asNeeded: () => false,
};

export const FREQUENCY_KINDS = Object.keys(HAS_DOSE);

export const timesEvery = (hours, firstTime) =>
  Array.from({ length: 24 / hours }, (_, index) =>
    timeFromMinutes(minutesOf(firstTime) + index * hours * 60)
  ).sort();

/** A taper's steps with their dates. A last step with no length has no end. */
export const datedSteps = (steps, startDate) =>
  steps.map(({ amount, days }, index) => {
    const daysBefore = steps.slice(0, index).reduce((sum, step) => sum + step.days, 0);
    const from = addDays(startDate, daysBefore);
    return { amount, from, to: days === null ? null : addDays(from, days - 1) };
  });

const amountAt = ({ variation, dosesPerIntake, startDate }, date, time) => {
  if (!variation) return dosesPerIntake;
  if (variation.by === 'time') return variation.amounts[time];
  if (variation.by === 'weekday') return variation.amounts[weekdayOf(date)];
  return datedSteps(variation.steps, startDate).findLast(({ from }) => from <= date).amount;
};

export const hasEnded = ({ endDate }, date) => endDate !== null && date > endDate;

export const isCurrent = (medicine, date) =>
  medicine.active && date >= medicine.startDate && !hasEnded(medicine, date);

export const isAsNeeded = ({ frequency }) => frequency.kind === 'asNeeded';

/** Never an instant, so travel or an edited time cannot double a dose. */
export const doseIdOf = (date, rowId) => `${date}/${rowId}`;

/** A dose copies what it shows, so that later edits cannot rewrite history. */
const createDose = (medicine, { rowId, date, time, expected }) => ({
  id: doseIdOf(date, rowId),
  medicineId: medicine.id,
  date,
  time,
  amount: amountAt(medicine, date, time),
  form: medicine.form,
  strength: medicine.strength,
  expected,
  status: STATUS.PENDING,
  actedAt: null,
});

/** A dose outside any schedule, which exists only while it is marked. */
export const createAsNeededDose = (medicine, { rowId, date, time }) => ({
  ...createDose(medicine, { rowId, date, time, expected: false }),
  asNeeded: true,
});

export const dateOfDoseId = doseId => doseId.slice(0, 10);

/**
 * The doses that fall on a date. Hoy, alerts, the forecast, history and the report all start here.
 * A dose from earlier on the day its time was added can be marked, but is not `expected`.
 */
export const dosesOn = (medicine, date) => {
  if (!isCurrent(medicine, date)) return [];
  const { frequency, startDate, times } = medicine;
  const dayNumber = daysBetween(startDate, date);
  return times
    .filter(({ since }) => date >= since.date)
    .filter(({ time }) => HAS_DOSE[frequency.kind](frequency, { date, dayNumber, time }))
    .map(({ id, time, since }) => {
      const expected = date > since.date || time >= since.time;
      return createDose(medicine, { rowId: id, date, time, expected });
    });
};
