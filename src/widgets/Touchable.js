import PropTypes from 'prop-types';
import { useRef } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useAppearance } from '../context/AppearanceContext';
import { useDevice } from '../context/DeviceContext';

/**
 * Anything that can be tapped. It ignores taps until the last one's promise has settled, and the
 * second half of a double tap, unless it `repeats`, as − and + do.
 */
export const Touchable = ({ onPress, repeats = false, children, ...rippleProps }) => {
  const { colors } = useAppearance();
  const { taps, screenReader } = useDevice();
  const ref = useRef(null);
  const isBusy = useRef(false);

  const press = event => {
    if ((taps.isSecondTap(event) && !repeats) || isBusy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    result.finally(() => {
      isBusy.current = false;
      // A sheet or a picker that this opened has taken the screen reader away from it.
      screenReader.focus(ref.current);
    });
  };

  return (
    <TouchableRipple
      ref={ref}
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
  repeats: PropTypes.bool,
  children: PropTypes.element.isRequired,
};
