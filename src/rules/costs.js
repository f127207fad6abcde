import currency from 'currency.js';

import { plainText } from './fields';
import { REGIONS } from './regions';

const COST_LIMIT = 999_999_999;

/** Signs and words for money. Those with a code can mean only that currency. */
const MONEY_WORDS = [
  [/€|eur(os?)?\b/, 'EUR'],
  [/s\/\.?|sol(es)?\b|pen\b/, 'PEN'],
  [/us\$|usd/, 'USD'],
  [/mx\$|mxn/, 'MXN'],
  [/clp\$?/, 'CLP'],
  [/£|gbp/, 'GBP'],
  [/\$/, null],
  [/pesos?|dolar(es)?|\.-$/, null],
];

/** Digits, perhaps in groups of three, then perhaps one or two decimals. */
const NUMBER = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,'’´])(\d{1,2}))?$/;

export const currencyNamedIn = typed =>
  MONEY_WORDS.find(([word]) => word.test(plainText(typed)))?.[1] ?? null;

/** Empty is null: no cost, which is not the same as zero. */
export const parseCost = (typed, region) => {
  if (typed.trim() === '') return { value: null };
  const text = MONEY_WORDS.reduce(
    (rest, [word]) => rest.replace(word, ''),
    plainText(typed)
  ).trim();
  if (/^[-−]/.test(text)) return { error: 'negative' };

  const [match, whole, groupMark, decimalMark, decimals] = text.match(NUMBER) ?? [];
  if (!match || (groupMark && groupMark === decimalMark)) return { error: 'cost_unreadable' };

  // "15.000" is fifteen thousand only where the point separates thousands.
  const isOneGroup = /^\d+[.,]\d{3}$/.test(text);
  if (isOneGroup && groupMark !== REGIONS[region].thousands)
    return { error: 'ambiguous_separator' };

  const value = Number(`${whole.replace(/\D/g, '')}.${decimals ?? 0}`);
  return value > COST_LIMIT ? { error: 'cost_over_limit' } : { value };
};

/** Text that parses back to the same cost in every region. */
export const costToText = (cost, region) => {
  if (cost === null) return '';
  const decimal = REGIONS[region].thousands === '.' ? ',' : '.';
  const precision = Number.isInteger(cost) ? 0 : 2;
  return currency(cost, { symbol: '', separator: '', decimal, precision }).format();
};
