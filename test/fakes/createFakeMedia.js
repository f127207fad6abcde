import { newId } from '../../src/utilities/newId';

/** Calls `onProgress` with the milliseconds so far, once a second. Returns a way to stop. */
const reportProgress = (onProgress, from = 0) => {
  const startedAt = Date.now();
  const timer = setInterval(() => onProgress(from + Date.now() - startedAt), 1000);
  return () => clearInterval(timer);
};

/** A camera, a photo library, a microphone and a speaker. Each new file has different contents. */
export const createFakeMedia = (files, needPermission) => {
  const put = path => files.disk.put(path, new TextEncoder().encode(newId())).then(() => path);
  const newPhoto = () => put(`${files.cachePath}/${newId()}.jpg`);
  let stopPlaying = null;

  const photos = {
    /** How many photos the person picks from the library. */
    chosenCount: 1,
    take: async () => {
      needPermission('camera');
      return [await newPhoto()];
    },
    choose: () => Promise.all(Array.from({ length: photos.chosenCount }, newPhoto)),
  };

  const recorder = {
    start: async (path, onProgress) => {
      needPermission('microphone');
      await put(path);
      recorder.stall = reportProgress(onProgress);
      return async () => recorder.stall();
    },
  };

  const player = {
    play: async (path, { from, onProgress, onStop }) => {
      files.disk.read(path);
      const stopReporting = reportProgress(onProgress, from);
      stopPlaying = () => {
        stopReporting();
        onStop({ reachedEnd: false });
      };
    },
    stop: async () => stopPlaying?.(),
  };

  return { photos, recorder, player };
};
