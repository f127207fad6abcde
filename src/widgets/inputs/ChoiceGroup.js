import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { optionValueShape, optionsShape } from '../../shapes';
import { Choice } from './Choice';

const toggle = (list, item) =>
  list.includes(item) ? list.filter(other => other !== item) : [...list, item];

/** One choice among the options, or any number of them when `value` is a list. */
export const ChoiceGroup = ({ label, options, value = null, onChange }) => {
  const isMany = Array.isArray(value);

  return (
    <View role={isMany ? 'group' : 'radiogroup'} aria-label={label} style={localStyles.group}>
      {options.map(option => (
        <Choice
          key={option.value}
          role={isMany ? 'checkbox' : 'radio'}
          label={option.label}
          isChosen={isMany ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(isMany ? toggle(value, option.value) : option.value)}
        />
      ))}
    </View>
  );
};

const localStyles = StyleSheet.create({
  group: { gap: SPACE.small },
});

ChoiceGroup.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsShape.isRequired,
  value: PropTypes.oneOfType([optionValueShape, PropTypes.arrayOf(optionValueShape)]),
  onChange: PropTypes.func.isRequired,
};
