import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PhotoActions } from '../../actions/PhotoActions';
import { useAttempt } from '../../hooks/useAttempt';
import { Button, ButtonRow } from '../../widgets';

/** `room` is how many more photos fit. */
export const AddPhotoButtons = ({ room, onAdd }) => {
  const { t } = useTranslation('attachments');
  const dispatch = useDispatch();
  const attempt = useAttempt();

  const add = async (action, alternative) => {
    const photos = await attempt(dispatch(action), 'photo_failed', alternative);
    if (photos && photos.length > 0) await onAdd(photos);
  };
  const choose = () => add(PhotoActions.choose(room));
  const take = () => add(PhotoActions.take(), { label: t('choosePhoto'), run: choose });

  return (
    <ButtonRow>
      <Button icon="camera" label={t('takePhoto')} onPress={take} />
      <Button icon="image-multiple" label={t('choosePhoto')} onPress={choose} />
    </ButtonRow>
  );
};

AddPhotoButtons.propTypes = {
  room: PropTypes.number.isRequired,
  onAdd: PropTypes.func.isRequired,
};
