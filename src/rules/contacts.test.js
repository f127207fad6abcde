import { contactToForm, readContactForm, shownPhone } from './contacts';

const saveIn = (region, phoneText) =>
  readContactForm({ ...contactToForm(), name: 'Ana', phoneText }, { region }).value;

const saveAgainIn = (region, contact) =>
  readContactForm(contactToForm(contact), { region, contact }).value;

it('keeps a number’s country when it is saved again in another region', () => {
  expect(saveAgainIn('US', saveIn('MX', '55 1234 5678')).phoneE164).toBe('+525512345678');
});

it('keeps an invalid number invalid when it is saved again in another region', () => {
  expect(saveAgainIn('PR', saveIn('MX', '787 555 0123')).phoneE164).toBeNull();
});

it('keeps the extension in sight', () => {
  const contact = saveAgainIn('US', saveIn('US', '212-555-0123 ext. 12'));

  expect(shownPhone(contact)).toBe('+1 212 555 0123 ext. 12');
});
