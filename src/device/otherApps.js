import { Linking } from 'react-native';
import RNFS from 'react-native-fs';

import { pathOf } from './fileUrls';

/** The library repeats its answer if JavaScript restarts, by when iOS's copy has been taken in. */
const launchFile = async () => {
  const url = await Linking.getInitialURL();
  const isGone = url?.startsWith('file:') && !(await RNFS.exists(pathOf(url)));
  return isGone ? null : url;
};

export const otherApps = {
  /** iOS can reject instead of answering no. */
  canOpen: url => Linking.canOpenURL(url).catch(() => false),
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  /** Hears of each file opened with the app, even the one that launched it. Returns a way to stop. */
  onFileOpened: listener => {
    launchFile().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
