import { sortBy } from '../../src/rules/lists';

/**
 * A ReminderScheduler in memory. Set `permission` to 'granted', 'inexact' or 'denied', move the
 * clock with `advanceTo`, and read `pending` and `delivered`.
 */
export const createFakeReminders = clock => {
  let listener;
  const without = (alerts, ids) => alerts.filter(({ id }) => !ids.includes(id));

  const fake = {
    permission: 'granted',
    batteryLimited: false,
    pending: [],
    delivered: [],
    timesAsked: 0,
    openedSettings: [],

    schedule: async occurrence => {
      const others = without(fake.pending, [occurrence.id]);
      fake.pending = sortBy([...others, occurrence], ({ at }) => at);
    },
    cancel: async ids => {
      fake.pending = without(fake.pending, ids);
      fake.delivered = without(fake.delivered, ids);
    },
    cancelAll: async () => {
      fake.pending = [];
      fake.delivered = [];
    },
    permissionStatus: async () => fake.permission,
    requestPermission: async () => {
      fake.timesAsked += 1;
    },
    openSettings: async page => {
      fake.openedSettings.push(page);
    },
    unshownIds: async () => fake.pending.map(({ id }) => id),
    isBatteryLimited: async () => fake.batteryLimited,
    listen: next => {
      listener = next;
    },

    /** Shows the alerts whose time has come, and returns them. Without permission they are lost. */
    deliverDue: () => {
      const due = fake.pending.filter(({ at }) => at <= clock.now());
      const shown = fake.permission === 'denied' ? [] : due;
      fake.pending = fake.pending.filter(alert => !due.includes(alert));
      fake.delivered = [...fake.delivered, ...shown];
      return shown;
    },
    advanceTo: async time => {
      const ticked = clock.set(time);
      fake.deliverDue();
      await ticked;
    },
    /** Presses 'taken' or 'snooze' on an alert, which takes it off the screen. */
    press: (alert, action) => {
      fake.delivered = without(fake.delivered, [alert.id]);
      return listener({ action, doseIds: alert.doseIds });
    },
  };
  return fake;
};
