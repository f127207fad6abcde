import { newId } from '../../src/utilities/newId';
import { chooseFiles } from './chooseFiles';
import { files } from './files';
import { needPermission } from './permissions';

const LONGEST_SIDE = 2000;

/** Encoded again as a JPEG with no location, as on the phone. */
const toTemporaryPhoto = async file => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  const path = `${files.cachePath}/${newId()}.jpg`;
  await files.disk.put(path, await jpeg.bytes());
  return path;
};

const pick = async attributes =>
  Promise.all((await chooseFiles({ accept: 'image/*', ...attributes })).map(toTemporaryPhoto));

export const photos = {
  take: async () => {
    needPermission('camera');
    return pick({ capture: 'environment' });
  },
  choose: limit => pick({ multiple: limit > 1 }),
};
