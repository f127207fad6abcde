import { minutesOf } from './dates';
import { sortBy } from './lists';

/** The `count` times that lie nearest to any of the others, in clock order. */
const nearest = (times, others, count) => {
  const distance = time =>
    Math.min(...others.map(other => Math.abs(minutesOf(time) - minutesOf(other))));
  return sortBy(times, distance).slice(0, count).sort();
};

/**
 * The schedule rows after an edit. Times that replace others take over their rows, in clock order,
 * so a dose that was already marked today is not offered again. Only extra times get new rows.
 */
export const rowsForTimes = (rows, times, { newId, since }) => {
  const rowAt = time => rows.find(row => row.time === time);
  const dropped = rows.map(({ time }) => time).filter(time => !times.includes(time));
  const added = times.filter(time => !rowAt(time));
  const movedFrom = nearest(dropped, added, added.length);
  const movedTo = nearest(added, dropped, dropped.length);

  return times.map(time => {
    const row = rowAt(time) ?? rowAt(movedFrom[movedTo.indexOf(time)]) ?? { id: newId(), since };
    return { ...row, time };
  });
};
