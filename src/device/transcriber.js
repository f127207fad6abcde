import { NativeModules } from 'react-native';

import { createTurns } from '../utilities/turns';
import { needPermission } from './permissions';

/** The app's own native module, in ios/ and android/. It never sends audio off the phone. */
const { Transcriber } = NativeModules;

/** The phone's recogniser takes one file at a time. */
const inTurn = createTurns();

export const transcriber = {
  isAvailable: locale => Transcriber.isAvailable(locale),
  transcribe: async (path, locale) => {
    await needPermission('speech');
    return inTurn(() => Transcriber.transcribe(path, locale));
  },
};
