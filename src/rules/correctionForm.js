import { instantOf, timestampOf, wallClockOf } from './dates';
import { isTaken } from './marking';
import { STATUS } from './schedules';

/** A dose that was never scheduled cannot be skipped, only taken back. */
export const statusesFor = ({ asNeeded }) =>
  asNeeded ? [STATUS.TAKEN, STATUS.PENDING] : [STATUS.TAKEN, STATUS.SKIPPED, STATUS.PENDING];

/** Until the person says otherwise, a dose was taken at its own time, or now if that is to come. */
export const correctionToForm = (dose, now) => ({
  status: dose.status,
  ...wallClockOf(isTaken(dose) ? dose.actedAt : Math.min(instantOf(dose), now)),
});

export const readCorrectionForm = ({ status, date, time }, now) => {
  if (status === STATUS.PENDING) return { value: { status, actedAt: null } };
  if (status === STATUS.SKIPPED) return { value: { status, actedAt: timestampOf(now) } };

  const takenAt = instantOf({ date, time });
  return takenAt > now
    ? { errors: { time: 'taken_in_future' } }
    : { value: { status, actedAt: timestampOf(takenAt) } };
};
