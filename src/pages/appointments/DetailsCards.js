import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useAppointmentDetails } from '../../hooks/useAppointmentDetails';
import { ROUTES } from '../../routes';
import { applyAttachmentChanges } from '../../rules/appointments';
import { withChanges } from '../../rules/lists';
import { AppText, Button, Card, CardSection, Choice, NotesCard, Notice } from '../../widgets';
import { PhotosCard } from '../attachments/PhotosCard';
import { VoiceNotesCard } from '../attachments/VoiceNotesCard';
import { useSaveDetails } from './useSaveDetails';

/** What is used during the visit. Each change here is saved at once. */
export const DetailsCards = ({ id }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const saveDetails = useSaveDetails(id);
  const { details, failed } = useAppointmentDetails(id);
  if (failed) return <Notice text={t('unreadable')} />;
  if (!details) return null;

  const { questions, notes, attachments } = details;
  const writeNotes = () => navigation.navigate(ROUTES.NOTES_FORM, { id });
  const tick = question =>
    saveDetails(stored => ({
      questions: withChanges(stored.questions, question.id, { asked: !question.asked }),
    }));
  const saveAttachments = after =>
    saveDetails(stored => ({
      attachments: applyAttachmentChanges(stored.attachments, { before: attachments, after }),
    }));

  return (
    <>
      <Card icon="comment-question-outline" title={t('questions.title')}>
        <CardSection>
          {questions.length > 0 && <AppText tone="soft">{t('questions.hint')}</AppText>}
          {questions.map(question => (
            <Choice
              key={question.id}
              role="checkbox"
              label={question.text}
              isChosen={question.asked}
              onPress={() => tick(question)}
            />
          ))}
          <Button
            label={questions.length > 0 ? t('questions.edit') : t('questions.add')}
            onPress={() => navigation.navigate(ROUTES.QUESTIONS_FORM, { id })}
          />
        </CardSection>
      </Card>
      <NotesCard notes={notes}>
        <Button label={notes ? t('editNotes') : t('writeNotes')} onPress={writeNotes} />
      </NotesCard>
      <PhotosCard attachments={attachments} onChange={saveAttachments} />
      <VoiceNotesCard
        attachments={attachments}
        appointmentId={id}
        onChange={saveAttachments}
        onWriteInstead={writeNotes}
      />
    </>
  );
};

DetailsCards.propTypes = {
  id: PropTypes.string.isRequired,
};
