import { plainText } from './fields';

const AMOUNT_LIMIT = 20;
const STOCK_LIMIT = 99_999;

/** Amount and stock are counted in the form's unit. These are the words people type for it. */
const UNIT_WORDS = {
  pastilla: /^(pastilla|tableta|comprimido|pildora|comp|tab)s?$/,
  capsula: /^(capsula|pastilla|cap)s?$/,
  liquido: /^(ml|cc|mililitros?)$/,
  gotas: /^gotas?$/,
  inyeccion: /^inyeccion(es)?$/,
  parche: /^parches?$/,
  inhalador: /^(inhalacion(es)?|puffs?)$/,
  crema: /^aplicacion(es)?$/,
  sobre: /^sobres?$/,
  otra: /^dosis$/,
};

export const FORMS = Object.keys(UNIT_WORDS);

/** Ways to write a number, each with its digits. The space keeps "1½" from becoming "11/2". */
const SPELLINGS = [
  [/ [a-z]+ y /, ' y '],
  [/¾|\b(tres|3) cuartos\b/, ' 3/4'],
  [/¼|\bun cuarto\b|^1 cuarto\b|(^|\by )cuarto\b/, ' 1/4'],
  [/½|(^|\by )(medi[ao]|(la )?mitad)\b/, ' 1/2'],
  [/⅓/, ' 1/3'],
  [/^un[ao]?\b/, '1'],
  [/^dos\b/, '2'],
  [/^tres\b/, '3'],
  [/^cuatro\b/, '4'],
  [/ y /, ' '],
  [/ ?[/⁄] ?/, '/'],
  [/[,'’´]/g, '.'],
];

/** Six decimals keep sums exact: ten doses of 0.1 use exactly 1. */
export const roundAmount = amount => Math.round(amount * 1e6) / 1e6;

const inDigits = text =>
  plainText(
    SPELLINGS.reduce((result, [words, digits]) => result.replace(words, digits), plainText(text))
  );

const unitError = (word, form) => {
  if (word === '' || UNIT_WORDS[form].test(word)) return null;
  if (/^(mg|mcg|[µμu]g|gr?|u\.?i?|unidad(es)?|(mili|micro)?gramos?|%)$/.test(word)) {
    return 'strength_not_count';
  }
  if (/^(caja|frasco|envase|bote|blister|tira|paquete)/.test(word)) return 'packs_not_count';
  return FORMS.some(other => UNIT_WORDS[other].test(word)) ? 'other_form' : 'unreadable';
};

const readFraction = (whole, top, bottom) =>
  top < bottom ? { value: roundAmount(whole + top / bottom) } : { error: 'ambiguous_fraction' };

const readNumber = text => {
  const fraction = text.match(/^(?:(\d+) )?(\d+)\/(\d+)$/);
  if (fraction) return readFraction(...fraction.slice(1).map(digits => Number(digits ?? 0)));
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) return { error: 'ambiguous_separator' };
  return /^\d*\.?\d+$/.test(text) ? { value: roundAmount(Number(text)) } : { error: 'unreadable' };
};

const parseCount = (typed, form) => {
  const text = inDigits(typed);
  if (text === '') return { value: null };
  if (/^[-−]/.test(text)) return { error: 'negative' };
  if (/^[\d./ ]+-[\d./ ]+-/.test(text)) return { error: 'schedule_not_amount' };
  if (/^[\d./ ]+[-oa] ?\d/.test(text)) return { error: 'range' };

  const [, number, word] = text.match(/^([\d./ ]*)(?:de )?(.*?)\.?$/);
  const error = unitError(word, form);
  return error ? { error } : readNumber(number.trim());
};

export const parseAmount = (text, form = 'pastilla') => {
  const result = parseCount(text, form);
  if (result.value === null) return { error: 'amount_missing' };
  if (result.value === 0) return { error: 'not_positive' };
  return result.value > AMOUNT_LIMIT ? { error: 'over_limit' } : result;
};

/** Empty stock is null, "not counted", which is not the same as zero. */
export const parseStock = (text, form = 'pastilla') => {
  const result = parseCount(text, form);
  return result.value > STOCK_LIMIT ? { error: 'stock_over_limit' } : result;
};

/** Text that parses back to the same count. "1,125" could be thousands, so it gets a zero. */
export const countToText = count =>
  String(count ?? '')
    .replace(/^[1-9]\d*\.\d{3}$/, '$&0')
    .replace('.', ',');
