import PropTypes from 'prop-types';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles';

/** Side by side while they fit, and stacked when they do not. */
export const ButtonRow = ({ children }) => (
  <View style={localStyles.row}>
    {Children.map(children, child => child && <View style={localStyles.cell}>{child}</View>)}
  </View>
);

const localStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

ButtonRow.propTypes = {
  children: PropTypes.node.isRequired,
};
