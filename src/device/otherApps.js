import { Linking } from 'react-native';

export const otherApps = {
  /** iOS can reject instead of answering no. */
  canOpen: url => Linking.canOpenURL(url).catch(() => false),
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
