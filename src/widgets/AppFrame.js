import PropTypes from 'prop-types';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../context/AppearanceContext';
import { SheetHost } from './sheets/SheetHost';

/** Keeps every page and sheet clear of the status bar, the notch and the keyboard. */
export const AppFrame = ({ children = null }) => {
  const { colors, isDark } = useAppearance();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[localStyles.fill, { backgroundColor: colors.page }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[localStyles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        <SheetHost>{children}</SheetHost>
      </View>
    </KeyboardAvoidingView>
  );
};

const localStyles = StyleSheet.create({
  fill: { flex: 1 },
});

AppFrame.propTypes = {
  children: PropTypes.node,
};
