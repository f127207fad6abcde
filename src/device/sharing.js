import Share from 'react-native-share';

/** Resolves to whether an app was chosen, which still does not prove that it sent anything. */
const share = async content => (await Share.open({ ...content, failOnCancel: false })).success;

export const sharing = {
  shareFile: (path, type) => share({ url: `file://${path}`, type }),
  shareText: message => share({ message }),
};
