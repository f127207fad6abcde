import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_WIDTH, SPACE } from '../../globalStyles';

/** The style of scrolling content, which ends clear of the home bar. */
export const usePageMargins = () => ({
  ...READING_WIDTH,
  paddingHorizontal: SPACE.large,
  paddingTop: SPACE.small,
  paddingBottom: useSafeAreaInsets().bottom + SPACE.large,
});
