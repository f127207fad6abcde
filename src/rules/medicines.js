import { timestampOf, wallClockOf } from './dates';
import { idsOf } from './lists';
import { applyRecount, isMarked } from './marking';
import { rowsForTimes, startingNow } from './scheduleRows';

export const createMedicine = (draft, { newId, now }) => ({
  ...draft,
  id: newId(),
  times: draft.times.map(time => ({ id: newId(), time, since: wallClockOf(now) })),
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
export const editMedicine = (medicine, draft, { newId, now, days, recounted, fromTomorrow }) => {
  const markedIds = idsOf(Object.values(days).flat().filter(isMarked));
  const edited = {
    ...medicine,
    ...draft,
    remainingDoses: medicine.remainingDoses,
    times: rowsForTimes(medicine, draft.times, { newId, now, markedIds, fromTomorrow }),
  };
  return recounted ? applyRecount(edited, draft.remainingDoses, timestampOf(now)) : edited;
};

export const resumeMedicine = (medicine, now) => ({
  ...medicine,
  active: true,
  times: medicine.times.map(row => startingNow(row, now)),
});

/** What stays of a medicine deleted with its history kept. */
export const retireMedicine = (medicine, now) => ({
  ...medicine,
  active: false,
  photo: null,
  deletedAt: timestampOf(now),
});
