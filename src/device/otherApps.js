import { Linking } from 'react-native';

/** The library answers with the same file for as long as the process lives. */
let hasAskedForLaunchFile = false;

export const otherApps = {
  /** iOS can reject instead of answering no. */
  canOpen: url => Linking.canOpenURL(url).catch(() => false),
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  /** Hears of each file opened with the app, even the one that launched it. Returns a way to stop. */
  onFileOpened: listener => {
    if (!hasAskedForLaunchFile) Linking.getInitialURL().then(url => url && listener(url));
    hasAskedForLaunchFile = true;
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
