import { medicineOf } from '../../test/support/medicines';
import { datesBetween } from './dates';
import { dosesOn } from './schedules';

const dosesOf = (values, from = '2027-01-01', to = '2027-03-31') => {
  const medicine = medicineOf(values);
  return datesBetween(from, to).flatMap(date => dosesOn(medicine, date));
};

const amountsOf = (...args) => dosesOf(...args).map(({ amount }) => amount);

const everyEightHours = firstTime => ({
  days: 'other',
  otherKind: 'everyHours',
  everyHours: 8,
  courseDays: '7',
  startDate: '2027-02-01',
  firstTime,
});

it.each(['16:00', '00:00', '07:30', '23:59'])('has 21 doses in 7 days from %s', firstTime => {
  expect(dosesOf(everyEightHours(firstTime))).toHaveLength(21);
});

it('ends a course by hours on the date of its last dose', () => {
  expect(medicineOf(everyEightHours('16:00')).endDate).toBe('2027-02-08');
});

it('gives one dose when the 30th and the 31st both fall on the last of February', () => {
  const values = { days: 'other', otherKind: 'monthDays', monthDays: '30 y 31' };

  expect(dosesOf(values, '2027-02-01', '2027-02-28')).toMatchObject([{ date: '2027-02-28' }]);
});

it('varies the amount by time', () => {
  const values = {
    times: ['08:00', '20:00'],
    variesBy: 'time',
    'amount@08:00': '1',
    'amount@20:00': '½',
  };

  expect(amountsOf(values, '2027-01-11', '2027-01-11')).toEqual([1, 0.5]);
});

it('varies the amount by weekday', () => {
  const values = {
    days: 'weekdays',
    weekdays: [1, 7],
    variesBy: 'weekday',
    'amount@1': '1/4',
    'amount@7': '3/4',
  };

  expect(amountsOf(values, '2027-01-11', '2027-01-17')).toEqual([0.25, 0.75]);
});

describe('a taper', () => {
  const taper = { variesBy: 'step', 'step0@amount': '2', 'step0@days': '2', 'step1@amount': '1' };

  it('steps down and ends', () => {
    expect(amountsOf({ ...taper, 'step1@days': '3' })).toEqual([2, 2, 1, 1, 1]);
  });

  it('stays on a last step that has no length', () => {
    expect(amountsOf(taper, '2030-01-01', '2030-01-01')).toEqual([1]);
  });
});
