import project from '../../package.json';
import { createFakePdf } from '../../test/fakes/createFakePdf';
import { appState } from './appState';
import { backButton } from './backButton';
import { clock } from './clock';
import { display } from './display';
import { files } from './files';
import { otherApps } from './otherApps';
import { reminders } from './reminders';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { storage } from './storage';
import { Wheel } from './Wheel';

/** The same parts as src/device/index.js, made from what a browser has. */
export const device = {
  appInfo: { version: () => project.version },
  appState,
  backButton,
  clock,
  display,
  files,
  otherApps,
  pdf: createFakePdf(files),
  pickers: { Wheel },
  reminders,
  screenReader,
  sharing,
  storage,
};
