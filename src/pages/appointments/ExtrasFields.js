import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDraftFiles } from '../../hooks/useDraftFiles';
import { applyAttachmentChanges, filesOf } from '../../rules/appointments';
import { Fold, TextField, useFormTools } from '../../widgets';
import { PhotosCard } from '../attachments/PhotosCard';
import { VoiceNotesCard } from '../attachments/VoiceNotesCard';

export const ExtrasFields = () => {
  const { t } = useTranslation('appointments');
  const { focusInput } = useFormTools();
  const {
    values: { attachments },
    setValues,
  } = useFormikContext();
  useDraftFiles(filesOf(attachments));

  // A slow photo can arrive after a voice note was added, so only the difference is applied.
  const change = after =>
    setValues(latest => ({
      ...latest,
      attachments: applyAttachmentChanges(latest.attachments, { before: attachments, after }),
    }));

  return (
    <Fold label={t('extras')} fields={['notes']}>
      <TextField name="notes" kind="notes" label={t('notes')} />
      <PhotosCard attachments={attachments} onChange={change} />
      <VoiceNotesCard
        attachments={attachments}
        onChange={change}
        onWriteInstead={() => focusInput('notes')}
      />
    </Fold>
  );
};
