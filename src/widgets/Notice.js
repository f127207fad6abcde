import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACE } from '../globalStyles';
import { IconText } from './IconText';

const KINDS = {
  warning: { fill: 'noticeFill', tone: 'notice', icon: 'alert-outline' },
  info: { fill: 'cardHeader', tone: 'info', icon: 'information-outline' },
  success: { fill: 'cardHeader', tone: 'success', icon: 'check-circle' },
};

/** A banner. Its children are what the person can do about it. */
export const Notice = ({ text, kind = 'warning', children = null }) => {
  const { colors } = useAppearance();
  const { fill, tone, icon } = KINDS[kind];

  return (
    <View style={[localStyles.notice, { backgroundColor: colors[fill] }]}>
      <IconText icon={icon} tone={tone}>
        {text}
      </IconText>
      {children}
    </View>
  );
};

const localStyles = StyleSheet.create({
  notice: { borderRadius: RADIUS, gap: SPACE.medium, padding: SPACE.large },
});

Notice.propTypes = {
  text: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(Object.keys(KINDS)),
  children: PropTypes.node,
};
