import { typedCases } from '../../test/support/typedCases';
import { costToText, parseCost } from './costs';

it.each(typedCases('cost'))('reads $typed in $region as $result', ({ typed, region, result }) => {
  expect(parseCost(typed, region)).toEqual(result);
});

it.each([
  ['$ 15.000.-', 'CL', { value: 15000 }],
  ['1 234,5', 'MX', { value: 1234.5 }],
  ['1.234.567', 'INT', { value: 1234567 }],
  ['1,234', 'INT', { error: 'ambiguous_separator' }],
  ['15 mil', 'CL', { error: 'cost_unreadable' }],
  ['12,3456', 'ES', { error: 'cost_unreadable' }],
  ['€', 'ES', { error: 'cost_unreadable' }],
  ['1000000000', 'ES', { error: 'cost_over_limit' }],
])('reads "%s" in %s as %j', (typed, region, result) => {
  expect(parseCost(typed, region)).toEqual(result);
});

it('writes a cost so that another region reads it the same', () => {
  expect(parseCost(costToText(1234.5, 'ES'), 'MX')).toEqual({ value: 1234.5 });
});
