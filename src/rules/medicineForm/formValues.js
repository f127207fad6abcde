import { countToText } from '../amounts';
import { COMMON_KINDS, chosenKind, countsFromStart } from './frequency';
import { picksEndDate } from './readMedicineForm';
import { STEP_COUNT, amountField, chosenVariation, stepField } from './variation';

/** Amount, days and times start empty: a prefilled value would be a suggested dose. */
export const emptyMedicineForm = today => ({
  name: '',
  strength: '',
  form: 'pastilla',
  amount: '',
  variesBy: 'none',
  stepCount: STEP_COUNT.least,
  remainingDoses: '',
  lowStockAt: '',
  days: null,
  otherKind: null,
  weekdays: [],
  everyDays: '',
  monthDays: '',
  daysOn: '',
  daysOff: '',
  everyHours: null,
  firstTime: null,
  courseDays: '',
  times: [],
  startDate: today,
  endDate: null,
  remindersOn: true,
  notes: '',
  photo: null,
});

const frequencyValues = ({ kind, weekdays = [], monthDays = [], ...rest }) => ({
  days: COMMON_KINDS.includes(kind) ? kind : 'other',
  otherKind: COMMON_KINDS.includes(kind) ? null : kind,
  weekdays,
  everyDays: countToText(rest.everyDays),
  monthDays: monthDays.join(', '),
  daysOn: countToText(rest.daysOn),
  daysOff: countToText(rest.daysOff),
  everyHours: rest.everyHours ?? null,
  firstTime: rest.firstTime ?? null,
  courseDays: countToText(rest.courseDays),
});

const variationValues = ({ by, amounts = {}, steps = [] }) => ({
  variesBy: by,
  stepCount: Math.max(steps.length, STEP_COUNT.least),
  ...Object.fromEntries([
    ...Object.entries(amounts).map(([key, amount]) => [amountField(key), countToText(amount)]),
    ...steps.map(({ amount }, index) => [stepField(index, 'amount'), countToText(amount)]),
    ...steps.map(({ days }, index) => [stepField(index, 'days'), countToText(days)]),
  ]),
});

export const medicineToForm = medicine => {
  const { variation, dosesPerIntake } = medicine;
  const values = {
    ...emptyMedicineForm(medicine.startDate),
    ...frequencyValues(medicine.frequency),
    ...(variation ? variationValues(variation) : { amount: countToText(dosesPerIntake) }),
    name: medicine.name,
    strength: medicine.strength ?? '',
    form: medicine.form,
    remainingDoses: countToText(medicine.remainingDoses),
    lowStockAt: countToText(medicine.lowStockAt),
    times: medicine.times.map(({ time }) => time),
    remindersOn: medicine.remindersOn,
    notes: medicine.notes ?? '',
    photo: medicine.photo,
  };
  return { ...values, endDate: picksEndDate(values) ? medicine.endDate : null };
};

/** The choices that make a plan count its days from the first one. */
const countsIn = values => [
  ...(countsFromStart(values) ? [chosenKind(values)] : []),
  ...(chosenVariation(values) === 'step' ? ['step'] : []),
];

/**
 * When a running medicine becomes a taper, a cycle or a course, that starts today. Counted from the
 * medicine's old first day, it could be half over, or finished, as soon as it was saved. A count
 * that is already running is never started again.
 */
export const startDateAfterChoice = (values, opened, today) => {
  if (opened.startDate >= today) return values.startDate;
  const counts = countsIn(values);
  const isNewCount = counts.length > 0 && !counts.some(count => countsIn(opened).includes(count));
  if (isNewCount) return values.startDate === opened.startDate ? today : values.startDate;
  return values.startDate === today ? opened.startDate : values.startDate;
};
