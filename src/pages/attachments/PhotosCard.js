import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { PHOTO_LIMIT, isPhoto } from '../../rules/appointments';
import { attachmentShape } from '../../shapes';
import { AppText, Card, CardSection } from '../../widgets';
import { AddPhotoButtons } from './AddPhotoButtons';
import { Thumbnail } from './Thumbnail';

export const PhotosCard = ({ attachments, onChange }) => {
  const { t } = useTranslation('attachments');
  const photos = attachments.filter(isPhoto);
  const room = PHOTO_LIMIT - photos.length;

  return (
    <Card icon="image" title={t('photos')}>
      <CardSection>
        {photos.length > 0 && (
          <View style={localStyles.grid}>
            {photos.map((photo, index) => (
              <Thumbnail
                key={photo.id}
                file={photo.file}
                name={t('photo', { number: index + 1 })}
                onDelete={() => onChange(attachments.filter(other => other !== photo))}
              />
            ))}
          </View>
        )}
        {room > 0 ? (
          <AddPhotoButtons room={room} onAdd={added => onChange([...attachments, ...added])} />
        ) : (
          <AppText tone="soft">{t('photosFull', { count: PHOTO_LIMIT })}</AppText>
        )}
      </CardSection>
    </Card>
  );
};

const localStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
});

PhotosCard.propTypes = {
  attachments: PropTypes.arrayOf(attachmentShape).isRequired,
  onChange: PropTypes.func.isRequired,
};
