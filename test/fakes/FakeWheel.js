import PropTypes from 'prop-types';
import { TextInput } from 'react-native';

export const FakeWheel = ({ value, onChange }) => (
  <TextInput testID="wheel" value={value} onChangeText={onChange} />
);

FakeWheel.propTypes = {
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
