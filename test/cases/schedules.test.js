import { dateOf, datesBetween, instantOf } from '../../src/rules/dates';
import { daysFrom, nextDoses, planDay } from '../../src/rules/days';
import { sortBy, unique } from '../../src/rules/lists';
import { isAwaited } from '../../src/rules/marking';
import { planReminders } from '../../src/rules/reminderPlan';
import { STATUS, dosesOn } from '../../src/rules/schedules';
import { forecastStock } from '../../src/rules/stock';
import { medicineOf } from '../support/medicines';
import schedules from './schedules.json';

const other = (otherKind, values) => ({ days: 'other', otherKind, ...values });

const FORM_VALUES = {
  daily: ({ weekdays }) => weekdays && { days: 'weekdays', weekdays },
  everyNDays: ({ n }) => other('everyDays', { everyDays: `${n}` }),
  everyNHours: ({ n, first }) =>
    other('everyHours', {
      everyHours: n,
      startDate: first.slice(0, 10),
      firstTime: first.slice(11),
    }),
  cycle: ({ on, off }) => other('cycle', { daysOn: `${on}`, daysOff: `${off}` }),
  monthly: ({ days }) => other('monthDays', { monthDays: days.join() }),
  asNeeded: () => other('asNeeded'),
};

const toMedicine = row => ({
  ...medicineOf(
    { times: row.times, startDate: row.start ?? '2020-01-01', ...FORM_VALUES[row.kind](row) },
    row.createdAt
  ),
  id: row.medicine,
  endDate: row.end ?? null,
  active: row.active ?? true,
  remainingDoses: row.stock ?? null,
});

const arrange = ({ zone, now, schedule, marked = [] }) => {
  setTimeZone(zone);
  const medicines = schedule.map(toMedicine);
  const taken = marked.map(({ medicine, scheduled }) => {
    const [date, time] = scheduled.split('T');
    const doses = dosesOn(
      medicines.find(({ id }) => id === medicine),
      date
    );
    return { ...doses.find(dose => dose.time === time), status: STATUS.TAKEN };
  });
  return { medicines, days: daysFrom(taken), now: Date.parse(now), today: dateOf(now) };
};

const asOccurrence = dose => ({ medicine: dose.medicineId, at: instantOf(dose) });

const withInstant = row => ({ ...row, at: Date.parse(row.at) });

const dosesThrough = row => {
  const { medicines, days, now, today } = arrange(row);
  return datesBetween(today, row.query.lastDay)
    .flatMap(date => planDay(medicines, date, days[date]))
    .filter(dose => isAwaited(dose) && instantOf(dose) >= now);
};

const casesOf = (type, result) =>
  schedules.cases.filter(({ query, expected }) => query.type === type && result in expected);

it.each(casesOf('next', 'occurrences'))('finds the next doses: $id', row => {
  const { medicines, ...moment } = arrange(row);
  const { count } = row.query;

  const doses = medicines.flatMap(medicine => nextDoses({ medicine, ...moment }, count));

  expect(sortBy(doses, instantOf).slice(0, count).map(asOccurrence)).toEqual(
    row.expected.occurrences.map(withInstant)
  );
});

it.each(casesOf('through', 'occurrences'))('lists every dose: $id', row => {
  expect(dosesThrough(row).map(asOccurrence)).toEqual(row.expected.occurrences.map(withInstant));
});

it.each(casesOf('through', 'distinctCount'))('gives each dose one instant: $id', row => {
  expect(unique(dosesThrough(row).map(instantOf))).toHaveLength(row.expected.distinctCount);
});

it.each(casesOf('notifications', 'notifications'))('plans the alerts: $id', row => {
  const { upcoming } = planReminders({ ...arrange(row), snoozes: {}, followUps: true });

  const alerts = upcoming
    .filter(({ at }) => dateOf(at) <= row.query.lastDay)
    .map(({ at, kind, records }) => ({
      at,
      medicines: records.map(({ medicineId }) => medicineId).sort(),
      attempt: ['dose', 'firstFollowUp', 'secondFollowUp'].indexOf(kind),
    }));
  expect(alerts).toEqual(row.expected.notifications.map(withInstant));
});

it.each(casesOf('runOut', 'firstUncovered'))('forecasts the stock: $id', row => {
  const { medicines, days, today } = arrange(row);

  const { firstUncovered } = forecastStock(medicines[0], days, today);

  expect(instantOf(firstUncovered)).toBe(Date.parse(row.expected.firstUncovered));
});
