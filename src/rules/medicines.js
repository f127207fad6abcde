import { addDays, dateOf, timestampOf, wallClockOf } from './dates';
import { applyRecount } from './marking';
import { rowsForTimes } from './scheduleRows';

export const createMedicine = (draft, { newId, now }) => ({
  ...draft,
  id: newId(),
  times: rowsForTimes([], draft.times, { newId, since: wallClockOf(now) }),
  countedAt: null,
  countNumber: 0,
  active: true,
  createdAt: timestampOf(now),
  deletedAt: null,
});

/**
 * The draft's stock counts only if the person changed it, since a dose may have been marked from an
 * alert while the form was open. `fromTomorrow` holds back the added times alone.
 */
export const editMedicine = (medicine, draft, { newId, now, recounted, fromTomorrow }) => {
  const since = fromTomorrow ? { date: addDays(dateOf(now), 1), time: '00:00' } : wallClockOf(now);
  const edited = {
    ...medicine,
    ...draft,
    remainingDoses: medicine.remainingDoses,
    times: rowsForTimes(medicine.times, draft.times, { newId, since }),
  };
  return recounted ? applyRecount(edited, draft.remainingDoses, timestampOf(now)) : edited;
};

/** Its times start again now, so that nothing from the pause reads "sin marcar". */
export const resumeMedicine = (medicine, now) => {
  const since = wallClockOf(now);
  const times = medicine.times.map(row => (row.since.date > since.date ? row : { ...row, since }));
  return { ...medicine, active: true, times };
};

/** What stays of a medicine deleted with its history kept. */
export const retireMedicine = (medicine, now) => ({
  ...medicine,
  active: false,
  photo: null,
  deletedAt: timestampOf(now),
});
