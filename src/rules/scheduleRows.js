import { minutesOf } from './dates';
import { sortBy } from './lists';

/** Pairs each wanted time with the nearest row that is still free. */
const matchRows = (rows, times) => {
  const pairs = rows.flatMap(row => times.map(time => ({ row, time })));
  const distance = ({ row, time }) => Math.abs(minutesOf(row.time) - minutesOf(time));
  const matched = new Map();
  sortBy(pairs, distance).forEach(({ row, time }) => {
    if (!matched.has(time) && ![...matched.values()].includes(row)) matched.set(time, row);
  });
  return matched;
};

/**
 * The schedule rows after an edit. A time that replaces another keeps its row, so a dose that was
 * already marked today is not offered again. Only a time beyond the old count gets a new row.
 */
export const rowsForTimes = (rows, times, { newId, since }) => {
  const matched = matchRows(rows, times);
  return times.map(time => ({ ...(matched.get(time) ?? { id: newId(), since }), time }));
};
