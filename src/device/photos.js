import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { files } from './files';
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

/** On Android the library also makes an untouched copy of each photo, and never says where. */
const removeSpareCopies = async wanted => {
  const spares = (await files.list(files.cachePath)).filter(
    name => name.startsWith('rn_image_picker') && !wanted.some(path => path.endsWith(name))
  );
  await Promise.allSettled(spares.map(name => files.remove(`${files.cachePath}/${name}`)));
};

/** On a full disk the library reports no error, only a photo that has no size. */
const pathsFrom = async ({ errorCode, errorMessage, assets = [] }) => {
  const isWhole = assets.every(({ width, fileSize }) => width > 0 && fileSize > 0);
  const paths = isWhole ? assets.map(({ uri }) => pathOf(uri)) : [];
  await removeSpareCopies(paths);
  if (errorCode || !isWhole) throw new Error(errorMessage ?? errorCode ?? 'A photo is empty');
  return paths;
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
