import { Platform } from 'react-native';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';

import { Refusal } from '../utilities/Refusal';

/** Android's camera app needs no permission from us, and its recogniser needs the microphone's. */
const NEEDED = Platform.select({
  ios: {
    camera: PERMISSIONS.IOS.CAMERA,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    speech: PERMISSIONS.IOS.SPEECH_RECOGNITION,
  },
  android: {
    microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
    speech: PERMISSIONS.ANDROID.RECORD_AUDIO,
  },
});

/** Asks if it has to, and rejects with a refusal such as 'camera_denied' unless it is granted. */
export const needPermission = async name => {
  if (NEEDED[name] && (await request(NEEDED[name])) !== RESULTS.GRANTED) {
    throw new Refusal(`${name}_denied`);
  }
};
