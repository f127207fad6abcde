import { Platform } from 'react-native';
import Share from 'react-native-share';

/**
 * Resolves to whether an app took it, or to null for unknown: on Android the answer is the other
 * app's, and many say "cancelled" after sending.
 */
const share = async content => {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return !success && Platform.OS === 'android' ? null : success;
};

export const sharing = {
  shareFile: (path, type) => share({ url: `file://${path}`, type }),
  shareText: message => share({ message }),
};
