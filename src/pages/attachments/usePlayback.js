import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDevice } from '../../context/DeviceContext';
import { attachmentPath } from '../../database/folders';

/** Plays one voice note from where it was paused. Leaving the page pauses it. */
export const usePlayback = file => {
  const { player, files } = useDevice();
  const [isPlaying, setIsPlaying] = useState(false);
  const [seconds, setSeconds] = useState(0);
  useFocusEffect(useCallback(() => player.stop, [player]));

  const play = async () => {
    await player.play(attachmentPath(files, file), {
      from: seconds * 1000,
      onProgress: milliseconds => setSeconds(Math.floor(milliseconds / 1000)),
      onStop: ({ reachedEnd }) => {
        setIsPlaying(false);
        if (reachedEnd) setSeconds(0);
      },
    });
    setIsPlaying(true);
  };

  return { isPlaying, seconds, play, pause: player.stop };
};
