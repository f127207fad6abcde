import { draftOf, formOf, medicineOf } from '../../../test/support/medicines';
import { emptyMedicineForm, medicineToForm } from './formValues';
import { readMedicineForm } from './readMedicineForm';

const errorsOf = values => readMedicineForm(formOf(values)).errors;

const other = (otherKind, values) => ({ days: 'other', otherKind, ...values });

it('suggests no amount, days or times', () => {
  expect(Object.keys(readMedicineForm(emptyMedicineForm('2027-01-11')).errors).sort()).toEqual([
    'amount',
    'days',
    'name',
    'times',
  ]);
});

it('accepts a name of 80 letters', () => {
  expect(errorsOf({ name: 'a'.repeat(80) })).toBeUndefined();
});

it.each([
  [{ name: '   ' }, { name: 'medicine_name_missing' }],
  [{ name: 'a'.repeat(81) }, { name: 'name_too_long' }],
  [{ times: [...'123456789'].map(hour => `0${hour}:00`) }, { times: 'too_many_times' }],
  [{ endDate: '2027-01-10' }, { endDate: 'end_before_start' }],
  [{ days: 'weekdays' }, { weekdays: 'weekdays_missing' }],
  [{ days: 'other' }, { otherKind: 'choice_missing' }],
  [other('everyDays', { everyDays: '0' }), { everyDays: 'days_unreadable' }],
  [other('everyDays', { everyDays: '1,5' }), { everyDays: 'days_unreadable' }],
  [other('monthDays', { monthDays: '1-15' }), { monthDays: 'month_days_unreadable' }],
  [other('monthDays', { monthDays: '32' }), { monthDays: 'month_days_unreadable' }],
  [{ variesBy: 'time' }, { 'amount@08:00': 'amount_missing' }],
])('refuses %j', (values, errors) => {
  expect(errorsOf(values)).toEqual(errors);
});

it.each([
  {
    strength: '850 mg',
    amount: '1 1/2',
    lowStockAt: '3',
    endDate: '2027-02-01',
    notes: 'Con agua',
  },
  { days: 'weekdays', weekdays: [1, 5], variesBy: 'weekday', 'amount@1': '¼', 'amount@5': '1' },
  {
    variesBy: 'step',
    'step0@amount': '2',
    'step0@days': '3',
    'step1@amount': '1',
    'step1@days': '3',
  },
  other('cycle', { daysOn: '21', daysOff: '7' }),
  other('monthDays', { monthDays: 'el 15 y el 1' }),
  other('everyHours', { everyHours: 6, firstTime: '16:00', courseDays: '5 días' }),
  other('asNeeded'),
])('changes nothing when %j is opened and saved again', values => {
  expect(readMedicineForm(medicineToForm(medicineOf(values))).value).toEqual(draftOf(values));
});
