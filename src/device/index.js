import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';

import { createTapGuard } from '../utilities/createTapGuard';
import { appState } from './appState';
import { archive } from './archive';
import { backButton } from './backButton';
import { calendar } from './calendar';
import { clock } from './clock';
import { display } from './display';
import { files } from './files';
import { otherApps } from './otherApps';
import { pdf } from './pdf';
import { photos } from './photos';
import { pickers } from './pickers';
import { player } from './player';
import { recorder } from './recorder';
import { ReminderScheduler } from './ReminderScheduler';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { transcriber } from './transcriber';

const FINGER_RADIUS = 30;

/** The real phone. Thunks get it in their extra argument, and components from `useDevice`. */
export const device = {
  appInfo: { version: getVersion },
  appState,
  archive,
  backButton,
  calendar,
  clock,
  display,
  files,
  otherApps,
  pdf,
  photos,
  pickers,
  player,
  recorder,
  reminders: ReminderScheduler,
  screenReader,
  sharing,
  storage: createAsyncStorage('records'),
  taps: createTapGuard(FINGER_RADIUS),
  transcriber,
};
