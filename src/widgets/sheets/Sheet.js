import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { RADIUS, SPACE } from '../../globalStyles';
import { Button } from '../Button';
import { Heading } from '../Heading';
import { usePageMargins } from '../page/usePageMargins';

/** A panel over the page. Its last button and Android's back close it; a stray tap does not. */
export const Sheet = ({
  title,
  closeLabel = null,
  isFullScreen = false,
  onClose = null,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { screenReader, backButton } = useDevice();
  const margins = usePageMargins();
  const titleRef = useRef(null);

  useEffect(() => backButton.intercept(() => onClose?.()), [backButton, onClose]);

  return (
    <View style={[StyleSheet.absoluteFill, localStyles.scrim, { backgroundColor: colors.scrim }]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose?.()}
        style={[
          localStyles.panel,
          isFullScreen && localStyles.fullScreen,
          { backgroundColor: colors.page, borderColor: colors.outline },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[margins, localStyles.content]}
        >
          <Heading ref={titleRef} onLayout={() => screenReader.focus(titleRef.current)}>
            {title}
          </Heading>
          {children}
          {onClose && <Button label={closeLabel ?? t('back')} onPress={() => onClose()} />}
        </ScrollView>
      </View>
    </View>
  );
};

const localStyles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end', paddingTop: SPACE.large },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: 2 * RADIUS,
    borderTopRightRadius: 2 * RADIUS,
    overflow: 'hidden',
  },
  fullScreen: { flexGrow: 1 },
  content: { gap: SPACE.medium, paddingTop: SPACE.large },
});

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  closeLabel: PropTypes.string,
  isFullScreen: PropTypes.bool,
  onClose: PropTypes.func,
  children: PropTypes.node.isRequired,
};
