import { stringsOf } from '.';
import { dateOf } from '../rules/dates';
import { datedSteps, hasEnded } from '../rules/schedules';
import { formatAmount, verbCountOf } from './amountText';
import { formatAtTime, formatDate, formatWeekday } from './dateText';
import { capitalize, formatList } from './words';

const t = stringsOf('medicines');

export const formatMedicineName = ({ name, strength }) =>
  [name, strength].filter(Boolean).join(' ');

const FREQUENCY_VALUES = {
  weekdays: ({ weekdays }) => ({ days: formatList(weekdays.map(formatWeekday)) }),
  everyDays: ({ everyDays }) => ({ count: everyDays }),
  monthDays: ({ monthDays }) => ({ count: monthDays.length, days: formatList(monthDays) }),
  everyHours: ({ everyHours }) => ({ hours: everyHours }),
  cycle: ({ daysOn, daysOff }) => ({
    on: t('days', { count: daysOn }),
    off: t('days', { count: daysOff }),
  }),
};

export const describeFrequency = ({ frequency }) =>
  t(`frequency.${frequency.kind}`, FREQUENCY_VALUES[frequency.kind]?.(frequency));

const describeDates = ({ from, to }, today) =>
  t(to ? 'plan.between' : 'plan.from', {
    from: formatDate(from, today),
    to: to && formatDate(to, today),
  });

/** Each occasion that has its own amount, in words, with that amount. */
const VARIED_AMOUNTS = {
  time: ({ variation, times }) =>
    times.map(({ time }) => [formatAtTime(time), variation.amounts[time]]),
  weekday: ({ variation }) =>
    Object.entries(variation.amounts).map(([day, amount]) => [formatWeekday(Number(day)), amount]),
  step: ({ variation, startDate }, today) =>
    datedSteps(variation.steps, startDate).map(step => [describeDates(step, today), step.amount]),
};

const describeAmounts = (medicine, today) => {
  const { variation, dosesPerIntake, form } = medicine;
  if (!variation) return [t('plan.eachTime', { amount: formatAmount(dosesPerIntake, form) })];
  return VARIED_AMOUNTS[variation.by](medicine, today).map(([when, amount]) =>
    t('plan.amountFor', { when, amount: formatAmount(amount, form) })
  );
};

/** The start matters while it lies ahead, when there is an end, or when days are counted from it. */
const needsDates = ({ startDate, endDate, frequency, variation }, today) =>
  variation?.by !== 'step' &&
  (startDate > today || endDate !== null || ['everyDays', 'cycle'].includes(frequency.kind));

/** A medicine's whole plan, as the person entered it, one fact a line. */
export const describePlan = (medicine, today) => {
  const { times, variation, startDate, endDate, frequency } = medicine;
  const { courseDays, everyHours } = frequency;
  return [
    describeFrequency(medicine),
    variation?.by !== 'time' && formatList(times.map(({ time }) => formatAtTime(time))),
    ...describeAmounts(medicine, today),
    needsDates(medicine, today) && describeDates({ from: startDate, to: endDate }, today),
    courseDays &&
      variation?.by !== 'step' &&
      t('plan.course', { count: (courseDays * 24) / everyHours }),
  ]
    .filter(Boolean)
    .map(capitalize);
};

/** Why a medicine has no more doses, or null while it has. */
export const describeStop = (medicine, today) => {
  const { deletedAt, active, endDate } = medicine;
  if (deletedAt) return t('deletedOn', { date: formatDate(dateOf(deletedAt), today) });
  if (!active) return t('paused');
  return hasEnded(medicine, today) ? t('endedOn', { date: formatDate(endDate, today) }) : null;
};

/** "Quedan 9 pastillas", or null when the stock is not counted. */
export const describeStock = ({ remainingDoses, form }) =>
  remainingDoses === null
    ? null
    : t('stock.left', {
        count: verbCountOf(remainingDoses),
        amount: formatAmount(remainingDoses, form),
      });

export const describeForecast = ({ lasts, lastCovered, doseCount }, today) =>
  lasts === 'unknown'
    ? null
    : t(`stock.lasts.${lasts}`, {
        count: doseCount,
        date: lastCovered && formatDate(lastCovered.date, today),
      });
