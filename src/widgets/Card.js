import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACE } from '../globalStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Holds `CardSection`s or `ListRow`s, under a tinted header if it has a title. */
export const Card = ({ title = null, icon = null, standsOut = false, children }) => {
  const { colors, isLarge } = useAppearance();
  const edge = standsOut
    ? { borderColor: colors.accent, outlineColor: colors.accent }
    : { borderColor: colors.outline };

  return (
    <View
      style={[
        localStyles.card,
        standsOut && localStyles.standsOut,
        edge,
        { backgroundColor: colors.card },
      ]}
    >
      {title && (
        <View style={[localStyles.header, { backgroundColor: colors.cardHeader }]}>
          {icon && !isLarge && <AppIcon name={icon} />}
          <AppText role="heading" variant="strong">
            {title}
          </AppText>
        </View>
      )}
      <View style={localStyles.body}>{children}</View>
    </View>
  );
};

const localStyles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  // An outline takes no room, so nothing moves when a card stops standing out.
  standsOut: { outlineWidth: 3, outlineStyle: 'solid' },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: 10,
  },
  // Every section has a line on top. This tucks the first one away.
  body: { marginTop: -1 },
});

Card.propTypes = {
  title: PropTypes.string,
  icon: PropTypes.string,
  standsOut: PropTypes.bool,
  children: PropTypes.node.isRequired,
};
