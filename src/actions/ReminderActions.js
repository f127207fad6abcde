import { describeAlerts, describeLoneAlert } from '../localization/alertText';
import { alertsPlanned, permissionAsked, zoneChangeRead } from '../reducers/ReminderReducer';
import { alertsChecked } from '../reducers/StatusReducer';
import { planSync } from '../rules/reminderPlan';
import { selectMedicinesById } from '../selectors/medicines';
import { selectProfile } from '../selectors/profile';
import {
  selectAlertStatus,
  selectPermissionAsked,
  selectReminderPlan,
  selectScheduledAlerts,
  selectWantsAlerts,
} from '../selectors/reminders';
import { Refusal } from '../utilities/Refusal';

const TEST_DELAY = 5000;

/** The ids are saved before the alerts exist, so a kill leaves none that cannot be cancelled. */
const schedulePlan =
  () =>
  async (dispatch, getState, { device: { reminders, clock }, database, save }) => {
    const unshownIds = await reminders.unshownIds();
    const state = getState();
    const plan = selectReminderPlan(state, clock.now());
    const { toCancel, toSchedule, entries } = planSync(
      plan,
      selectScheduledAlerts(state),
      unshownIds
    );
    await reminders.cancel(toCancel);
    dispatch(alertsPlanned(entries));
    await save();
    if (database.isClosed()) return;
    const occurrences = describeAlerts(
      toSchedule,
      selectMedicinesById(state),
      selectProfile(state)
    );
    await Promise.all(occurrences.map(occurrence => reminders.schedule(occurrence)));
  };

const readPermission =
  () =>
  (dispatch, getState, { device }) => {
    const silent = !selectProfile(getState()).reminderSound;
    return device.reminders.permissionStatus({ silent }).catch(() => 'failed');
  };

/** Raises the banner for a lost permission without waiting for a whole sync. */
const checkPermission = () => async dispatch => {
  const status = await dispatch(readPermission());
  if (status !== 'granted') dispatch(alertsChecked(status));
};

/** Makes the phone's alerts match the records. It never rejects: a failure shows as a banner. */
const sync =
  () =>
  (dispatch, getState, { inSyncTurn }) =>
    inSyncTurn(async () => {
      const status = await dispatch(readPermission());
      try {
        await dispatch(schedulePlan());
        dispatch(alertsChecked(status));
      } catch {
        dispatch(alertsChecked(status === 'denied' ? status : 'failed'));
      }
    });

const saveAndSync =
  () =>
  async (dispatch, getState, { save }) => {
    await save();
    await dispatch(sync());
  };

/** The phone shows its question once. After that, only its settings can change the answer. */
const ask =
  () =>
  async (dispatch, getState, { device }) => {
    await device.reminders.requestPermission();
    dispatch(permissionAsked());
    await dispatch(sync());
  };

const askIfFirstNeeded = () => async (dispatch, getState) => {
  if (selectWantsAlerts(getState()) && !selectPermissionAsked(getState())) await dispatch(ask());
};

/** The one thing that can mend the alerts' present trouble. */
const mend =
  () =>
  (dispatch, getState, { device }) => {
    const status = selectAlertStatus(getState());
    if (status === 'failed') return dispatch(sync());
    if (status === 'inexact') return device.reminders.openSettings('exactAlarms');
    if (status === 'denied' && !selectPermissionAsked(getState())) return dispatch(ask());
    return device.reminders.openSettings('alerts');
  };

const isBatteryLimited =
  () =>
  (dispatch, getState, { device }) =>
    device.reminders.isBatteryLimited();

const sendTest =
  () =>
  async (dispatch, getState, { device }) => {
    await dispatch(selectPermissionAsked(getState()) ? sync() : ask());
    if (selectAlertStatus(getState()) === 'denied') throw new Refusal('alerts_off');
    const at = device.clock.now() + TEST_DELAY;
    const silent = !selectProfile(getState()).reminderSound;
    await device.reminders.schedule(describeLoneAlert('test', { at, silent }));
  };

export const ReminderActions = {
  checkPermission,
  sync,
  saveAndSync,
  askIfFirstNeeded,
  mend,
  isBatteryLimited,
  sendTest,
  dismissZoneChange: zoneChangeRead,
};
