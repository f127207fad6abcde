import { parseStock } from '../amounts';
import { addDays } from '../dates';
import { parseName, parseNotes, readFields, readSections, required } from '../fields';
import { datedSteps } from '../schedules';
import { chosenKind, readFrequency, readTimes } from './frequency';
import { chosenVariation, readAmounts } from './variation';

/** A taper and a course by hours end by their own length, so the form asks for no end date. */
export const picksEndDate = values =>
  chosenVariation(values) !== 'step' && chosenKind(values) !== 'everyHours';

/** A course that starts after the day's first time runs into one more date. */
const courseEnd = ({ frequency: { courseDays, firstTime }, times, startDate }) =>
  courseDays && addDays(startDate, firstTime === times[0] ? courseDays - 1 : courseDays);

const stepsEnd = ({ variation, startDate }) =>
  variation?.steps && datedSteps(variation.steps, startDate).at(-1).to;

const ownEndDate = draft => [courseEnd(draft), stepsEnd(draft)].filter(Boolean).sort()[0] ?? null;

const parseEndDate = values => {
  const { startDate, endDate } = values;
  if (!picksEndDate(values) || endDate === null) return { value: null };
  return endDate < startDate ? { error: 'end_before_start' } : { value: endDate };
};

const readPlanBasics = values =>
  readFields({
    form: { value: values.form },
    startDate: { value: values.startDate },
    endDate: parseEndDate(values),
  });

/** Only the fields that decide the doses, so they can be read back before the rest is filled in. */
export const readPlan = values => {
  const { value, errors } = readSections(
    [readPlanBasics, readFrequency, readTimes, readAmounts].map(read => read(values))
  );
  return errors ? { errors } : { value: { ...value, endDate: value.endDate ?? ownEndDate(value) } };
};

const readDetails = values =>
  readFields({
    name: required(parseName(values.name), 'medicine_name_missing'),
    strength: parseName(values.strength),
    remainingDoses: parseStock(values.remainingDoses, values.form),
    lowStockAt: parseStock(values.lowStockAt, values.form),
    remindersOn: { value: values.remindersOn },
    notes: parseNotes(values.notes),
    photo: { value: values.photo },
  });

/** The value is a draft: a medicine's own fields, with `times` as clock times and no ids yet. */
export const readMedicineForm = values => readSections([readDetails(values), readPlan(values)]);
