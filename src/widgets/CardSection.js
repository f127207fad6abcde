import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE } from '../globalStyles';

export const CardSection = ({ children }) => {
  const { colors } = useAppearance();
  return <View style={[localStyles.section, { borderColor: colors.outline }]}>{children}</View>;
};

const localStyles = StyleSheet.create({
  section: {
    borderTopWidth: 1,
    gap: SPACE.small,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium,
  },
});

CardSection.propTypes = {
  children: PropTypes.node.isRequired,
};
