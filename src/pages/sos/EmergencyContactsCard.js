import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectEmergencyContacts } from '../../selectors/contacts';
import { AppText, Card, CardSection } from '../../widgets';
import { PhoneSummary } from '../contacts/PhoneSummary';
import { CallNowButton } from './CallNowButton';

export const EmergencyContactsCard = () => {
  const { t } = useTranslation('sos');
  const contacts = useSelector(selectEmergencyContacts);

  return (
    <Card icon="account-heart" title={t('medicalCard:sections.contacts')}>
      {contacts.length === 0 && (
        <CardSection>
          <AppText tone="soft">{t('noContacts')}</AppText>
        </CardSection>
      )}
      {contacts.map(contact => (
        <CardSection key={contact.id}>
          <AppText variant="heading">{contact.name}</AppText>
          <PhoneSummary phone={contact} />
          {contact.phoneE164 && <CallNowButton number={contact.phoneE164} about={contact.name} />}
        </CardSection>
      ))}
    </Card>
  );
};
