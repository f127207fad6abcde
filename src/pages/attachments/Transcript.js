import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { VoiceNoteActions } from '../../actions/VoiceNoteActions';
import { useAttempt } from '../../hooks/useAttempt';
import { useLoaded } from '../../hooks/useLoaded';
import { attachmentShape } from '../../shapes';
import { AppText, Button, IconText, useAnnouncement } from '../../widgets';

const findLocale = VoiceNoteActions.findLocale();

export const Transcript = ({ appointmentId, note }) => {
  const { t } = useTranslation('attachments');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { value: locale, failed } = useLoaded(findLocale);
  const [isWorking, setIsWorking] = useState(false);
  useAnnouncement(isWorking && t('transcribing'));

  const transcribe = () => {
    setIsWorking(true);
    const work = dispatch(VoiceNoteActions.transcribe(appointmentId, note, locale));
    return attempt(
      work.finally(() => setIsWorking(false)),
      'transcription_failed'
    );
  };

  if (note.transcript) {
    return (
      <>
        <IconText icon="information-outline" tone="info">
          {t('transcriptHint')}
        </IconText>
        <AppText>{note.transcript}</AppText>
      </>
    );
  }
  if (isWorking) return <AppText tone="info">{t('transcribing')}</AppText>;
  if (locale === null || failed) return <AppText tone="soft">{t('noTranscription')}</AppText>;
  return locale && <Button icon="text" label={t('transcribe')} onPress={transcribe} />;
};

Transcript.propTypes = {
  appointmentId: PropTypes.string.isRequired,
  note: attachmentShape.isRequired,
};
