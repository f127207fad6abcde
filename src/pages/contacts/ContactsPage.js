import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { CONTACT_GROUPS, shownPhone } from '../../rules/contacts';
import { selectContacts } from '../../selectors/contacts';
import { IconText, ListPage, ListRow } from '../../widgets';

export const ContactsPage = () => {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const contacts = useSelector(selectContacts);
  const sections = CONTACT_GROUPS.map(group => ({
    title: t(`groups.${group}`),
    data: contacts.filter(contact => contact.group === group),
  }));

  const renderRow = contact => (
    <ListRow
      title={contact.name}
      lines={[shownPhone(contact), contact.isEmergency && t('isEmergency')]}
      onPress={() => navigation.navigate(ROUTES.CONTACT, { id: contact.id })}
    >
      {contact.phoneError && (
        <IconText icon="alert-circle" tone="error">
          {t('checkPhone')}
        </IconText>
      )}
    </ListRow>
  );

  return (
    <ListPage
      isRoot
      title={t('tabs.contacts')}
      sections={sections}
      renderRow={renderRow}
      drawing="contacts"
      emptyText={t('empty')}
      addLabel={t('add')}
      onAdd={() => navigation.navigate(ROUTES.CONTACT_FORM)}
    />
  );
};
