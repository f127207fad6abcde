import { addDays, dateOf, wallClockOf } from './dates';
import { doseIdOf, dosesOn } from './schedules';
import { crossesMidnight, findMoves } from './timeMoves';

/** A schedule row is `{ id, time, since }`. It gives no doses before the date of `since`. */

const startOf = date => ({ date, time: '00:00' });

/** Nothing that this row gives before now will read "sin marcar". */
export const startingNow = (row, now) =>
  row.since.date > dateOf(now) ? row : { ...row, since: wallClockOf(now) };

/**
 * Across midnight, the night's dose changes its date. It must still come once: not again if it is
 * marked, and not lost because the other date's dose was.
 */
const acrossMidnight = (row, time, { newId, now, markedIds }) => {
  const day = offset => addDays(dateOf(now), offset);
  const isMarkedOn = date => markedIds.includes(doseIdOf(date, row.id));
  const movesLater = time < row.time;
  return movesLater
    ? { ...row, time, since: startOf(isMarkedOn(day(0)) ? day(2) : day(1)) }
    : { id: newId(), time, since: isMarkedOn(day(1)) ? startOf(day(1)) : wallClockOf(now) };
};

/**
 * A medicine's rows after an edit. A time that replaces another takes over its row, so a dose that
 * was already marked today is not offered again. Only extra times get new rows.
 */
export const rowsForTimes = (medicine, times, options) => {
  const { newId, now, fromTomorrow } = options;
  const rowAt = time => medicine.times.find(row => row.time === time);
  const moves = findMoves(
    medicine.times.map(({ time }) => time),
    times
  );
  const timesToday = dosesOn(medicine, dateOf(now)).map(({ time }) => time);

  return times.map(time => {
    if (rowAt(time)) return timesToday.includes(time) ? rowAt(time) : startingNow(rowAt(time), now);

    const move = moves.find(({ to }) => to === time);
    if (move && crossesMidnight(move)) return acrossMidnight(rowAt(move.from), time, options);
    if (move) return startingNow({ ...rowAt(move.from), time }, now);

    const since = fromTomorrow ? startOf(addDays(dateOf(now), 1)) : wallClockOf(now);
    return { id: newId(), time, since };
  });
};
