import escapeHtml from 'lodash.escape';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { requestNotifications } from 'react-native-permissions';

import { stringsOf } from '../localization';
import { ALERT_ACTIONS } from '../rules/alerts';

const t = stringsOf('alerts');

/** A channel's sound is fixed when it is made, so the sound setting picks between two. */
const CHANNELS = [{ id: 'sound', sound: 'default' }, { id: 'silent' }].map(channel => ({
  ...channel,
  name: t(`channels.${channel.id}`),
  importance: AndroidImportance.HIGH,
}));

const BUTTONS = ALERT_ACTIONS.map(id => ({ title: t(`actions.${id}`), pressAction: { id } }));

/** The library refuses a time in the past, so an overdue alert is set this far ahead. */
const SOONEST = 2000;

const channelFor = ({ silent }) => (silent ? 'silent' : 'sound');

/** Android reads an alert's text as HTML. */
const asHtml = text => escapeHtml(text).replaceAll('\n', '<br>');

const toNotification = ({ id, at, title, body, silent, doseIds }) => ({
  id: String(id),
  title: asHtml(title),
  body: asHtml(body),
  data: { doseIds: JSON.stringify(doseIds) },
  android: {
    channelId: channelFor({ silent }),
    smallIcon: 'ic_notification',
    category: AndroidCategory.REMINDER,
    style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
    actions: doseIds.length > 0 ? BUTTONS : [],
    timestamp: at,
    showTimestamp: true,
    // Android 7 has no channels, and reads these two from the alert itself.
    importance: AndroidImportance.HIGH,
    ...(!silent && { sound: 'default' }),
  },
});

/** See docs/reminders.md for what each method promises. */
export const ReminderScheduler = {
  schedule: async occurrence => {
    await notifee.createChannel(CHANNELS.find(({ id }) => id === channelFor(occurrence)));
    await notifee.createTriggerNotification(toNotification(occurrence), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(occurrence.at, Date.now() + SOONEST),
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancel: ids => Promise.all(ids.map(id => notifee.cancelNotification(String(id)))),

  cancelAll: () => notifee.cancelAllNotifications(),

  permissionStatus: async ({ silent } = {}) => {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    const isBlocked = await notifee.isChannelBlocked(channelFor({ silent }));
    if (isBlocked || authorizationStatus !== AuthorizationStatus.AUTHORIZED) return 'denied';
    return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
  },

  requestPermission: () => requestNotifications(),

  openSettings: page => {
    if (page === 'exactAlarms') return notifee.openAlarmPermissionSettings();
    if (page === 'battery') return notifee.openBatteryOptimizationSettings();
    return notifee.openNotificationSettings();
  },

  unshownIds: async () => (await notifee.getTriggerNotificationIds()).map(Number),

  isBatteryLimited: () => notifee.isBatteryOptimizationEnabled(),

  /** Other events are left out: answering "trigger created" with a sync would never end. */
  listen: listener => {
    const passOn = async ({ type, detail: { pressAction, notification } }) => {
      if (type === EventType.DELIVERED) await listener({ action: 'delivered' });
      if (type === EventType.ACTION_PRESS) {
        await listener({ action: pressAction.id, doseIds: JSON.parse(notification.data.doseIds) });
      }
    };
    notifee.onBackgroundEvent(passOn);
    notifee.onForegroundEvent(passOn);
  },
};
