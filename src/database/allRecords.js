import { listSlices } from '../reducers';
import { listSelectors } from '../reducers/createListSlice';
import { medicalCardSlice } from '../reducers/MedicalCardReducer';
import { profileSlice } from '../reducers/ProfileReducer';
import { regimenSlice } from '../reducers/RegimenReducer';
import { monthOf } from '../rules/dates';
import { daysFrom } from '../rules/days';
import { byId, groupedBy, idsOf, mapValues, objectFrom } from '../rules/lists';
import { recentTakesOf } from '../rules/marking';
import { mapInTurn } from '../utilities/turns';
import { readDetails } from './details';
import { readableMonths, storedMonths } from './history';
import { FORMAT_KEY, detailsKey, monthKey, sliceKey } from './keys';
import { FORMAT_VERSION } from './migrations';

const LIST_NAMES = listSlices.map(({ name }) => name);

/** A slice's own fields, without redux-persist's. */
const fieldsOf = (slice, state) =>
  objectFrom(Object.keys(slice.getInitialState()), field => state[slice.name][field]);

/** Every record, from the store and from storage, as plain lists. */
export const readAllRecords = async (state, database) => {
  const { medicines, days: open, generatedThrough } = state.regimen;
  const lists = objectFrom(LIST_NAMES, name => listSelectors(name).selectAll(state));
  const stored = await storedMonths(database);
  const months = await readableMonths(database, stored);
  const days = Object.assign({}, ...Object.values(months), open);
  const details = await mapInTurn(idsOf(lists.appointments), async id => [
    id,
    await readDetails(database, id),
  ]);

  return {
    ...lists,
    profile: fieldsOf(profileSlice, state),
    medicalCard: fieldsOf(medicalCardSlice, state),
    medicines: Object.values(medicines),
    doses: Object.keys(days)
      .sort()
      .flatMap(date => days[date])
      .filter(({ medicineId }) => medicines[medicineId]),
    generatedThrough,
    details: Object.fromEntries(details),
    unreadableMonths: stored.filter(month => !months[month]),
  };
};

const sliceEntry = (slice, fields) => [
  sliceKey(slice.name),
  { ...slice.getInitialState(), ...fields },
];

const listEntry = (name, list) => [sliceKey(name), { ids: idsOf(list), entities: byId(list) }];

/** The reverse of `readAllRecords`: stored values by key. The next launch opens today's days. */
export const toStoredValues = records => {
  const { profile, medicalCard, medicines, doses, generatedThrough, details } = records;
  const recentTakes = mapValues(
    groupedBy(doses, ({ medicineId }) => medicineId),
    recentTakesOf
  );
  const months = groupedBy(doses, ({ date }) => monthOf(date));

  return Object.fromEntries([
    [FORMAT_KEY, FORMAT_VERSION],
    sliceEntry(profileSlice, profile),
    sliceEntry(medicalCardSlice, medicalCard),
    sliceEntry(regimenSlice, { medicines: byId(medicines), generatedThrough, recentTakes }),
    ...LIST_NAMES.map(name => listEntry(name, records[name])),
    ...Object.entries(details).map(([id, value]) => [detailsKey(id), value]),
    ...Object.entries(months).map(([month, ofMonth]) => [monthKey(month), daysFrom(ofMonth)]),
  ]);
};
