import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';

import { needPermission } from './permissions';

/** Small files of speech. Android's recogniser wants 16 kHz mono. */
const QUALITY = Platform.select({
  ios: { AudioQuality: 'low' },
  android: { AudioSamplingRate: 16_000, AudioChannels: 1, AudioEncodingBitRate: 32_000 },
});

const REPORT_SECONDS = 0.25;

export const recorder = {
  /** Starts recording to an .m4a path, reporting milliseconds. Resolves to a way to stop. */
  start: async (path, onProgress) => {
    await needPermission('microphone');
    const sound = createSound();
    sound.setSubscriptionDuration(REPORT_SECONDS);
    sound.addRecordBackListener(({ currentPosition }) => onProgress(currentPosition));
    await sound.startRecorder(path, QUALITY);

    return async () => {
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    };
  },
};
