import { dosesSnoozed } from '../reducers/ReminderReducer';
import { DAY } from '../rules/dates';
import { SNOOZE } from '../rules/doseAlerts';
import { STATUS } from '../rules/schedules';
import { selectSnoozes } from '../selectors/reminders';
import { AppActions } from './AppActions';
import { DayActions } from './DayActions';
import { DoseActions } from './DoseActions';

/** A press can arrive twice, so a snooze that is already running is not made longer. */
const snooze =
  doseIds =>
  (dispatch, getState, { device }) => {
    const now = device.clock.now();
    const snoozes = selectSnoozes(getState());
    if (doseIds.some(id => snoozes[id] > now)) return;
    dispatch(dosesSnoozed({ doseIds, until: now + SNOOZE, staleBefore: now - 2 * DAY }));
  };

/** Handles an alert's button or its delivery, and resolves to whether the result was stored. */
const answer =
  ({ action, doseIds }) =>
  async (dispatch, getState, { save }) => {
    await dispatch(DayActions.catchUp());
    if (action === 'taken') await dispatch(DoseActions.mark(doseIds, STATUS.TAKEN));
    if (action === 'snooze') dispatch(snooze(doseIds));
    await dispatch(AppActions.refresh());
    return save();
  };

export const AlertActions = { answer };
