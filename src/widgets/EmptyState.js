import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../globalStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Drawing } from './Drawing';

export const EmptyState = ({ drawing, text, addLabel, onAdd }) => (
  <View style={localStyles.empty}>
    <Drawing name={drawing} />
    <AppText variant="heading" centered>
      {text}
    </AppText>
    <Button kind="main" icon="plus" label={addLabel} onPress={onAdd} />
  </View>
);

const localStyles = StyleSheet.create({
  empty: { gap: SPACE.large, paddingVertical: SPACE.large },
});

EmptyState.propTypes = {
  drawing: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  addLabel: PropTypes.string.isRequired,
  onAdd: PropTypes.func.isRequired,
};
