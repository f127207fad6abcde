import { typedCases } from '../../test/support/typedCases';
import { extensionOf, parseEmergencyNumber, parsePhone } from './phoneNumbers';

it.each(typedCases('phone'))('reads $typed in $region as $result', ({ typed, region, result }) => {
  expect(parsePhone(typed, region)).toEqual(result);
});

it.each(typedCases('emergency'))('reads the emergency $typed as $result', ({ typed, result }) => {
  expect(parseEmergencyNumber(typed)).toEqual(result);
});

it('reads a number that was pasted with its label', () => {
  expect(parsePhone('Tel.: 612.34.56.78', 'ES')).toEqual({ value: '+34612345678' });
});

it('finds the extension', () => {
  expect(extensionOf('(01) 234 5678 anexo 12')).toBe('12');
});
