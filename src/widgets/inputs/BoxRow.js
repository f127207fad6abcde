import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';

/** The width that the page's margins, a box's padding and its icon take from a line. */
export const BOX_INSET = 112;

/** An icon and its text, inside an input's box. */
export const BoxRow = ({ children }) => <View style={localStyles.row}>{children}</View>;

const localStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
});

BoxRow.propTypes = {
  children: PropTypes.node.isRequired,
};
