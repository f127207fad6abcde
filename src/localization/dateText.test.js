import { formatAtTime, formatDay } from './dateText';

it.each([
  ['00:00', 'a las 12:00 de la medianoche'],
  ['08:05', 'a las 8:05 de la mañana'],
  ['12:30', 'a las 12:30 del mediodía'],
  ['13:00', 'a la 1:00 de la tarde'],
  ['20:00', 'a las 8:00 de la noche'],
])('says %s as "%s"', (time, words) => {
  expect(formatAtTime(time)).toBe(words);
});

it('leaves this year out of a day', () => {
  expect(formatDay('2027-01-07', '2027-06-01')).toBe('jueves, 7 de enero');
});

it('names any other year', () => {
  expect(formatDay('2026-12-31', '2027-01-07')).toBe('jueves, 31 de diciembre de 2026');
});
