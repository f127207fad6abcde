import PropTypes from 'prop-types';
import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE } from '../globalStyles';
import { unique } from '../rules/lists';
import { AppText } from './AppText';

/** Short facts, one a line, set apart at sizes where they wrap. Missing ones are left out. */
export const Lines = ({ lines, ...textProps }) => {
  const { isLarge } = useAppearance();
  const facts = unique(lines.filter(Boolean));
  if (facts.length === 0) return null;

  return (
    <View style={{ gap: isLarge ? SPACE.medium : 2 }}>
      {facts.map(fact => (
        <AppText key={fact} {...textProps}>
          {fact}
        </AppText>
      ))}
    </View>
  );
};

Lines.propTypes = {
  lines: PropTypes.arrayOf(PropTypes.node).isRequired,
};
