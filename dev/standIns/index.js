import project from '../../package.json';
import { createTapGuard } from '../../src/utilities/createTapGuard';
import { createFakeArchive } from '../../test/fakes/createFakeArchive';
import { createFakePdf } from '../../test/fakes/createFakePdf';
import { appState } from './appState';
import { backButton } from './backButton';
import { calendar } from './calendar';
import { clock } from './clock';
import { display } from './display';
import { files } from './files';
import { otherApps } from './otherApps';
import { photos } from './photos';
import { player } from './player';
import { recorder } from './recorder';
import { reminders } from './reminders';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { storage } from './storage';
import { transcriber } from './transcriber';
import { Wheel } from './Wheel';

/** The same parts as src/device/index.js, made from what a browser has. */
export const device = {
  appInfo: { version: () => project.version },
  appState,
  archive: createFakeArchive(files),
  backButton,
  calendar,
  clock,
  display,
  files,
  otherApps,
  pdf: createFakePdf(files),
  photos,
  pickers: { Wheel },
  player,
  recorder,
  reminders,
  screenReader,
  sharing,
  storage,
  // A mouse does not wander between two clicks as a finger does.
  taps: createTapGuard(1),
  transcriber,
};
