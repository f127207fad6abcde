import { readFields, required } from '../fields';
import { FREQUENCY_KINDS, timesEvery } from '../schedules';
import { parseDays, parseMonthDays } from './dayCounts';

const TIMES_LIMIT = 8;

export const HOUR_INTERVALS = [4, 6, 8, 12];

/** The form offers these at once. The other kinds open under "Otra frecuencia". */
export const COMMON_KINDS = ['daily', 'weekdays'];

export const OTHER_KINDS = FREQUENCY_KINDS.filter(kind => !COMMON_KINDS.includes(kind));

const requiredDays = text => required(parseDays(text), 'days_unreadable');

const FIELDS_BY_KIND = {
  daily: () => ({}),
  weekdays: ({ weekdays }) => ({
    weekdays: required({ value: [...weekdays].sort() }, 'weekdays_missing'),
  }),
  everyDays: ({ everyDays }) => ({ everyDays: requiredDays(everyDays) }),
  monthDays: ({ monthDays }) => ({ monthDays: parseMonthDays(monthDays) }),
  cycle: ({ daysOn, daysOff }) => ({
    daysOn: requiredDays(daysOn),
    daysOff: requiredDays(daysOff),
  }),
  everyHours: ({ everyHours, firstTime, courseDays }) => ({
    everyHours: required({ value: everyHours }, 'choice_missing'),
    firstTime: required({ value: firstTime }, 'first_time_missing'),
    courseDays: parseDays(courseDays),
  }),
  asNeeded: () => ({}),
};

export const chosenKind = ({ days, otherKind }) => (days === 'other' ? otherKind : days);

/** For these kinds the first day decides every later dose, so the form shows it beside them. */
export const countsFromStart = values =>
  ['everyDays', 'cycle', 'everyHours'].includes(chosenKind(values));

export const chosenTimes = values => {
  const { everyHours, firstTime, times } = values;
  const kind = chosenKind(values);
  if (kind === 'asNeeded') return [];
  if (kind !== 'everyHours') return [...times].sort();
  return everyHours && firstTime ? timesEvery(everyHours, firstTime) : [];
};

/** A course by hours works its times out, and an as-needed medicine has none. */
export const picksTimes = values => !['everyHours', 'asNeeded'].includes(chosenKind(values));

export const readFrequency = values => {
  const kind = chosenKind(values);
  if (kind === null) return { errors: { [values.days ? 'otherKind' : 'days']: 'choice_missing' } };
  const { value, errors } = readFields(FIELDS_BY_KIND[kind](values));
  return errors ? { errors } : { value: { frequency: { kind, ...value } } };
};

export const readTimes = values => {
  const times = chosenTimes(values);
  if (picksTimes(values) && times.length === 0) return { errors: { times: 'times_missing' } };
  return times.length > TIMES_LIMIT
    ? { errors: { times: 'too_many_times' } }
    : { value: { times } };
};
