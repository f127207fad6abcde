import { useTranslation } from 'react-i18next';

import { useDraftFiles } from '../../hooks/useDraftFiles';
import { filesOf } from '../../rules/appointments';
import { Fold, TextField, useFormField, useFormTools } from '../../widgets';
import { PhotosCard } from '../attachments/PhotosCard';
import { VoiceNotesCard } from '../attachments/VoiceNotesCard';

export const ExtrasFields = () => {
  const { t } = useTranslation('appointments');
  const { focusInput } = useFormTools();
  const { value: attachments, setValue } = useFormField('attachments');
  useDraftFiles(filesOf(attachments));

  return (
    <Fold label={t('extras')} fields={['notes']}>
      <TextField name="notes" kind="notes" label={t('notes')} />
      <PhotosCard attachments={attachments} onChange={setValue} />
      <VoiceNotesCard
        attachments={attachments}
        onChange={setValue}
        onWriteInstead={() => focusInput('notes')}
      />
    </Fold>
  );
};
