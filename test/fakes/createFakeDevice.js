import { Platform } from 'react-native';

import { createFakeAppState } from './createFakeAppState';
import { createFakeClock } from './createFakeClock';
import { createFakeReminders } from './createFakeReminders';
import { createFakeStorage } from './createFakeStorage';
import { createListeners } from './createListeners';
import { FakeWheel } from './FakeWheel';

/** A whole phone in memory. Unless a test says otherwise, it is a Monday morning in Madrid. */
export const createFakeDevice = ({ now = '2027-01-11T07:00', width = 390, fontScale = 1 } = {}) => {
  const clock = createFakeClock(now);
  const back = createListeners();

  return {
    appInfo: { version: () => '1.0.0' },
    appState: createFakeAppState(),
    backButton: { intercept: back.add, press: back.emit },
    clock,
    display: { useWindow: () => ({ width, fontScale }) },
    pickers: Platform.select({ ios: { Wheel: FakeWheel }, android: { openDialog: jest.fn() } }),
    reminders: createFakeReminders(clock),
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    storage: createFakeStorage(),
  };
};
