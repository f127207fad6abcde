import PropTypes from 'prop-types';
import { useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useAppearance } from '../context/AppearanceContext';

/** Anything that can be tapped. It ignores taps until the last one's promise has settled. */
export const Touchable = ({ onPress, children, ...rippleProps }) => {
  const { colors } = useAppearance();
  const isBusy = useRef(false);

  const press = () => {
    if (isBusy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    result.finally(() => {
      isBusy.current = false;
    });
  };

  return (
    <TouchableRipple
      role="button"
      accessibilityLanguage="es"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={press}
      {...rippleProps}
    >
      {children}
    </TouchableRipple>
  );
};

Touchable.propTypes = {
  onPress: PropTypes.func.isRequired,
  children: PropTypes.element.isRequired,
};
