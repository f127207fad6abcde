import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { pathOf } from './fileUrls';
import { needPermission } from './permissions';

/**
 * A quality below 1 makes the library encode the photo again, which drops its location. On iOS it
 * does so only for JPEG and PNG, so the library is asked for those. 2000 pixels keep a page legible.
 */
const OPTIONS = {
  mediaType: 'photo',
  quality: 0.7,
  maxWidth: 2000,
  maxHeight: 2000,
  assetRepresentationMode: 'compatible',
};

const pathsFrom = ({ errorCode, errorMessage, assets = [] }) => {
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets.map(({ uri }) => pathOf(uri));
};

/** Both resolve to the paths of temporary files, which are none if the person backs out. */
export const photos = {
  take: async () => {
    await needPermission('camera');
    return pathsFrom(await launchCamera(OPTIONS));
  },
  choose: async selectionLimit =>
    pathsFrom(await launchImageLibrary({ ...OPTIONS, selectionLimit })),
};
