import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useAttempt } from '../../hooks/useAttempt';
import { formatSeconds } from '../../localization/dateText';
import { attachmentShape } from '../../shapes';
import {
  Button,
  ButtonRow,
  CardSection,
  ProgressBar,
  Summary,
  useAskToDelete,
} from '../../widgets';
import { usePlayback } from './usePlayback';

export const VoiceNote = ({ note, name, onDelete, children = null }) => {
  const { t } = useTranslation('attachments');
  const askToDelete = useAskToDelete();
  const attempt = useAttempt();
  const { isPlaying, seconds, play, pause } = usePlayback(note.file);
  const progress = { position: formatSeconds(seconds), length: formatSeconds(note.durationSec) };

  const remove = async () => {
    await pause();
    if (await askToDelete(t('deleteVoiceNote'))) await onDelete();
  };

  return (
    <CardSection>
      <Summary variant="strong" title={name} lines={[t('progress', progress)]} />
      <ProgressBar fraction={seconds / note.durationSec} />
      <ButtonRow>
        <Button
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('pause') : t('play')}
          about={name}
          onPress={() => (isPlaying ? pause() : attempt(play(), 'playback_failed'))}
        />
        <Button kind="danger" label={t('delete')} about={name} onPress={remove} />
      </ButtonRow>
      {children}
    </CardSection>
  );
};

VoiceNote.propTypes = {
  note: attachmentShape.isRequired,
  name: PropTypes.string.isRequired,
  onDelete: PropTypes.func.isRequired,
  children: PropTypes.node,
};
