import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useAppearance } from '../context/AppearanceContext';
import { useKeepUpToDate } from '../hooks/useKeepUpToDate';
import { selectIsSetUp } from '../selectors/profile';
import { FIRST_RUN_PAGES, MAIN_PAGES } from './pages';

const Stack = createStackNavigator();

/** Pages draw their own header, because the library's is one line of a fixed height. */
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export const RootStack = () => {
  const { colors, isDark } = useAppearance();
  const pages = useSelector(selectIsSetUp) ? MAIN_PAGES : FIRST_RUN_PAGES;
  useKeepUpToDate();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, isDark]
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(pages).map(([name, page]) => (
          <Stack.Screen key={name} name={name} component={page} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
