import { zoneSeen } from '../reducers/ReminderReducer';
import { personArrived } from '../reducers/StatusReducer';
import { HOUR } from '../rules/dates';
import { selectScheduledAlerts } from '../selectors/reminders';
import { selectNow } from '../selectors/status';
import { DayActions } from './DayActions';
import { FileActions } from './FileActions';
import { ReminderActions } from './ReminderActions';

/** For whenever the date, the zone and the permissions may have changed. */
const refresh =
  () =>
  async (dispatch, getState, { device }) => {
    await dispatch(DayActions.catchUp());
    dispatch(zoneSeen(device.clock.zone()));
    await dispatch(ReminderActions.saveAndSync());
  };

const arrive = () => async dispatch => {
  await Promise.all([dispatch(DayActions.catchUp()), dispatch(ReminderActions.checkPermission())]);
  dispatch(personArrived());
  await dispatch(refresh());
};

/** Resolves once Hoy has its data. The rest goes on behind the first screen. */
const launch =
  () =>
  async (dispatch, getState, { device }) => {
    await dispatch(DayActions.catchUp());
    // Restored or erased records list no alerts, but the phone may still hold those of the old ones.
    if (selectScheduledAlerts(getState()).length === 0) {
      await device.reminders.cancelAll().catch(() => {});
    }
    await dispatch(FileActions.clearCache());
    dispatch(refresh());
    dispatch(DayActions.eraseDeletedHistory());
    dispatch(FileActions.sweep());
  };

/** For each minute on screen. Alerts are planned again hourly, in case the app is never left. */
const tick = () => async (dispatch, getState) => {
  const hour = () => Math.floor(selectNow(getState()) / HOUR);
  const before = hour();
  await dispatch(DayActions.catchUp());
  if (hour() !== before) await dispatch(refresh());
};

const retrySave =
  () =>
  (dispatch, getState, { save }) =>
    save();

export const AppActions = { launch, arrive, refresh, tick, retrySave };
