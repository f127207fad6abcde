import { Linking } from 'react-native';

export const otherApps = {
  /** iOS can reject instead of answering no. */
  canOpen: url => Linking.canOpenURL(url).catch(() => false),
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  /** Hears of each file opened with the app, even the one that launched it. Returns a way to stop. */
  onFileOpened: listener => {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
