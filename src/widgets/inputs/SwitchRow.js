import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { SPACE } from '../../globalStyles';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { BoxRow } from './BoxRow';
import { useBoxStyle } from './useBoxStyle';

/** The whole row is the switch, and it says "Sí" or "No" as well as showing it. */
export const SwitchRow = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const { isLarge } = useAppearance();
  const box = useBoxStyle();
  const tone = value ? 'primary' : 'soft';

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={box}
      onPress={() => onChange(!value)}
    >
      <View style={!isLarge && localStyles.row}>
        <AppText>{label}</AppText>
        <BoxRow>
          <AppText variant="strong" tone={tone}>
            {value ? t('yes') : t('no')}
          </AppText>
          <AppIcon
            name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
            tone={tone}
            size={isLarge ? 72 : 48}
          />
        </BoxRow>
      </View>
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.small,
  },
});

SwitchRow.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
