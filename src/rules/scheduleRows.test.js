import { rowsForTimes } from './scheduleRows';

const ROWS = [
  { id: 'morning', time: '08:00' },
  { id: 'night', time: '20:00' },
];

const idsFor = times => rowsForTimes(ROWS, times, { newId: () => 'new' }).map(({ id }) => id);

it('gives a new row only to an added time', () => {
  expect(idsFor(['07:00', '08:00', '20:00'])).toEqual(['new', 'morning', 'night']);
});

it('moves each row to the time nearest its own', () => {
  expect(idsFor(['09:00', '21:00'])).toEqual(['morning', 'night']);
});

it('keeps the nearest row when there are fewer times', () => {
  expect(idsFor(['21:00'])).toEqual(['night']);
});

it('keeps the order of the day when both times move far', () => {
  expect(idsFor(['18:00', '23:00'])).toEqual(['morning', 'night']);
});
