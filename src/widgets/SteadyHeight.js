import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE } from '../globalStyles';

/** Never shrinks, so that a second tap cannot land on a button that has slid under the finger. */
export const SteadyHeight = ({ children }) => {
  const { scale, width } = useAppearance();
  const [tallest, setTallest] = useState(null);
  const minHeight = tallest?.scale === scale && tallest.width === width ? tallest.height : 0;

  const remember = ({ nativeEvent: { layout } }) => {
    if (layout.height > minHeight) setTallest({ scale, width, height: layout.height });
  };

  return (
    <View style={[localStyles.box, { minHeight }]} onLayout={remember}>
      {children}
    </View>
  );
};

const localStyles = StyleSheet.create({
  box: { gap: SPACE.small, justifyContent: 'space-between' },
});

SteadyHeight.propTypes = {
  children: PropTypes.node.isRequired,
};
