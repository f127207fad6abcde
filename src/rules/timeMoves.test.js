import { findMoves } from './timeMoves';

const movesBetween = (before, after) =>
  findMoves(before.split(' '), after.split(' ')).map(({ from, to }) => `${from} to ${to}`);

it('finds no move when a time is only added', () => {
  expect(movesBetween('08:00', '07:00 08:00')).toEqual([]);
});

it('keeps the order of the day, even where another time is nearer', () => {
  expect(movesBetween('08:00 14:00', '11:30 20:00')).toEqual(['08:00 to 11:30', '14:00 to 20:00']);
});

it('moves the nearest time when there are fewer', () => {
  expect(movesBetween('08:00 20:00', '21:00')).toEqual(['20:00 to 21:00']);
});

it('follows a time across midnight', () => {
  expect(movesBetween('11:00 23:00', '00:00 12:00')).toEqual(['11:00 to 12:00', '23:00 to 00:00']);
});
