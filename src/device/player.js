import { createSound } from 'react-native-nitro-sound';

const REPORT_SECONDS = 0.25;

let playing = null;

const finish = async reachedEnd => {
  if (!playing) return;
  const { sound, onStop } = playing;
  playing = null;
  sound.removePlayBackListener();
  sound.removePlaybackEndListener();
  onStop({ reachedEnd });
  // A player that refuses to stop has already been released.
  await sound.stopPlayer().catch(() => {});
};

/** Plays one file at a time. Positions are in milliseconds. */
export const player = {
  play: async (path, { from, onProgress, onStop }) => {
    await finish(false);
    const sound = createSound();
    playing = { sound, onStop };
    sound.setSubscriptionDuration(REPORT_SECONDS);
    sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
    sound.addPlaybackEndListener(() => finish(true));
    await sound.startPlayer(path).catch(async error => {
      await finish(false);
      throw error;
    });
    if (from > 0) await sound.seekToPlayer(from);
  },
  stop: () => finish(false),
};
