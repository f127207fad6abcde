import { roundAmount } from './amounts';
import { instantOf } from './dates';
import { sortBy } from './lists';
import { STATUS } from './schedules';

export const isPending = ({ status }) => status === STATUS.PENDING;

export const isMarked = dose => !isPending(dose);

export const isTaken = ({ status }) => status === STATUS.TAKEN;

/** Still waiting for an answer, whether its time has come or not. */
export const isAwaited = dose => isPending(dose) && dose.expected;

/** "Sin marcar": its time has passed and nobody knows whether it was taken. */
export const isUnmarked = (dose, now) => isAwaited(dose) && instantOf(dose) < now;

export const isInHistory = (dose, now) => isMarked(dose) || isUnmarked(dose, now);

/** Stock never goes below zero, and a recount already reflects what was taken before it. */
const amountToSubtract = ({ remainingDoses, countedAt }, { amount, actedAt }) =>
  countedAt !== null && actedAt < countedAt ? 0 : Math.min(remainingDoses ?? 0, amount);

/** Undo returns only what was subtracted, and a recount made since then stands. */
const amountToReturn = (medicine, dose) =>
  dose.countNumber === medicine.countNumber ? dose.subtracted : 0;

const stockAfter = ({ remainingDoses }, change) =>
  remainingDoses === null ? null : roundAmount(remainingDoses + change);

/** A dose with a new status and time, and its medicine's stock to match. */
export const applyMark = (medicine, before, { status, actedAt }) => {
  const dose = { ...before, status, actedAt };
  if (isTaken(dose) === isTaken(before)) return { dose, remainingDoses: medicine.remainingDoses };

  const subtracted = isTaken(dose) ? amountToSubtract(medicine, dose) : 0;
  const returned = isTaken(before) ? amountToReturn(medicine, before) : 0;
  return {
    dose: { ...dose, subtracted, countNumber: medicine.countNumber },
    remainingDoses: stockAfter(medicine, returned - subtracted),
  };
};

/** A few are kept, so that the latest is still known after an undo, without reading history. */
const RECENT_TAKES = 5;

const latest = takes =>
  sortBy(takes, ({ actedAt }) => actedAt)
    .slice(-RECENT_TAKES)
    .map(({ id, actedAt }) => ({ id, actedAt }));

export const recentTakesOf = doses => latest(doses.filter(isTaken));

export const withRecentTake = (takes, dose) => {
  const others = takes.filter(({ id }) => id !== dose.id);
  return isTaken(dose) ? latest([...others, dose]) : others;
};

export const applyRecount = (medicine, remainingDoses, countedAt) => ({
  ...medicine,
  remainingDoses,
  countedAt,
  countNumber: medicine.countNumber + 1,
});
