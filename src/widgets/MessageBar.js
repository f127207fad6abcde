import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppearanceContext, useAppearance } from '../context/AppearanceContext';
import { SPACE } from '../globalStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

/** The bar does not scroll, so larger text than this would leave no room for the page. */
const SCALE_LIMIT = 1.3;

/** A message and one action, fixed at the edge of the screen and read out when it changes. */
export const MessageBar = ({ message, actionLabel, onPress }) => {
  const { colors, isDark, scale, width } = useAppearance();
  const limited = useMemo(
    () => ({ colors, isDark, width, scale: Math.min(scale, SCALE_LIMIT) }),
    [colors, isDark, scale, width]
  );
  useAnnouncement(message);

  return (
    <AppearanceContext value={limited}>
      <View style={[localStyles.bar, { backgroundColor: colors.barFill }]}>
        <View style={[localStyles.message, { flexBasis: 190 * limited.scale }]}>
          <AppText tone="onBar">{message}</AppText>
        </View>
        <View style={localStyles.action}>
          <Button kind="bar" label={actionLabel} onPress={onPress} />
        </View>
      </View>
    </AppearanceContext>
  );
};

const localStyles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
  },
  message: { flexGrow: 100 },
  action: { flexGrow: 1 },
});

MessageBar.propTypes = {
  message: PropTypes.string.isRequired,
  actionLabel: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};
