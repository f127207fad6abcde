import { useTranslation } from 'react-i18next';

import { parseNotes, readFields } from '../../rules/fields';
import { appointmentShape, detailsShape } from '../../shapes';
import { FormPage, TextField } from '../../widgets';
import { useSaveDetails } from './useSaveDetails';
import { WithDetails } from './WithDetails';

const read = ({ notes }) => readFields({ notes: parseNotes(notes) });

const NotesForm = ({ appointment, details }) => {
  const { t } = useTranslation('appointments');
  const saveDetails = useSaveDetails(appointment.id);

  return (
    <FormPage
      title={t('notes')}
      initialValues={{ notes: details.notes ?? '' }}
      read={read}
      onSave={changes => saveDetails(() => changes)}
    >
      <TextField name="notes" kind="notes" label={t('doctorSaid')} />
    </FormPage>
  );
};

NotesForm.propTypes = {
  appointment: appointmentShape.isRequired,
  details: detailsShape.isRequired,
};

export const NotesFormPage = () => <WithDetails form={NotesForm} />;
