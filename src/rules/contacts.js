import { parseName, parseNotes, readFields, required } from './fields';
import { extensionOf, inspectPhone, parsePhone } from './phoneNumbers';

export const CONTACT_GROUPS = ['familia', 'medico', 'servicio', 'otro'];

/** A valid number shows with its country code, so it reads the same in any region. */
export const shownPhone = ({ phoneE164, phoneText }) => {
  if (!phoneE164) return phoneText;
  const extension = extensionOf(phoneText);
  return `${inspectPhone(phoneE164).international}${extension ? ` ext. ${extension}` : ''}`;
};

export const contactToForm = contact => ({
  name: contact?.name ?? '',
  group: contact?.group ?? CONTACT_GROUPS[0],
  phoneText: (contact && shownPhone(contact)) ?? '',
  hasWhatsApp: contact?.hasWhatsApp ?? true,
  isEmergency: contact?.isEmergency ?? false,
  notes: contact?.notes ?? '',
});

/**
 * An invalid number is kept as typed, with the reason. Until it is retyped it stays invalid, since
 * another region could read the same digits as a stranger's number.
 */
const readPhone = (phoneText, { region, contact }) => {
  if (contact?.phoneError && phoneText === contact.phoneText) {
    return { phoneText, phoneE164: null, phoneError: contact.phoneError };
  }
  const { value = null, error = null } = parsePhone(phoneText ?? '', region);
  return { phoneText, phoneE164: value, phoneError: error };
};

export const readContactForm = (values, context) => {
  const { value, errors } = readFields({
    name: required(parseName(values.name), 'name_missing'),
    group: { value: values.group },
    phoneText: parseName(values.phoneText),
    hasWhatsApp: { value: values.hasWhatsApp },
    isEmergency: { value: values.isEmergency },
    notes: parseNotes(values.notes),
  });
  return errors ? { errors } : { value: { ...value, ...readPhone(value.phoneText, context) } };
};
