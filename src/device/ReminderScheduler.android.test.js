import { DeviceEventEmitter, NativeModules } from 'react-native';
import notifee, { AlarmType, EventType } from 'react-native-notify-kit';

import { ReminderScheduler } from './ReminderScheduler';

const native = NativeModules.NotifeeApiModule;

const at = Date.now() + 60_000;

const schedule = async changes => {
  await ReminderScheduler.schedule({
    id: 70,
    at,
    title: 'A',
    body: 'B',
    doseIds: ['d'],
    ...changes,
  });
  const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
};

it('schedules an exact alarm that rings while the phone is idle', async () => {
  expect((await schedule()).trigger).toMatchObject({
    timestamp: at,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

it('shows an overdue alert in a moment, since the library refuses the past', async () => {
  expect((await schedule({ at: Date.now() - 1000 })).trigger.timestamp).toBe(Date.now() + 2000);
});

it('keeps the person’s text from being read as HTML', async () => {
  const { notification } = await schedule({ body: '<b>Peña & Hijos</b>\nB' });

  expect(notification.body).toBe('&lt;b&gt;Peña &amp; Hijos&lt;/b&gt;<br>B');
});

it('makes a channel with a sound for an alert that rings', async () => {
  await schedule({ silent: false });

  expect(native.createChannel.mock.lastCall[0]).toMatchObject({ id: 'sound', sound: 'default' });
});

it('uses the silent channel when the sound is off', async () => {
  expect((await schedule({ silent: true })).notification.android.channelId).toBe('silent');
});

it('puts Tomada and Posponer on an alert about doses', async () => {
  const { actions } = (await schedule()).notification.android;

  expect(actions.map(({ title }) => title)).toEqual(['Tomada', 'Posponer']);
});

it('cancels nothing for an empty list', async () => {
  await ReminderScheduler.cancel([]);

  expect(native.cancelAllNotifications).not.toHaveBeenCalled();
  expect(native.cancelAllNotificationsWithIds).not.toHaveBeenCalled();
});

it('cancels by the id as text', async () => {
  await ReminderScheduler.cancel([70]);

  expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['70']);
});

it.each([
  ['granted', { authorizationStatus: 1, alarm: 1, isBlocked: false }],
  ['inexact', { authorizationStatus: 1, alarm: 0, isBlocked: false }],
  ['denied', { authorizationStatus: 0, alarm: 0, isBlocked: false }],
  ['denied', { authorizationStatus: 1, alarm: 1, isBlocked: true }],
])('reports %s for %j', async (status, { authorizationStatus, alarm, isBlocked }) => {
  native.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus, android: { alarm } });
  native.isChannelBlocked.mockResolvedValueOnce(isBlocked);

  expect(await ReminderScheduler.permissionStatus()).toBe(status);
});

describe('events', () => {
  const listener = jest.fn();
  const detail = { pressAction: { id: 'taken' }, notification: { data: { doseIds: '["d"]' } } };
  const emit = type => DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });
  let runHeadless;

  beforeAll(() => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    ReminderScheduler.listen(listener);
    [runHeadless] = onBackgroundEvent.mock.lastCall;
  });

  it('passes on a button pressed with the app closed', async () => {
    await runHeadless({ type: EventType.ACTION_PRESS, detail });

    expect(listener).toHaveBeenCalledWith({ action: 'taken', doseIds: ['d'] });
  });

  it('passes on a delivery', () => {
    emit(EventType.DELIVERED);

    expect(listener).toHaveBeenCalledWith({ action: 'delivered' });
  });

  it('ignores the creation of a trigger, which would loop', () => {
    emit(EventType.TRIGGER_NOTIFICATION_CREATED);

    expect(listener).not.toHaveBeenCalled();
  });
});
