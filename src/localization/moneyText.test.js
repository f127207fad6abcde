import { formatMoney } from './moneyText';

it.each([
  [15000, 'CLP', 'CL', '$15.000'],
  [15.5, 'CLP', 'CL', '$15,50'],
  [1234.56, 'EUR', 'ES', '1.234,56\u00a0€'],
  [1234.56, 'MXN', 'MX', '$1,234.56'],
  [20, 'USD', 'MX', '20.00 USD'],
])('writes %d %s in %s as %s', (amount, code, region, text) => {
  expect(formatMoney(amount, code, region)).toBe(text);
});
