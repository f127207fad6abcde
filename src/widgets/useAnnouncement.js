import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';

/** Has the screen reader say this text when it appears or changes. */
export const useAnnouncement = text => {
  const { screenReader } = useDevice();

  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [screenReader, text]);
};
