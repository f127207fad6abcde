import { Platform } from 'react-native';

import { Refusal } from '../../src/utilities/Refusal';
import { createFakeAppState } from './createFakeAppState';
import { createFakeArchive } from './createFakeArchive';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeClock } from './createFakeClock';
import { createFakeFiles } from './createFakeFiles';
import { createFakeMedia } from './createFakeMedia';
import { createFakeOtherApps } from './createFakeOtherApps';
import { createFakePdf } from './createFakePdf';
import { createFakeReminders } from './createFakeReminders';
import { createFakeStorage } from './createFakeStorage';
import { createListeners } from './createListeners';
import { FakeWheel } from './FakeWheel';

/** A whole phone in memory. Unless a test says otherwise, it is a Monday morning in Madrid. */
export const createFakeDevice = ({
  now = '2027-01-11T07:00',
  width = 390,
  fontScale = 1,
  root,
} = {}) => {
  const clock = createFakeClock(now);
  const files = createFakeFiles({ root });
  const back = createListeners();
  const denied = new Set();
  const needPermission = name => {
    if (denied.has(name)) throw new Refusal(`${name}_denied`);
  };

  return {
    appInfo: { version: () => '1.0.0' },
    appState: createFakeAppState(),
    archive: createFakeArchive(files),
    backButton: { intercept: back.add, press: back.emit },
    calendar: createFakeCalendar(needPermission),
    clock,
    display: { useWindow: () => ({ width, fontScale }), keepAwake: jest.fn(() => jest.fn()) },
    files,
    otherApps: createFakeOtherApps(),
    pdf: createFakePdf(files),
    pickers: Platform.select({ ios: { Wheel: FakeWheel }, android: { openDialog: jest.fn() } }),
    reminders: createFakeReminders(clock),
    screenReader: { announce: jest.fn(), focus: jest.fn() },
    sharing: { shareFile: jest.fn(async () => true), shareText: jest.fn(async () => true) },
    storage: createFakeStorage(),
    taps: { isSecondTap: () => false },
    transcriber: { isAvailable: jest.fn(async () => false), transcribe: jest.fn() },
    ...createFakeMedia(files, needPermission),
    /** Add 'camera', 'microphone' or 'calendar' to deny that permission. */
    denied,
  };
};
