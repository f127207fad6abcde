import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE } from '../globalStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** At large sizes, text that needs the whole line goes under its icon. */
export const IconText = ({ icon, tone = 'text', children, ...textProps }) => {
  const { isLarge } = useAppearance();

  return (
    <View style={[localStyles.row, isLarge && localStyles.wrapping]}>
      <AppIcon name={icon} tone={tone} />
      <AppText tone={tone} {...textProps}>
        {children}
      </AppText>
    </View>
  );
};

const localStyles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACE.small },
  wrapping: { flexWrap: 'wrap', alignItems: 'center' },
});

IconText.propTypes = {
  icon: PropTypes.string.isRequired,
  tone: PropTypes.string,
  children: PropTypes.string.isRequired,
};
