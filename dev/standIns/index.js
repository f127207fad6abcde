import project from '../../package.json';
import { appState } from './appState';
import { backButton } from './backButton';
import { clock } from './clock';
import { display } from './display';
import { reminders } from './reminders';
import { screenReader } from './screenReader';
import { storage } from './storage';
import { Wheel } from './Wheel';

/** The same parts as src/device/index.js, made from what a browser has. */
export const device = {
  appInfo: { version: () => project.version },
  appState,
  backButton,
  clock,
  display,
  pickers: { Wheel },
  reminders,
  screenReader,
  storage,
};
