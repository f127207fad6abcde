import { MINUTES_PER_DAY, minutesOf } from './dates';
import { sortBy } from './lists';

/** 23:00 to 1:00 is a short move across midnight. 22:00 to 8:00 is a long one within the day. */
const SHORT_MOVE = 4 * 60;

const withinDay = ({ from, to }) => Math.abs(minutesOf(to) - minutesOf(from));

export const crossesMidnight = move => MINUTES_PER_DAY - withinDay(move) <= SHORT_MOVE;

const lengthOf = move =>
  crossesMidnight(move) ? MINUTES_PER_DAY - withinDay(move) : withinDay(move);

/** As many of `times` as there are `others`, choosing the nearest, in clock order. */
const nearest = (times, others) =>
  sortBy(times, from => Math.min(...others.map(to => lengthOf({ from, to }))))
    .slice(0, others.length)
    .sort();

/**
 * Which dropped time each added time replaces, as `{ from, to }`. Doses keep their order round the
 * clock, and move as little as they can.
 */
export const findMoves = (before, after) => {
  const dropped = before.filter(time => !after.includes(time));
  const added = after.filter(time => !before.includes(time));
  const origins = nearest(dropped, added);
  const targets = nearest(added, dropped);

  const pairings = targets.map((_, turn) =>
    origins.map((from, index) => ({ from, to: targets[(index + turn) % targets.length] }))
  );
  return sortBy(pairings, moves => moves.reduce((sum, move) => sum + lengthOf(move), 0))[0] ?? [];
};
