import { createSlice, original } from '@reduxjs/toolkit';

import { replanDays, withDose, withoutMedicines } from '../rules/days';
import { applyMark, withRecentTake } from '../rules/marking';

/** Medicines and the open days share a slice, so a dose and its stock are one stored value. */
const initialState = {
  medicines: {},
  days: {},
  generatedThrough: null,
  recentTakes: {},
  /** Deleted medicines whose doses are still to be erased from the stored months. */
  erasedIds: [],
};

export const regimenSlice = createSlice({
  name: 'regimen',
  initialState,
  reducers: {
    medicineSaved: (draft, { payload: { medicine, today } }) => {
      const state = original(draft);
      const medicines = { ...state.medicines, [medicine.id]: medicine };
      return { ...state, medicines, days: replanDays(Object.values(medicines), state.days, today) };
    },
    medicineErased: (state, { payload: { id } }) => {
      delete state.medicines[id];
      delete state.recentTakes[id];
      state.days = withoutMedicines(original(state).days, [id]);
      state.erasedIds.push(id);
    },
    historyErased: (state, { payload: ids }) => {
      state.erasedIds = state.erasedIds.filter(id => !ids.includes(id));
    },
    daysRolled: (state, { payload: { days, generatedThrough } }) => {
      state.days = days;
      if (!(state.generatedThrough > generatedThrough)) state.generatedThrough = generatedThrough;
    },
    daysReplanned: (state, { payload: today }) => {
      const { medicines, days } = original(state);
      state.days = replanDays(Object.values(medicines), days, today);
    },
    dayReopened: (state, { payload: { date, doses } }) => {
      state.days[date] = doses;
    },
    dosesMarked: (draft, { payload: { doses, mark } }) => {
      const state = original(draft);
      const medicines = { ...state.medicines };
      const days = { ...state.days };
      const recentTakes = { ...state.recentTakes };
      doses.forEach(before => {
        const medicine = medicines[before.medicineId];
        const { dose, remainingDoses } = applyMark(medicine, before, mark);
        medicines[medicine.id] = { ...medicine, remainingDoses };
        days[dose.date] = withDose(days[dose.date], dose);
        recentTakes[medicine.id] = withRecentTake(recentTakes[medicine.id] ?? [], dose);
      });
      return { ...state, medicines, days, recentTakes };
    },
  },
});

export const {
  medicineSaved,
  medicineErased,
  historyErased,
  daysRolled,
  daysReplanned,
  dayReopened,
  dosesMarked,
} = regimenSlice.actions;
