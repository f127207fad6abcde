import { createFakeReminders } from '../../test/fakes/createFakeReminders';
import { getPhone, isOn, logHandOff, updatePhone } from '../phoneState';
import { clock } from './clock';

const { pending, delivered } = getPhone();
const fake = Object.assign(createFakeReminders(clock), { pending, delivered });

const permission = () => {
  if (!isOn('alerts')) return 'denied';
  return isOn('exactAlarms') ? 'granted' : 'inexact';
};

/** Shows what is due, and copies the fake's lists to where the controls and a reload find them. */
export const deliverAlerts = () => {
  fake.permission = permission();
  const shown = fake.pending[0]?.at <= clock.now() ? fake.deliverDue() : [];
  const phone = getPhone();
  if (fake.pending === phone.pending && fake.delivered === phone.delivered) return;
  const banner = shown.at(-1)?.id ?? phone.banner;
  updatePhone({ pending: fake.pending, delivered: fake.delivered, banner });
};

setInterval(deliverAlerts, 250);

export const reminders = {
  ...fake,
  permissionStatus: async () => permission(),
  isBatteryLimited: async () => !isOn('battery'),
  openSettings: async page => logHandOff(`Phone settings: ${page}`),
};
