import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { useAppearance } from '../context/AppearanceContext';

/** Icons always stand beside a word, so screen readers skip them. */
export const AppIcon = ({ name, tone = 'primary', size = null }) => {
  const { colors, scale } = useAppearance();

  return (
    <View aria-hidden>
      <Icon source={name} color={colors[tone]} size={size ?? Math.min(26 * scale, 44)} />
    </View>
  );
};

AppIcon.propTypes = {
  name: PropTypes.string.isRequired,
  tone: PropTypes.string,
  size: PropTypes.number,
};
