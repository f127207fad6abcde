import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { RADIUS } from '../globalStyles';

/** It always stands beside the same figure in words, so screen readers skip it. */
export const ProgressBar = ({ fraction }) => {
  const { colors } = useAppearance();
  const width = `${Math.min(fraction, 1) * 100}%`;

  return (
    <View aria-hidden style={[localStyles.track, { borderColor: colors.outline }]}>
      <View style={[localStyles.fill, { width, backgroundColor: colors.accent }]} />
    </View>
  );
};

const localStyles = StyleSheet.create({
  track: { height: 2 * RADIUS, borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  fill: { height: '100%' },
});

ProgressBar.propTypes = {
  fraction: PropTypes.number.isRequired,
};
