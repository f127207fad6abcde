import { medicineErased, medicineSaved } from '../reducers/RegimenReducer';
import { undoClosed } from '../reducers/StatusReducer';
import { dateOf, timestampOf } from '../rules/dates';
import { applyRecount } from '../rules/marking';
import { createMedicine, editMedicine, resumeMedicine, retireMedicine } from '../rules/medicines';
import { selectDays } from '../selectors/doses';
import { selectMedicine } from '../selectors/medicines';
import { newId } from '../utilities/newId';
import { DayActions } from './DayActions';
import { FileActions } from './FileActions';
import { ReminderActions } from './ReminderActions';

const discardPhoto = medicine => FileActions.discardUnused(medicine?.photo ? [medicine.photo] : []);

/** Saves `change(medicine, now)`. Past days are settled first, by the schedule that they had. */
const update =
  (id, change) =>
  async (dispatch, getState, { device }) => {
    await dispatch(DayActions.catchUp());
    const now = device.clock.now();
    const before = selectMedicine(getState(), id);
    const medicine = change(before, now);
    dispatch(medicineSaved({ medicine, today: dateOf(now) }));
    await dispatch(ReminderActions.saveAndSync());
    if (before?.photo !== medicine.photo) await dispatch(discardPhoto(before));
    await dispatch(ReminderActions.askIfFirstNeeded());
    return medicine;
  };

const add = draft => update(null, (_, now) => createMedicine(draft, { newId, now }));

const edit = (id, draft, options) => (dispatch, getState) =>
  dispatch(
    update(id, (medicine, now) =>
      editMedicine(medicine, draft, { ...options, newId, now, days: selectDays(getState()) })
    )
  );

const recount = (id, remainingDoses) =>
  update(id, (medicine, now) => applyRecount(medicine, remainingDoses, timestampOf(now)));

const pause = id => update(id, medicine => ({ ...medicine, active: false }));

const resume = id => update(id, resumeMedicine);

const erase = id => async (dispatch, getState) => {
  const medicine = selectMedicine(getState(), id);
  dispatch(medicineErased(medicine));
  await dispatch(ReminderActions.saveAndSync());
  await dispatch(discardPhoto(medicine));
  dispatch(DayActions.eraseDeletedHistory());
};

const remove =
  (id, { keepHistory }) =>
  dispatch => {
    dispatch(undoClosed());
    return dispatch(keepHistory ? update(id, retireMedicine) : erase(id));
  };

export const MedicineActions = { add, edit, recount, pause, resume, remove };
