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

it.each(['131 - 132 - 133', '112 061'])('does not join "%s" into one number', typed => {
  expect(parseEmergencyNumber(typed)).toEqual({ error: 'two_numbers' });
});

it('takes a long emergency number written in threes', () => {
  expect(parseEmergencyNumber('900 123 456')).toEqual({ value: '900123456' });
});
