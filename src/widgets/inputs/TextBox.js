import PropTypes from 'prop-types';
import { Platform, TextInput } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { REGULAR_FONT, fontSizeOf } from '../../globalStyles';
import { useBoxStyle } from './useBoxStyle';

/** The keyboard for each kind of text. Autocorrect would turn a medicine's name into another word. */
const KINDS = {
  sentence: {},
  exact: { autoCorrect: false },
  name: { autoCorrect: false, autoCapitalize: 'words' },
  notes: { multiline: true, scrollEnabled: false, textAlignVertical: 'top' },
  whole: { keyboardType: 'number-pad' },
  phone: { keyboardType: 'phone-pad' },
  number: {
    autoCorrect: false,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'decimal-pad' }),
  },
};

export const TextBox = ({ label, kind = 'sentence', hasError = false, ...inputProps }) => {
  const { colors, scale, isDark, isLarge } = useAppearance();
  const box = useBoxStyle({ hasError });
  const fontSize = fontSizeOf('body', scale);

  // At large sizes a name is wider than its box, so words wrap instead of sliding out of sight.
  const wraps = isLarge && !KINDS[kind].keyboardType;

  return (
    <TextInput
      aria-label={label}
      accessibilityLanguage="es"
      allowFontScaling={false}
      autoComplete="off"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      selectionColor={colors.accent}
      style={[
        box,
        { color: colors.text, fontFamily: REGULAR_FONT, fontSize },
        kind === 'notes' && { minHeight: 6 * fontSize },
      ]}
      {...(wraps && { multiline: true, scrollEnabled: false })}
      {...KINDS[kind]}
      {...inputProps}
    />
  );
};

TextBox.propTypes = {
  label: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(Object.keys(KINDS)),
  hasError: PropTypes.bool,
};
