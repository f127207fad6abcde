import { useWindowDimensions } from 'react-native';

import { logHandOff, usePhone } from '../phoneState';

/** The frame's width, read again when the window changes, and the controls' text size. */
const useWindow = () => {
  useWindowDimensions();
  return { width: document.getElementById('app').clientWidth, fontScale: usePhone('fontScale') };
};

const keepAwake = () => {
  logHandOff('Screen kept awake');
  return () => logHandOff('Screen may sleep');
};

export const display = { useWindow, keepAwake };
