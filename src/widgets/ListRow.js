import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE } from '../globalStyles';
import { AppIcon } from './AppIcon';
import { CardSection } from './CardSection';
import { Summary } from './Summary';
import { Touchable } from './Touchable';

/** A row of a card that opens another page. */
export const ListRow = ({ title, lines = [], icon = null, onPress, children = null }) => {
  const { isLarge } = useAppearance();

  return (
    <Touchable onPress={onPress}>
      <CardSection>
        <View style={localStyles.row}>
          {icon && !isLarge && <AppIcon name={icon} />}
          <View style={localStyles.text}>
            <Summary title={title} lines={lines} />
            {children}
          </View>
          <View style={isLarge && localStyles.inMargin}>
            <AppIcon name="chevron-right" tone="text" size={26} />
          </View>
        </View>
      </CardSection>
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, minHeight: 36 },
  text: { flex: 1, gap: SPACE.tight },
  inMargin: { position: 'absolute', right: -20 },
});

ListRow.propTypes = {
  title: PropTypes.string.isRequired,
  lines: PropTypes.arrayOf(PropTypes.node),
  icon: PropTypes.string,
  onPress: PropTypes.func.isRequired,
  children: PropTypes.node,
};
