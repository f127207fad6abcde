import PropTypes from 'prop-types';

import { useAppearance } from '../../context/AppearanceContext';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { spokenState } from '../spokenState';
import { Touchable } from '../Touchable';
import { BOX_INSET, BoxRow } from './BoxRow';
import { useBoxStyle } from './useBoxStyle';

const ICONS = {
  radio: { on: 'check-circle', off: 'circle-outline' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
};

export const Choice = ({ label, role, isChosen, onPress }) => {
  const { colors } = useAppearance();
  const box = useBoxStyle();
  const tone = isChosen ? 'primary' : 'text';

  return (
    <Touchable
      aria-label={label}
      {...spokenState(role, 'checked', isChosen)}
      style={[box, isChosen && { backgroundColor: colors.cardHeader, borderColor: colors.primary }]}
      onPress={onPress}
    >
      <BoxRow>
        <AppIcon name={ICONS[role][isChosen ? 'on' : 'off']} tone={tone} />
        <AppText variant={isChosen ? 'strong' : 'body'} tone={tone} inset={BOX_INSET}>
          {label}
        </AppText>
      </BoxRow>
    </Touchable>
  );
};

Choice.propTypes = {
  label: PropTypes.string.isRequired,
  role: PropTypes.oneOf(Object.keys(ICONS)).isRequired,
  isChosen: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
