import { createListSlice, updateWhere } from './createListSlice';
import { medicineErased, medicineSaved } from './RegimenReducer';

/** Requests for a deleted medicine keep its name as text. */
const unlink = (state, { id, name }) =>
  updateWhere(state, ({ medicineId }) => medicineId === id, {
    medicineId: null,
    medicineText: name,
  });

export const prescriptionSlice = createListSlice('prescriptions', builder =>
  builder
    .addCase(medicineErased, (state, { payload: medicine }) => unlink(state, medicine))
    .addCase(medicineSaved, (state, { payload: { medicine } }) => {
      if (medicine.deletedAt) unlink(state, medicine);
    })
);

export const { saved: requestSaved, removed: requestRemoved } = prescriptionSlice.actions;
