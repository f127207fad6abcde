import { daysReplanned, dosesMarked } from '../reducers/RegimenReducer';
import { undoClosed, undoOffered } from '../reducers/StatusReducer';
import { MINUTE, timestampOf, wallClockOf } from '../rules/dates';
import { idsOf } from '../rules/lists';
import { isPending } from '../rules/marking';
import { STATUS, createAsNeededDose, dateOfDoseId } from '../rules/schedules';
import { selectDoses, selectLastTakenAt } from '../selectors/doses';
import { selectMedicine } from '../selectors/medicines';
import { selectLastMark, selectNow, selectToday } from '../selectors/status';
import { newId } from '../utilities/newId';
import { DayActions } from './DayActions';
import { ReminderActions } from './ReminderActions';

/** Only unanswered doses change, so a second tap or a repeated alert press does nothing. */
const answer =
  (doses, status) =>
  (dispatch, getState, { device }) => {
    const pending = doses.filter(isPending);
    if (pending.length === 0) return;
    const at = device.clock.now();
    dispatch(dosesMarked({ doses: pending, mark: { status, actedAt: timestampOf(at) } }));
    dispatch(undoOffered({ doses: pending, status, at }));
  };

/** Dispatches `actionFor` the current state of these doses, which share a date, and saves. */
const change = (doseIds, actionFor) => async dispatch => {
  const action = (_, getState) => dispatch(actionFor(selectDoses(getState(), doseIds)));
  await dispatch(DayActions.withDay(dateOfDoseId(doseIds[0]), action));
  await dispatch(ReminderActions.saveAndSync());
};

const mark = (doseIds, status) => change(doseIds, doses => answer(doses, status));

/** Another tap within a minute is the same dose. */
const takeAsNeeded =
  medicineId =>
  async (dispatch, getState, { device }) => {
    await dispatch(DayActions.catchUp());
    const sinceLast = device.clock.now() - Date.parse(selectLastTakenAt(getState(), medicineId));
    if (Math.abs(sinceLast) < MINUTE) return;

    const when = wallClockOf(selectNow(getState()));
    const medicine = selectMedicine(getState(), medicineId);
    dispatch(answer([createAsNeededDose(medicine, { rowId: newId(), ...when })], STATUS.TAKEN));
    await dispatch(ReminderActions.saveAndSync());
  };

/** A dose that is no longer marked follows the schedule again, which may have changed meanwhile. */
const applyCorrection = (doses, correction) => (dispatch, getState) => {
  dispatch(undoClosed());
  dispatch(dosesMarked({ doses, mark: correction }));
  if (isPending(correction)) dispatch(daysReplanned(selectToday(getState())));
};

const correct = (doseIds, correction) =>
  change(doseIds, doses => applyCorrection(doses, correction));

const undo = () => async (dispatch, getState) => {
  const lastMark = selectLastMark(getState());
  if (!lastMark) return;
  await dispatch(correct(idsOf(lastMark.doses), { status: STATUS.PENDING, actedAt: null }));
};

export const DoseActions = { mark, takeAsNeeded, correct, undo, closeUndo: undoClosed };
