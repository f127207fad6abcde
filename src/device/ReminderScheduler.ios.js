import { Notifications } from 'react-native-notifications';
import {
  RESULTS,
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';

import { stringsOf } from '../localization';
import { ALERT_ACTIONS } from '../rules/alerts';

const t = stringsOf('alerts');

/** The buttons open the app, since a background launch may never start React. */
const DOSE_CATEGORY = {
  identifier: 'dose',
  actions: ALERT_ACTIONS.map(identifier => ({
    identifier,
    title: t(`actions.${identifier}`),
    activationMode: 'foreground',
  })),
};

/** The patched library keeps each press until it is read, once, as the initial notification. */
const passOnLastPress = async listener => {
  const { pressedAction, doseIds } = (await Notifications.getInitialNotification())?.payload ?? {};
  if (ALERT_ACTIONS.includes(pressedAction)) await listener({ action: pressedAction, doseIds });
};

/** See docs/reminders.md for what each method promises. */
export const ReminderScheduler = {
  schedule: async ({ id, at, title, body, silent, doseIds }) => {
    const category = doseIds.length > 0 ? DOSE_CATEGORY.identifier : '';
    Notifications.postLocalNotification(
      { title, body, silent, category, doseIds, fireDate: at },
      id
    );
  },

  cancel: async ids => {
    ids.forEach(id => Notifications.cancelLocalNotification(id));
    Notifications.ios.removeDeliveredNotifications(ids.map(String));
  },

  cancelAll: async () => {
    Notifications.ios.cancelAllLocalNotifications();
    Notifications.removeAllDeliveredNotifications();
  },

  permissionStatus: async () =>
    (await checkNotifications()).status === RESULTS.GRANTED ? 'granted' : 'denied',

  // The notifications library's own request would also register for remote push.
  requestPermission: () => requestNotifications(['alert', 'sound']),

  openSettings: () => openSettings('notifications'),

  // iOS shows every alert on time, whatever the battery, so none is ever due but unshown.
  unshownIds: async () => [],
  isBatteryLimited: async () => false,

  listen: listener => {
    Notifications.setCategories([DOSE_CATEGORY]);
    Notifications.events().registerNotificationReceivedForeground((notification, complete) =>
      complete({ alert: true, sound: true, badge: false })
    );
    Notifications.events().registerNotificationOpened((notification, complete) =>
      passOnLastPress(listener).finally(complete)
    );
    passOnLastPress(listener);
  },
};
