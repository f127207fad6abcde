import { plainText } from '../fields';
import { sortBy, unique } from '../lists';

const DAYS_LIMIT = 365;

/** A whole number of days, such as "7" or "7 días". Empty is null. */
export const parseDays = typed => {
  const text = plainText(typed);
  if (text === '') return { value: null };
  const days = Number(text.match(/^(?:cada )?(\d+) ?(?:dias?)?$/)?.[1]);
  return days >= 1 && days <= DAYS_LIMIT ? { value: days } : { error: 'days_unreadable' };
};

/** Days of the month, such as "1 y 15" or "1, 15". */
export const parseMonthDays = typed => {
  const words = plainText(typed)
    .split(/[ ,;]+/)
    .filter(word => !/^(y|el|los|dias?|)$/.test(word));
  const isDay = word => /^\d+$/.test(word) && Number(word) >= 1 && Number(word) <= 31;
  return words.length > 0 && words.every(isDay)
    ? { value: sortBy(unique(words.map(Number)), day => day) }
    : { error: 'month_days_unreadable' };
};
