import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';

import { AppearanceContext } from '../context/AppearanceContext';
import { useDevice } from '../context/DeviceContext';
import { darkColors, lightColors } from '../globalStyles';

export const AppearanceProvider = ({ theme = 'system', textScale = 100, children }) => {
  const { useWindow } = useDevice().display;
  const { width, fontScale } = useWindow();
  const systemTheme = useColorScheme();
  const isDark = (theme === 'system' ? systemTheme : theme) === 'dark';
  const scale = (textScale / 100) * fontScale;
  const appearance = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, scale, width }),
    [isDark, scale, width]
  );

  return (
    <AppearanceContext value={appearance}>
      <ThemeProvider theme={isDark ? MD3DarkTheme : MD3LightTheme}>{children}</ThemeProvider>
    </AppearanceContext>
  );
};

AppearanceProvider.propTypes = {
  theme: PropTypes.oneOf(['system', 'light', 'dark']),
  textScale: PropTypes.number,
  children: PropTypes.node.isRequired,
};
