import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText } from '../AppText';
import { IconText } from '../IconText';
import { Lines } from '../Lines';

/** An input with its label and hint above, and its error below. */
export const Labelled = ({ label, hint = null, error = null, ref = null, children = null }) => (
  <View ref={ref} collapsable={false} style={localStyles.field}>
    <View>
      <AppText variant="strong" inset={2 * SPACE.large}>
        {label}
      </AppText>
      <Lines lines={[hint]} tone="soft" inset={2 * SPACE.large} />
    </View>
    {children}
    {error && (
      <IconText icon="alert-circle" tone="error">
        {error}
      </IconText>
    )}
  </View>
);

const localStyles = StyleSheet.create({
  field: { gap: SPACE.small },
});

Labelled.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  error: PropTypes.string,
  ref: PropTypes.shape({}),
  children: PropTypes.node,
};
