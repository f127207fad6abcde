import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { SPACE, TEXT_VARIANTS, fitLongestWord, fontSizeOf, lightColors } from '../globalStyles';

/** The width that a page's margins and a card's padding take from a line. */
export const CARD_INSET = 4 * SPACE.large + 4;

/** All text. The phone's font scale is already in `scale`, so it is not applied a second time. */
export const AppText = ({
  variant = 'body',
  tone = 'text',
  centered = false,
  inset = CARD_INSET,
  children,
  ...textProps
}) => {
  const { colors, scale, width } = useAppearance();
  const fontSize = fitLongestWord(children, fontSizeOf(variant, scale), width - inset);
  const font = {
    color: colors[tone],
    fontFamily: TEXT_VARIANTS[variant].fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.32),
  };

  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage="es"
      style={[localStyles.text, centered && localStyles.centered, font]}
      {...textProps}
    >
      {children}
    </Text>
  );
};

const localStyles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TEXT_VARIANTS)),
  tone: PropTypes.oneOf(Object.keys(lightColors)),
  centered: PropTypes.bool,
  inset: PropTypes.number,
  children: PropTypes.string.isRequired,
};
