import { stringsOf } from '.';

const t = stringsOf('common');

export const capitalize = text => text.charAt(0).toUpperCase() + text.slice(1);

/** "lunes, miércoles y viernes" */
export const formatList = items =>
  items.length > 1
    ? t('list', { others: items.slice(0, -1).join(', '), last: items.at(-1) })
    : items.join();

/** "850 mg · media pastilla". Missing parts are left out. */
export const joinFacts = facts => facts.filter(Boolean).join(' · ');

export const optionsFrom = (values, labelOf) =>
  values.map(value => ({ value, label: labelOf(value) }));
