import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';

import { appState } from './appState';
import { backButton } from './backButton';
import { clock } from './clock';
import { display } from './display';
import { files } from './files';
import { otherApps } from './otherApps';
import { pdf } from './pdf';
import { pickers } from './pickers';
import { ReminderScheduler } from './ReminderScheduler';
import { screenReader } from './screenReader';
import { sharing } from './sharing';

/** The real phone. Thunks get it in their extra argument, and components from `useDevice`. */
export const device = {
  appInfo: { version: getVersion },
  appState,
  backButton,
  clock,
  display,
  files,
  otherApps,
  pdf,
  pickers,
  reminders: ReminderScheduler,
  screenReader,
  sharing,
  storage: createAsyncStorage('records'),
};
