import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Lines } from './Lines';

/** A record's name over its details. */
export const Summary = ({ title, lines = [], variant = 'heading' }) => (
  <View style={localStyles.summary}>
    <AppText variant={variant}>{title}</AppText>
    <Lines lines={lines} tone="soft" />
  </View>
);

const localStyles = StyleSheet.create({
  summary: { flexShrink: 1 },
});

Summary.propTypes = {
  title: PropTypes.string.isRequired,
  lines: PropTypes.arrayOf(PropTypes.node),
  variant: PropTypes.string,
};
