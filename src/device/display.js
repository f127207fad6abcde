import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { useWindowDimensions } from 'react-native';

export const display = {
  /** Its `fontScale` is the one that text is drawn at. device-info's stops short of it on iOS. */
  useWindow: useWindowDimensions,
  /** Returns a way to let the screen sleep again. */
  keepAwake: () => {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
