import { createSelector } from '@reduxjs/toolkit';

import { daysBetween } from '../rules/dates';
import { plainText } from '../rules/fields';
import { sortBy } from '../rules/lists';
import { isAsNeeded, isCurrent } from '../rules/schedules';
import { isLow } from '../rules/stock';
import { selectToday } from './status';

/** Hoy tells of a plan's end on its last day and for this many days after. */
const END_NOTICE_DAYS = 3;

export const selectMedicinesById = state => state.regimen.medicines;

export const selectMedicine = (state, id) => selectMedicinesById(state)[id];

export const selectEveryMedicine = createSelector([selectMedicinesById], medicines =>
  sortBy(Object.values(medicines), ({ name }) => plainText(name))
);

export const selectMedicines = createSelector([selectEveryMedicine], medicines =>
  medicines.filter(({ deletedAt }) => deletedAt === null)
);

/** Deleted, with their history kept. */
export const selectRetiredMedicines = createSelector([selectEveryMedicine], medicines =>
  medicines.filter(({ deletedAt }) => deletedAt !== null)
);

const selectMedicinesWhere = test =>
  createSelector([selectMedicines, selectToday], (medicines, today) =>
    medicines.filter(medicine => test(medicine, today))
  );

export const selectCurrentMedicines = selectMedicinesWhere(isCurrent);

export const selectLowMedicines = selectMedicinesWhere(isLow);

export const selectAsNeededMedicines = selectMedicinesWhere(
  (medicine, today) => isCurrent(medicine, today) && isAsNeeded(medicine)
);

export const selectEndingMedicines = selectMedicinesWhere(
  ({ active, endDate }, today) =>
    active && endDate !== null && endDate <= today && daysBetween(endDate, today) <= END_NOTICE_DAYS
);

export const selectNamesake = (state, { id, name }) =>
  selectMedicines(state).find(
    other => other.id !== id && plainText(other.name) === plainText(name)
  );
