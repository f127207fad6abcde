import spanish from 'i18n-iso-countries/langs/es.json';

import { stringsOf } from '.';
import { inspectPhone } from '../rules/phoneNumbers';

const t = stringsOf('contacts');

/** Shown before a call, because a Mexico City number is also a valid one in the United States. */
export const describeCountry = e164 => {
  const [country] = [spanish.countries[inspectPhone(e164).country]].flat();
  return country ? t('numberOf', { country }) : t('internationalNumber');
};
