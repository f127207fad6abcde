import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useWindowDimensions } from 'react-native';
import { getVersion } from 'react-native-device-info';

import { appState } from './appState';
import { backButton } from './backButton';
import { clock } from './clock';
import { pickers } from './pickers';
import { ReminderScheduler } from './ReminderScheduler';
import { screenReader } from './screenReader';

/** The real phone. Thunks get it in their extra argument, and components from `useDevice`. */
export const device = {
  appInfo: { version: getVersion },
  appState,
  backButton,
  clock,
  display: { useWindow: useWindowDimensions },
  pickers,
  reminders: ReminderScheduler,
  screenReader,
  storage: createAsyncStorage('records'),
};
