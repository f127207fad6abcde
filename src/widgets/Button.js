import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { RADIUS, SPACE, TARGET } from '../globalStyles';
import { AppIcon } from './AppIcon';
import { AppText, CARD_INSET } from './AppText';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'mainFill', edge: 'mainEdge', tone: 'onMain' },
  outline: { fill: 'card', edge: 'mainEdge', tone: 'primary' },
  danger: { fill: 'card', edge: 'error', tone: 'error' },
  sos: { fill: 'sosFill', edge: 'sosEdge', tone: 'onSos' },
  bar: { edge: 'barAction', tone: 'barAction' },
  link: { tone: 'primary' },
};

/**
 * `about` tells a screen reader which record the button is for: "Tomada: Metformina".
 * At large sizes the label needs the whole line, so the icon goes, unless the button `keepsIcon`.
 */
export const Button = ({
  label,
  about = null,
  icon = null,
  keepsIcon = false,
  kind = 'outline',
  ...touchProps
}) => {
  const { colors, isLarge } = useAppearance();
  const { fill, edge, tone } = KINDS[kind];
  const isLink = kind === 'link';
  const showsIcon = icon !== null && (!isLarge || isLink || keepsIcon);

  return (
    <Touchable
      aria-label={about ? `${label}: ${about}` : label}
      style={[
        localStyles.button,
        isLink ? localStyles.link : localStyles.boxed,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
      {...touchProps}
    >
      <View style={[localStyles.content, isLarge && !isLink && localStyles.wrapping]}>
        {showsIcon && <AppIcon name={icon} tone={tone} />}
        <AppText variant="strong" tone={tone} centered={!isLink} inset={CARD_INSET + 28}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS,
    paddingVertical: SPACE.small,
  },
  boxed: { borderWidth: 2, paddingHorizontal: SPACE.medium },
  link: { alignSelf: 'flex-start', paddingRight: SPACE.small },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.small,
  },
  wrapping: { flexWrap: 'wrap' },
});

Button.propTypes = {
  label: PropTypes.string.isRequired,
  about: PropTypes.string,
  icon: PropTypes.string,
  keepsIcon: PropTypes.bool,
  kind: PropTypes.oneOf(Object.keys(KINDS)),
};
