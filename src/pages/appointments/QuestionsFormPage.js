import { useTranslation } from 'react-i18next';

import { questionsToForm, readQuestions } from '../../rules/appointmentForm';
import { appointmentShape, detailsShape } from '../../shapes';
import { newId } from '../../utilities/newId';
import { FormPage } from '../../widgets';
import { QuestionFields } from './QuestionFields';
import { useSaveDetails } from './useSaveDetails';
import { WithDetails } from './WithDetails';

const QuestionsForm = ({ appointment, details: { questions } }) => {
  const { t } = useTranslation('appointments');
  const saveDetails = useSaveDetails(appointment.id);

  return (
    <FormPage
      title={t('questions.title')}
      initialValues={questionsToForm(
        questions.length > 0 ? questions : [{ id: newId(), asked: false, text: '' }]
      )}
      read={readQuestions}
      onSave={changes => saveDetails(() => changes)}
    >
      <QuestionFields />
    </FormPage>
  );
};

QuestionsForm.propTypes = {
  appointment: appointmentShape.isRequired,
  details: detailsShape.isRequired,
};

export const QuestionsFormPage = () => <WithDetails form={QuestionsForm} />;
