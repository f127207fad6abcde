import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { plainText } from './fields';

const LONGEST_TEXT = 80;
const LONGEST_SHORT_NUMBER = 6;

const LABEL = /^(tel(efono|f)?|tlf|tfno|cel(ular)?|movil|whatsapp|fono)[.:]* ?/;
const EXTENSION = /[ ,;]*(?:ext(?:ension)?|anexo|int(?:erno)?|x)[.:]? ?(\d{1,6})$/;

/** Prefixes that people still write, but that are no longer part of the number. */
const OLD_PREFIXES = { MX: /^(044|045|01)(?=\d{10}$)/, CL: /^0(?=\d{9}$)/ };

/** "131 - 132", "112 061": joined, these would dial a wrong number. Europe's 116 lines are one. */
const SEVERAL_CODES = /^(?!116 (000|111|117|123)$)([01]\d\d|911)([ .-]+([01]\d\d|911))+$/;

const withoutPunctuation = text => text.replace(/[ .()/\u2010-\u2015\u2212-]/g, '');

const holdsTwoNumbers = (text, leastDigits) =>
  text.split(/[/,;]| [oy] /).filter(part => part.replace(/\D/g, '').length >= leastDigits).length >
  1;

/** A contact's number as E.164, read in the region's country. Empty is null. */
export const parsePhone = (typed, region) => {
  if (typed.length > LONGEST_TEXT) return { error: 'invalid_number' };
  const text = plainText(typed).replace(LABEL, '').replace(EXTENSION, '');
  if (typed.trim() === '') return { value: null };
  if (holdsTwoNumbers(text, LONGEST_SHORT_NUMBER + 1)) return { error: 'two_numbers' };

  const dialled = withoutPunctuation(text)
    .replace(/^00/, '+')
    .replace(/^\+521(?=\d{10}$)/, '+52')
    .replace(OLD_PREFIXES[region] ?? '', '');
  if (!/^[+*]?\d+$/.test(dialled)) return { error: 'invalid_number' };
  if (dialled.length <= LONGEST_SHORT_NUMBER) return { error: 'short_number' };
  if (region === 'INT' && !dialled.startsWith('+')) return { error: 'country_needed' };

  const phone = parsePhoneNumberFromString(dialled, region === 'INT' ? undefined : region);
  return phone?.isValid() ? { value: phone.number } : { error: 'invalid_number' };
};

export const extensionOf = typed => plainText(typed).match(EXTENSION)?.[1] ?? null;

/** `{ international, country }`: "+34 612 34 56 78" and "ES". */
export const inspectPhone = e164 => {
  const phone = parsePhoneNumberFromString(e164);
  return { international: phone?.formatInternational() ?? e164, country: phone?.country };
};

/** Emergency numbers are not E.164, so their digits are kept as typed: "061", "*4141". */
export const parseEmergencyNumber = typed => {
  const text = plainText(typed);
  if (text === '') return { error: 'number_missing' };
  if (holdsTwoNumbers(text, 2) || SEVERAL_CODES.test(text)) return { error: 'two_numbers' };
  const dialled = withoutPunctuation(text);
  return /^[+*#]?\d{2,15}$/.test(dialled) ? { value: dialled } : { error: 'unreadable' };
};
