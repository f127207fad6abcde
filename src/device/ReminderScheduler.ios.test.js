import { DeviceEventEmitter, NativeModules } from 'react-native';

import { ReminderScheduler } from './ReminderScheduler';

const { RNBridgeModule: native, RNPermissions: permissions } = NativeModules;

const ALERT = {
  id: 70,
  at: 1_800_000_000_000,
  title: 'A',
  body: 'B',
  silent: false,
  doseIds: ['d'],
};

const listen = async () => {
  const listener = jest.fn();
  DeviceEventEmitter.removeAllListeners();
  ReminderScheduler.listen(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
};

it('schedules by epoch milliseconds, under a numeric id', async () => {
  await ReminderScheduler.schedule(ALERT);

  expect(native.postLocalNotification).toHaveBeenCalledWith(
    { title: 'A', body: 'B', silent: false, category: 'dose', doseIds: ['d'], fireDate: ALERT.at },
    70
  );
});

it('cancels an alert whether it is pending or delivered', async () => {
  await ReminderScheduler.cancel([70]);

  expect(native.cancelLocalNotification).toHaveBeenCalledWith(70);
  expect(native.removeDeliveredNotifications).toHaveBeenCalledWith(['70']);
});

it('cancels every pending and delivered alert', async () => {
  await ReminderScheduler.cancelAll();

  expect(native.cancelAllLocalNotifications).toHaveBeenCalled();
  expect(native.removeAllDeliveredNotifications).toHaveBeenCalled();
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
])('reads the permission %s as %s', async (status, expected) => {
  permissions.checkNotifications.mockResolvedValueOnce({ status });

  expect(await ReminderScheduler.permissionStatus()).toBe(expected);
});

it('asks for permission without registering for push', async () => {
  await ReminderScheduler.requestPermission();

  expect(permissions.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
  expect(native.requestPermissions).not.toHaveBeenCalled();
});

it('passes on the press that launched the app', async () => {
  native.getInitialNotification.mockResolvedValueOnce({ pressedAction: 'taken', doseIds: ['d'] });

  expect(await listen()).toHaveBeenCalledWith({ action: 'taken', doseIds: ['d'] });
});

it('passes on a press while running, and then tells iOS that it is done', async () => {
  const listener = await listen();
  native.getInitialNotification.mockResolvedValueOnce({ pressedAction: 'snooze', doseIds: ['d'] });

  DeviceEventEmitter.emit('notificationOpened', { notification: { identifier: '70' } });
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[{ action: 'snooze', doseIds: ['d'] }]]);
  expect(native.finishHandlingAction).toHaveBeenCalledWith('70');
});

it('marks nothing for a tap on the alert itself', async () => {
  const pressedAction = 'com.apple.UNNotificationDefaultActionIdentifier';
  native.getInitialNotification.mockResolvedValueOnce({ pressedAction, doseIds: ['d'] });

  expect(await listen()).not.toHaveBeenCalled();
});

it('shows an alert that arrives while the app is open', async () => {
  await listen();

  DeviceEventEmitter.emit('notificationReceived', { identifier: '70' });

  expect(native.finishPresentingNotification).toHaveBeenCalledWith(
    '70',
    expect.objectContaining({ alert: true })
  );
});
