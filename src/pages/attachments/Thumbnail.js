import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { useShowSheet } from '../../context/SheetContext';
import { attachmentPath } from '../../database/folders';
import { RADIUS } from '../../globalStyles';
import { Touchable, useAskToDelete } from '../../widgets';
import { PhotoSheet } from './PhotoSheet';

/** A small photo that opens full screen, where it can be deleted if `onDelete` is given. */
export const Thumbnail = ({ file, name, onDelete = null }) => {
  const { t } = useTranslation('attachments');
  const { colors } = useAppearance();
  const { files } = useDevice();
  const showSheet = useShowSheet();
  const askToDelete = useAskToDelete();
  const uri = files.uriOf(attachmentPath(files, file));

  const view = async () => {
    const wantsDelete = await showSheet(PhotoSheet, { uri, name, canDelete: Boolean(onDelete) });
    if (wantsDelete && (await askToDelete(t('deletePhoto')))) await onDelete();
  };

  return (
    <Touchable
      aria-label={t('viewPhoto', { name })}
      style={[localStyles.frame, { borderColor: colors.outline }]}
      onPress={view}
    >
      <Image source={{ uri }} resizeMethod="resize" style={localStyles.photo} />
    </Touchable>
  );
};

const localStyles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', borderWidth: 1, borderRadius: RADIUS },
  photo: { width: 100, height: 100 },
});

Thumbnail.propTypes = {
  file: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  onDelete: PropTypes.func,
};
