import { formatAmount } from './amountText';
import { describeStock } from './medicineText';

it.each([
  [1, 'pastilla', '1 pastilla'],
  [2, 'inyeccion', '2 inyecciones'],
  [0.5, 'pastilla', 'media pastilla'],
  [0.5, 'sobre', 'medio sobre'],
  [0.25, 'pastilla', 'un cuarto de pastilla'],
  [1.5, 'pastilla', '1 pastilla y media'],
  [27.75, 'pastilla', '27 pastillas y tres cuartos'],
  [0.1, 'liquido', '0,1 mililitros'],
  [1.125, 'liquido', '1,125 mililitros'],
])('says %d of %s as "%s"', (amount, form, words) => {
  expect(formatAmount(amount, form)).toBe(words);
});

it.each([
  [9, 'Quedan 9 pastillas'],
  [1, 'Queda 1 pastilla'],
  [0.5, 'Queda media pastilla'],
  [0.1, 'Quedan 0,1 pastillas'],
  [0, 'No queda nada'],
])('says a stock of %d as "%s"', (remainingDoses, words) => {
  expect(describeStock({ remainingDoses, form: 'pastilla' })).toBe(words);
});
