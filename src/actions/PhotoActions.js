import { FileActions } from './FileActions';

const keepPhotos = paths => FileActions.keep(paths, { kind: 'photo' });

/** Both resolve to the new attachments, which are none if the person backs out. */
const take =
  () =>
  async (dispatch, getState, { device }) =>
    dispatch(keepPhotos(await device.photos.take()));

/** Older Android pickers ignore the limit, so the photos past it are dropped here. */
const choose =
  limit =>
  async (dispatch, getState, { device }) => {
    const paths = await device.photos.choose(limit);
    await Promise.allSettled(paths.slice(limit).map(path => device.files.remove(path)));
    return dispatch(keepPhotos(paths.slice(0, limit)));
  };

export const PhotoActions = { take, choose };
