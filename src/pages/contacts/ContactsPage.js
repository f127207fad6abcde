import { useTranslation } from 'react-i18next';

import { Drawing, Heading, Page } from '../../widgets';

export const ContactsPage = () => {
  const { t } = useTranslation('contacts');

  return (
    <Page isRoot title={t('tabs.contacts')}>
      <Drawing name="contacts" />
      <Heading centered>{t('empty')}</Heading>
    </Page>
  );
};
