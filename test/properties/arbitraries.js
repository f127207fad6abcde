import fc from 'fast-check';

import { WEEKDAYS, addDays } from '../../src/rules/dates';
import { amountField } from '../../src/rules/medicineForm/variation';

/** Two weeks before the spring clock change in Madrid, and two days before New York's. */
export const START = '2027-03-12';

const ZONES = [
  'Europe/Madrid',
  'America/New_York',
  'America/Santiago',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];
const TIMES = ['00:00', '02:00', '02:30', '03:00', '08:00', '08:10', '14:00', '23:59'];

const amount = fc.constantFrom('1', '2', '1/2', '1/4', '0,1');
const days = fc.integer({ min: 1, max: 5 }).map(String);

const other = (otherKind, fields) =>
  fc.record({ days: fc.constant('other'), otherKind: fc.constant(otherKind), ...fields });

const withOwnTimes = fc.oneof(
  fc.constant({ days: 'daily' }),
  fc.record({ days: fc.constant('weekdays'), weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }) }),
  other('everyDays', { everyDays: days }),
  other('monthDays', { monthDays: fc.constantFrom('13', '15, 31') }),
  other('cycle', { daysOn: days, daysOff: days })
);

const byHours = other('everyHours', {
  everyHours: fc.constantFrom(4, 6, 8, 12),
  firstTime: fc.constantFrom(...TIMES),
  courseDays: fc.oneof(days, fc.constant('')),
  variesBy: fc.constantFrom('none', 'weekday', 'step'),
});

const plan = fc.record({
  times: fc.subarray(TIMES, { minLength: 1 }),
  startDate: fc.integer({ min: -3, max: 3 }).map(offset => addDays(START, offset)),
  variesBy: fc.constantFrom('none', 'time', 'weekday', 'step'),
  amount,
  ...Object.fromEntries([...TIMES, ...WEEKDAYS].map(key => [amountField(key), amount])),
  'step0@amount': amount,
  'step0@days': days,
  'step1@amount': amount,
});

/** The values of a valid medicine form, of any kind. */
export const medicineForm = fc
  .tuple(plan, fc.oneof({ arbitrary: withOwnTimes, weight: 5 }, { arbitrary: byHours, weight: 1 }))
  .map(([base, frequency]) => ({ ...base, ...frequency, remainingDoses: '1000' }));

/** Two lists of as many times, with no move across midnight between them. */
export const movedTimes = fc.integer({ min: 1, max: 4 }).chain(count => {
  const times = fc.subarray(TIMES.slice(0, -1), { minLength: count, maxLength: count });
  return fc.tuple(times, times);
});

const step = (name, fields) => fc.record({ name: fc.constant(name), pick: fc.nat(), ...fields });

/** Something that happens next. `pick` chooses the dose or the medicine that it happens to. */
export const anyStep = fc.oneof(
  { arbitrary: step('take'), weight: 3 },
  { arbitrary: step('wait', { hours: fc.constantFrom(1, 7, 25, 240) }), weight: 2 },
  step('correct', { status: fc.constantFrom('tomada', 'omitida', 'pendiente') }),
  step('edit', { values: medicineForm }),
  step('travel', { zone: fc.constantFrom(...ZONES) }),
  step('snooze'),
  step('pause'),
  step('resume'),
  step('relaunch')
);
