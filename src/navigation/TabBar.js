import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../context/AppearanceContext';
import { TARGET, fontSizeOf } from '../globalStyles';
import { TabButton } from './TabButton';

/** "Medicinas" and "Contactos" together, in font sizes. The other three tabs need a target each. */
const LONG_LABELS_WIDTH = 11;

/** One row of tabs, or two when their labels would not fit. */
export const TabBar = ({ tabs, currentIndex, onSelect }) => {
  const { colors, scale, width } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  const fitsOneRow = 3 * TARGET + LONG_LABELS_WIDTH * fontSizeOf('tab', scale) <= width;
  const rows = fitsOneRow ? [tabs] : [tabs.slice(0, 3), tabs.slice(3)];

  return (
    <View
      role="tablist"
      style={[
        localStyles.bar,
        { paddingBottom: bottom, backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      {rows.map(row => (
        <View key={row[0].name} style={localStyles.row}>
          {row.map(tab => (
            <TabButton
              key={tab.name}
              name={tab.name}
              icon={tab.icon}
              isCurrent={tab === tabs[currentIndex]}
              onPress={() => onSelect(tab.name)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const localStyles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: { flexDirection: 'row' },
});

TabBar.propTypes = {
  tabs: PropTypes.arrayOf(PropTypes.shape({ name: PropTypes.string, icon: PropTypes.string }))
    .isRequired,
  currentIndex: PropTypes.number.isRequired,
  onSelect: PropTypes.func.isRequired,
};
