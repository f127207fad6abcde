import { createSelector } from '@reduxjs/toolkit';

import { currentGroup, hoySections } from '../rules/hoy';
import { idsOf, sortBy } from '../rules/lists';
import { isMarked } from '../rules/marking';
import { dateOfDoseId } from '../rules/schedules';
import { selectMedicines } from './medicines';
import { selectNow, selectToday } from './status';

export const selectRegimen = state => state.regimen;

export const selectDays = state => state.regimen.days;

/** The doses with these ids, among the open days. */
export const selectDoses = (state, doseIds) =>
  doseIds
    .map(doseId => selectDays(state)[dateOfDoseId(doseId)]?.find(({ id }) => id === doseId))
    .filter(Boolean);

const selectEveryMarkedDose = createSelector([selectDays], days =>
  Object.values(days).flat().filter(isMarked)
);

/** A medicine's marked doses, among the open days. */
export const selectMarkedDoses = (state, medicineId) =>
  selectEveryMarkedDose(state).filter(dose => dose.medicineId === medicineId);

export const selectMarkedToday = (state, medicineId) =>
  selectMarkedDoses(state, medicineId).filter(({ date }) => date === selectToday(state));

export const selectLastTakenAt = (state, medicineId) =>
  state.regimen.recentTakes[medicineId]?.at(-1)?.actedAt ?? null;

/** Within a time, doses are in the order of their medicines' names. */
export const selectHoySections = createSelector(
  [selectDays, selectMedicines, selectNow],
  (days, medicines, now) => {
    const order = idsOf(medicines);
    const byName = doses => sortBy(doses, ({ medicineId }) => order.indexOf(medicineId));
    return hoySections(days, now).map(({ name, groups }) => ({ name, groups: groups.map(byName) }));
  }
);

/** The first dose of the group that Hoy opens at, when other groups come before it. */
export const selectDueGroupId = state => {
  const groups = selectHoySections(state).flatMap(section => section.groups);
  const current = currentGroup(groups, selectNow(state));
  return current && current !== groups[0] ? current[0].id : null;
};
