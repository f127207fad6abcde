import { stringsOf } from '.';

const t = stringsOf('amounts');

/** Thousandths that are said in words, because "1/2" can be read as "1 o 2". */
const NAMED_PARTS = { 250: 'quarter', 333: 'third', 500: 'half', 750: 'threeQuarters' };

export const formatUnit = (form, count = 2) => t(`unit.${form}`, { count });

const inWords = (amount, form, unitFor) => {
  const thousandths = Math.round(amount * 1000);
  const whole = Math.floor(thousandths / 1000);
  const part = NAMED_PARTS[thousandths % 1000];
  if (!part) {
    const number = thousandths / 1000;
    return t('whole', { number: String(number).replace('.', ','), unit: unitFor(number) });
  }
  return t(whole === 0 ? `part.${part}` : `mixed.${part}`, {
    number: whole,
    unit: unitFor(whole || 1),
    half: t('half', { context: form }),
  });
};

/** "2 pastillas", "media pastilla", "1 sobre y medio", "0,1 mililitros" */
export const formatAmount = (amount, form) =>
  inWords(amount, form, count => formatUnit(form, count));

/** "2", "media", "1 y un cuarto": for a table whose row names the unit. */
export const formatBareAmount = (amount, form) =>
  inWords(amount, form, () => '_').replace(/( de)? _/, '');

/** The count that makes a verb agree with an amount: "queda media", "quedan 0,1", "quedan 2". */
export const verbCountOf = amount =>
  amount < 2 && NAMED_PARTS[Math.round(amount * 1000) % 1000] ? 1 : amount;
