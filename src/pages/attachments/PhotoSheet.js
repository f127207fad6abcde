import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { READING_WIDTH, SPACE } from '../../globalStyles';
import { Button, ButtonRow, Sheet } from '../../widgets';

const ZOOM = 2.5;

/** A button enlarges the photo, since pinching takes two steady fingers. */
export const PhotoSheet = ({ uri, name, canDelete, onClose }) => {
  const { t } = useTranslation('attachments');
  const [isZoomed, setIsZoomed] = useState(false);
  const pageWidth = Math.min(useAppearance().width, READING_WIDTH.maxWidth) - 2 * SPACE.large;
  const width = isZoomed ? pageWidth * ZOOM : pageWidth;

  return (
    <Sheet isFullScreen title={name} onClose={onClose}>
      <ButtonRow>
        <Button
          icon={isZoomed ? 'magnify-minus' : 'magnify-plus'}
          label={isZoomed ? t('zoomOut') : t('zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        {canDelete && !isZoomed && (
          <Button kind="danger" label={t('delete')} onPress={() => onClose(true)} />
        )}
      </ButtonRow>
      <ScrollView horizontal={isZoomed} scrollEnabled={isZoomed}>
        <Image
          alt={name}
          source={{ uri }}
          resizeMode="contain"
          style={{ width, aspectRatio: 3 / 4 }}
        />
      </ScrollView>
    </Sheet>
  );
};

PhotoSheet.propTypes = {
  uri: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  canDelete: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
};
