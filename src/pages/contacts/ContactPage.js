import { useTranslation } from 'react-i18next';

import { ContactActions } from '../../actions/ContactActions';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { joinFacts } from '../../localization/words';
import { ROUTES } from '../../routes';
import { selectContact } from '../../selectors/contacts';
import { Card, CardSection, NotesCard, Page } from '../../widgets';
import { RecordButtons } from '../records/RecordButtons';
import { HandOffButtons } from './HandOffButtons';
import { PhoneSummary } from './PhoneSummary';

export const ContactPage = () => {
  const { t } = useTranslation('contacts');
  const contact = useRouteRecord(selectContact);
  const { id, name, group, isEmergency, phoneE164, notes } = contact;

  return (
    <Page
      title={name}
      subtitle={joinFacts([t(`groups.${group}`), isEmergency && t('isEmergency')])}
    >
      <Card icon="phone" title={t('phone')}>
        <CardSection>
          <PhoneSummary phone={contact} />
          {phoneE164 && <HandOffButtons contact={contact} />}
        </CardSection>
      </Card>
      {notes && <NotesCard notes={notes} />}
      <RecordButtons
        id={id}
        formRoute={ROUTES.CONTACT_FORM}
        deletion={{
          title: t('deleteQuestion', { name }),
          message: t('deleteMessage'),
          action: ContactActions.remove(id),
        }}
      />
    </Page>
  );
};
