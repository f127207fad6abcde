import { typedCases } from '../../test/support/typedCases';
import { countToText, parseAmount, parseStock } from './amounts';

it.each(typedCases('amount'))('reads the amount $typed as $result', ({ typed, result }) => {
  expect(parseAmount(typed)).toEqual(result);
});

it.each(typedCases('stock'))('reads the stock $typed as $result', ({ typed, result }) => {
  expect(parseStock(typed)).toEqual(result);
});

it.each([
  [' 2 Pastillas. ', 2],
  ['media pastilla', 0.5],
  ['una y media', 1.5],
  ['1 y 1/2', 1.5],
  ['1 pastilla y media', 1.5],
  ['un cuarto de pastilla', 0.25],
  ['1 / 2', 0.5],
])('reads "%s" as %d', (typed, value) => {
  expect(parseAmount(typed)).toEqual({ value });
});

it.each(['1 5', '1e1', '1..5', 'poco', '1/0', '2 medias'])('does not guess at "%s"', typed => {
  expect(parseAmount(typed)).toHaveProperty('error');
});

it('takes millilitres as the count of a liquid', () => {
  expect(parseAmount('5 ml', 'liquido')).toEqual({ value: 5 });
});

it('does not turn millilitres into pills', () => {
  expect(parseAmount('5 ml', 'pastilla')).toEqual({ error: 'other_form' });
});

it('refuses stock past its limit', () => {
  expect(parseStock('100000')).toEqual({ error: 'stock_over_limit' });
});

it.each([0, 0.125, 1.125, 9.5, 1500, null])('reads back the text it writes for %p', count => {
  expect(parseStock(countToText(count))).toEqual({ value: count });
});
