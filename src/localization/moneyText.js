import currency from 'currency.js';

import { REGIONS } from '../rules/regions';

/** How a region writes its own money. Any other currency is followed by its code. */
const LOCAL_PATTERNS = { USD: '$#', MXN: '$#', CLP: '$#', EUR: '#\u00a0€', PEN: 'S/\u00a0#' };

export const formatMoney = (amount, code, region) => {
  const isLocal = region !== 'INT' && code === REGIONS[region].currency;
  const marks = REGIONS[region].thousands === '.' && { separator: '.', decimal: ',' };
  return currency(amount, {
    pattern: isLocal ? LOCAL_PATTERNS[code] : `# ${code}`,
    precision: code === 'CLP' && Number.isInteger(amount) ? 0 : 2,
    ...marks,
  }).format();
};
