import PropTypes from 'prop-types';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { BOX_INSET, BoxRow } from './BoxRow';
import { useBoxStyle } from './useBoxStyle';

/** Shows a value that is chosen somewhere else, in a picker or a sheet. */
export const ValueBox = ({ label, text, icon, hasError, onPress }) => {
  const box = useBoxStyle({ hasError });

  return (
    <Touchable aria-label={`${label}: ${text}`} style={box} onPress={onPress}>
      <BoxRow>
        <AppIcon name={icon} />
        <AppText inset={BOX_INSET}>{text}</AppText>
      </BoxRow>
    </Touchable>
  );
};

ValueBox.propTypes = {
  label: PropTypes.string.isRequired,
  text: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  hasError: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
