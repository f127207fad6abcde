import escapeHtml from 'lodash.escape';

const toMarkup = value => {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value?.markup ?? escapeHtml(value === false ? '' : value);
};

/** A template tag that escapes every value, unless it came from this tag. Lists are joined. */
export const html = (strings, ...values) => ({
  markup: String.raw({ raw: strings }, ...values.map(toMarkup)),
});
