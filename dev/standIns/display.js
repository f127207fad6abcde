import { useWindowDimensions } from 'react-native';

import { usePhone } from '../phoneState';

/** The frame's width, read again when the window changes, and the controls' text size. */
const useWindow = () => {
  useWindowDimensions();
  return { width: document.getElementById('app').clientWidth, fontScale: usePhone('fontScale') };
};

export const display = { useWindow };
