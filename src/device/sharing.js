import Share from 'react-native-share';

/** Closing the share sheet is not a failure, and no answer proves that anything was sent. */
const share = async content => {
  await Share.open({ ...content, failOnCancel: false });
};

export const sharing = {
  shareFile: (path, type) => share({ url: `file://${path}`, type }),
  shareText: message => share({ message }),
};
