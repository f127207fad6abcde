import { files } from './files';

let playing = null;

const finish = async reachedEnd => {
  if (!playing) return;
  const { audio, onStop } = playing;
  playing = null;
  audio.ontimeupdate = null;
  audio.pause();
  onStop({ reachedEnd });
};

export const player = {
  play: async (path, { from, onProgress, onStop }) => {
    await finish(false);
    const audio = new Audio(files.uriOf(path));
    playing = { audio, onStop };
    audio.currentTime = from / 1000;
    audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
    audio.onended = () => finish(true);
    await audio.play();
  },
  stop: () => finish(false),
};
