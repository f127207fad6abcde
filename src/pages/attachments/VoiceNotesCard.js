import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { VoiceNoteActions } from '../../actions/VoiceNoteActions';
import { useDevice } from '../../context/DeviceContext';
import { useShowSheet } from '../../context/SheetContext';
import { useAttempt } from '../../hooks/useAttempt';
import { isPhoto } from '../../rules/appointments';
import { attachmentShape } from '../../shapes';
import { createSignal } from '../../utilities/createSignal';
import { Button, Card, CardSection, useAsk } from '../../widgets';
import { RecordingSheet } from './RecordingSheet';
import { Transcript } from './Transcript';
import { VoiceNote } from './VoiceNote';

/** Notes can be transcribed once they are saved, which is when `appointmentId` is given. */
export const VoiceNotesCard = ({ attachments, appointmentId = null, onChange, onWriteInstead }) => {
  const { t } = useTranslation('attachments');
  const dispatch = useDispatch();
  const { player } = useDevice();
  const showSheet = useShowSheet();
  const attempt = useAttempt();
  const ask = useAsk();

  const record = async () => {
    await player.stop();
    const seconds = createSignal(0);
    let wasFinishedByHand = false;
    const recording = VoiceNoteActions.record({
      onSeconds: seconds.set,
      untilStopped: async ended => {
        wasFinishedByHand = await showSheet(RecordingSheet, { seconds }, ended);
      },
    });
    const alternative = { label: t('writeInstead'), run: onWriteInstead };
    const added = await attempt(dispatch(recording), 'recording_failed', alternative);
    if (!added) return;
    await onChange([...attachments, ...added]);
    if (!wasFinishedByHand) await ask({ title: t('stopped'), closeLabel: t('understood') });
  };

  return (
    <Card icon="microphone" title={t('voiceNotes')}>
      {attachments
        .filter(attachment => !isPhoto(attachment))
        .map((note, index) => (
          <VoiceNote
            key={note.id}
            note={note}
            name={t('voiceNote', { number: index + 1 })}
            onDelete={() => onChange(attachments.filter(other => other !== note))}
          >
            {appointmentId && <Transcript appointmentId={appointmentId} note={note} />}
          </VoiceNote>
        ))}
      <CardSection>
        <Button icon="microphone" label={t('record')} onPress={record} />
      </CardSection>
    </Card>
  );
};

VoiceNotesCard.propTypes = {
  attachments: PropTypes.arrayOf(attachmentShape).isRequired,
  appointmentId: PropTypes.string,
  onChange: PropTypes.func.isRequired,
  onWriteInstead: PropTypes.func.isRequired,
};
