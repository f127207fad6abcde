import { mapValues } from './lists';

/** Every parser returns `{ value }`, or `{ error }` with a code that names the cause. */

const LIMITS = { name: 80, line: 200, notes: 4000 };

const parseText = (text, size) => {
  const value = text.normalize('NFC').trim();
  return value.length > LIMITS[size] ? { error: `${size}_too_long` } : { value: value || null };
};

const onOneLine = text => text.replace(/\s+/g, ' ');

export const parseName = text => parseText(onOneLine(text), 'name');

export const parseLine = text => parseText(onOneLine(text), 'line');

export const parseNotes = text => parseText(text, 'notes');

/** Turns an empty result into an error. */
export const required = (result, error) =>
  result.value === null || result.value?.length === 0 ? { error } : result;

/** Joins the results of a form's fields into `{ value }`, or `{ errors }` by field name. */
export const readFields = results => {
  const fields = Object.entries(results);
  const failed = fields.filter(([, { error }]) => error);
  return failed.length > 0
    ? { errors: Object.fromEntries(failed.map(([name, { error }]) => [name, error])) }
    : { value: mapValues(results, ({ value }) => value) };
};

/** Joins the sections of a long form, each already read with `readFields`. */
export const readSections = sections =>
  sections.some(({ errors }) => errors)
    ? { errors: Object.assign({}, ...sections.map(({ errors }) => errors)) }
    : { value: Object.assign({}, ...sections.map(({ value }) => value)) };

/** Text for comparing: lower case, without accents, direction marks or extra spaces. */
export const plainText = text =>
  onOneLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .toLowerCase()
    .trim();
