import { Platform } from 'react-native';
import Share from 'react-native-share';

/**
 * Resolves to false if the person closed the sheet, which only iOS can tell: on Android the answer
 * is the other app's, and many say "cancelled" after sending. True does not prove that it was sent.
 */
const share = async content => {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success || Platform.OS === 'android';
};

export const sharing = {
  shareFile: (path, type) => share({ url: `file://${path}`, type }),
  shareText: message => share({ message }),
};
