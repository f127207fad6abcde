import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE, TARGET } from '../globalStyles';
import { AppIcon, AppText, Touchable, spokenState } from '../widgets';

export const TabButton = ({ name, icon, isCurrent, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const label = t(`tabs.${name}`);
  const tone = isCurrent ? 'primary' : 'soft';
  const fill = isCurrent
    ? { backgroundColor: colors.cardHeader, borderColor: colors.accent }
    : { borderColor: colors.card };

  return (
    <Touchable
      aria-label={label}
      {...spokenState('tab', 'selected', isCurrent)}
      style={[localStyles.tab, fill]}
      onPress={onPress}
    >
      <View style={localStyles.content}>
        <AppIcon name={icon} tone={tone} size={28} />
        <AppText variant={isCurrent ? 'currentTab' : 'tab'} tone={tone}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  tab: { flexGrow: 1, minWidth: TARGET, minHeight: TARGET, borderTopWidth: 4 },
  content: { alignItems: 'center', paddingVertical: SPACE.tight },
});

TabButton.propTypes = {
  name: PropTypes.string.isRequired,
  icon: PropTypes.string.isRequired,
  isCurrent: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
