import { listSlices } from '../reducers';
import { medicalCardSlice } from '../reducers/MedicalCardReducer';
import { profileSlice } from '../reducers/ProfileReducer';
import { regimenSlice } from '../reducers/RegimenReducer';
import { monthOf } from '../rules/dates';
import { daysFrom } from '../rules/days';
import { byId, groupsOf, idsOf } from '../rules/lists';
import { recentTakesOf } from '../rules/marking';
import { FORMAT_KEY, detailsKey, monthKey, sliceKey } from './keys';
import { FORMAT_VERSION } from './migrations';

const sliceValue = (slice, fields) => ({
  [sliceKey(slice.name)]: { ...slice.getInitialState(), ...fields },
});

const valuesByGroup = (doses, keyOf, valueOf) =>
  Object.fromEntries(groupsOf(doses, keyOf).map(group => [keyOf(group[0]), valueOf(group)]));

/** Lays plain lists of records out as stored values. The next launch opens today's days. */
export const toStoredValues = ({
  profile,
  medicalCard,
  medicines,
  doses,
  generatedThrough,
  details,
  ...lists
}) => ({
  [FORMAT_KEY]: FORMAT_VERSION,
  ...sliceValue(profileSlice, profile),
  ...sliceValue(medicalCardSlice, medicalCard),
  ...Object.fromEntries(
    listSlices.map(({ name }) => [
      sliceKey(name),
      { ids: idsOf(lists[name]), entities: byId(lists[name]) },
    ])
  ),
  ...sliceValue(regimenSlice, {
    medicines: byId(medicines),
    generatedThrough,
    recentTakes: valuesByGroup(doses, ({ medicineId }) => medicineId, recentTakesOf),
  }),
  ...Object.fromEntries(Object.entries(details).map(([id, value]) => [detailsKey(id), value])),
  ...valuesByGroup(doses, ({ date }) => monthKey(monthOf(date)), daysFrom),
});
