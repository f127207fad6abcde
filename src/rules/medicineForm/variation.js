import { parseAmount } from '../amounts';
import { WEEKDAYS } from '../dates';
import { readFields, required } from '../fields';
import { objectFrom } from '../lists';
import { parseDays } from './dayCounts';
import { chosenKind, chosenTimes } from './frequency';

export const STEP_COUNT = { least: 2, most: 20 };

/** 'none', or what the amount varies by: 'time', 'weekday' or 'step'. */
export const chosenVariation = values =>
  chosenKind(values) === 'asNeeded' ? 'none' : values.variesBy;

/** The times or weekdays that each need their own amount. */
export const amountKeys = values => {
  if (values.variesBy === 'time') return chosenTimes(values);
  return chosenKind(values) === 'weekdays' ? [...values.weekdays].sort() : WEEKDAYS;
};

export const amountField = key => `amount@${key}`;

export const stepField = (index, part) => `step${index}@${part}`;

export const stepIndexes = ({ stepCount }) => [...Array(stepCount).keys()];

const readSingleAmount = ({ amount, form }) => {
  const { value, error } = parseAmount(amount, form);
  return error
    ? { errors: { amount: error } }
    : { value: { dosesPerIntake: value, variation: null } };
};

const parseVariedAmount = (values, field) => {
  const result = parseAmount(values[field] ?? '', values.form);
  return result.error === 'not_positive' ? { error: `zero_by_${values.variesBy}` } : result;
};

const readKeyedAmounts = values => {
  const keys = amountKeys(values);
  const { value, errors } = readFields(
    objectFrom(keys.map(amountField), field => parseVariedAmount(values, field))
  );
  if (errors) return { errors };
  const amounts = objectFrom(keys, key => value[amountField(key)]);
  return {
    value: { dosesPerIntake: amounts[keys[0]], variation: { by: values.variesBy, amounts } },
  };
};

/** Only the last step may go on with no end. */
const parseStep = (values, index) => {
  const days = parseDays(values[stepField(index, 'days')] ?? '');
  const isLast = index === values.stepCount - 1;
  return {
    [stepField(index, 'amount')]: parseVariedAmount(values, stepField(index, 'amount')),
    [stepField(index, 'days')]: isLast ? days : required(days, 'days_unreadable'),
  };
};

const readSteps = values => {
  const indexes = stepIndexes(values);
  const { value, errors } = readFields(
    Object.assign({}, ...indexes.map(index => parseStep(values, index)))
  );
  if (errors) return { errors };
  const steps = indexes.map(index => ({
    amount: value[stepField(index, 'amount')],
    days: value[stepField(index, 'days')],
  }));
  return { value: { dosesPerIntake: steps[0].amount, variation: { by: 'step', steps } } };
};

const READERS = {
  none: readSingleAmount,
  time: readKeyedAmounts,
  weekday: readKeyedAmounts,
  step: readSteps,
};

export const VARIATIONS = Object.keys(READERS);

export const readAmounts = values => READERS[chosenVariation(values)](values);
