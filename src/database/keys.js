import { KEY_PREFIX } from 'redux-persist';

const MONTH_PREFIX = 'doses:';

export const FORMAT_KEY = 'format';

export const sliceKey = name => `${KEY_PREFIX}${name}`;

export const detailsKey = appointmentId => `appointment:${appointmentId}`;

export const monthKey = month => `${MONTH_PREFIX}${month}`;

export const monthsAmong = keys =>
  keys
    .filter(key => key.startsWith(MONTH_PREFIX))
    .map(key => key.slice(MONTH_PREFIX.length))
    .sort();
