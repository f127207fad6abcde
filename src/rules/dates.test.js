import clockChanges from '../../test/cases/clockChanges.json';
import { addDays, datesBetween, instantOf, lastDateOf, timeOf, timestampOf } from './dates';

describe.each(clockChanges.cases)('$date $time in $zone ($kind)', row => {
  beforeEach(() => setTimeZone(row.zone));

  it('is the right instant', () => {
    expect(timestampOf(instantOf(row))).toBe(row.expectedUtc);
  });

  it('shows as the right time', () => {
    expect(timeOf(instantOf(row))).toBe(row.shownAs);
  });
});

it('steps onto a day that has no midnight', () => {
  setTimeZone('America/Santiago');

  expect(addDays('2027-09-04', 1)).toBe('2027-09-05');
});

it('finds no dates between an end and an earlier start', () => {
  expect(datesBetween('2027-01-11', '2027-01-05')).toEqual([]);
});

it('knows a leap February', () => {
  expect(lastDateOf('2028-02')).toBe('2028-02-29');
});
