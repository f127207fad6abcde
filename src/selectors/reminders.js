import { planAppointmentAlerts } from '../rules/appointments';
import { dateOf } from '../rules/dates';
import { wantsAlerts } from '../rules/doseAlerts';
import { planReminders } from '../rules/reminderPlan';
import { selectAppointmentsWithAlerts } from './appointments';
import { selectDays } from './doses';
import { selectEndingMedicines, selectMedicines } from './medicines';
import { selectProfile } from './profile';
import { selectNow, selectToday } from './status';

export const selectScheduledAlerts = state => state.reminders.scheduled;

/** The date of the last coming alert that names a dose or an appointment, or null. */
export const selectAlertsReadyUntil = state => {
  const last = selectScheduledAlerts(state).findLast(({ recordIds }) => recordIds.length > 0);
  return last?.at > selectNow(state) ? dateOf(last.at) : null;
};

export const selectSnoozes = state => state.reminders.snoozes;

export const selectPermissionAsked = state => state.reminders.permissionAsked;

export const selectAlertStatus = state => state.status.alerts;

export const selectAlertsAreOff = state => ['denied', 'failed'].includes(selectAlertStatus(state));

export const selectWantsAlerts = state =>
  selectAppointmentsWithAlerts(state).length > 0 ||
  selectMedicines(state).some(medicine => wantsAlerts(medicine, selectToday(state)));

export const selectZoneChanged = state => state.reminders.zoneChanged && selectWantsAlerts(state);

export const selectReminderPlan = (state, now) =>
  planReminders({
    medicines: selectMedicines(state),
    days: selectDays(state),
    snoozes: selectSnoozes(state),
    followUps: selectProfile(state).followUps,
    otherAlerts: planAppointmentAlerts(selectAppointmentsWithAlerts(state)),
    now,
  });

export const selectRestored = state => state.reminders.restored;

export const selectHoyHasNotices = state =>
  selectRestored(state) !== null ||
  selectZoneChanged(state) ||
  selectEndingMedicines(state).length > 0 ||
  (selectAlertStatus(state) !== 'granted' && selectWantsAlerts(state));
