import { parseName, readFields, required } from './fields';
import { parseEmergencyNumber } from './phoneNumbers';

/** A confirmation is about the digits, so it lasts only while they stay the same. */
export const readEmergencyNumberForm = (values, saved) => {
  const number = parseEmergencyNumber(values.number);
  return readFields({
    label: required(parseName(values.label), 'name_missing'),
    number,
    confirmed: { value: Boolean(saved?.confirmed) && number.value === saved.number },
  });
};
