import { createContext, useContext } from 'react';

import { LARGE_SCALE } from '../globalStyles';

export const AppearanceContext = createContext(null);

/** `{ colors, isDark, scale, isLarge, width }`. `scale` is the app's times the phone's. */
export const useAppearance = () => {
  const appearance = useContext(AppearanceContext);
  return { ...appearance, isLarge: appearance.scale >= LARGE_SCALE };
};
