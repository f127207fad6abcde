import PropTypes from 'prop-types';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSeconds } from '../../localization/dateText';
import { VOICE_NOTE_SECONDS } from '../../rules/appointments';
import { signalShape } from '../../shapes';
import { AppText, ProgressBar, Sheet } from '../../widgets';

/** Closing it in any way stops the recording and keeps it. */
export const RecordingSheet = ({ seconds, onClose }) => {
  const { t } = useTranslation('attachments');
  const elapsed = useSyncExternalStore(seconds.subscribe, seconds.get);

  return (
    <Sheet title={t('recording')} closeLabel={t('finish')} onClose={() => onClose(true)}>
      <AppText variant="title" centered>
        {formatSeconds(elapsed)}
      </AppText>
      <ProgressBar fraction={elapsed / VOICE_NOTE_SECONDS} />
      <AppText tone="soft">{t('recordingHint')}</AppText>
    </Sheet>
  );
};

RecordingSheet.propTypes = {
  seconds: signalShape.isRequired,
  onClose: PropTypes.func.isRequired,
};
