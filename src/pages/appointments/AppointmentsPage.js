import { useTranslation } from 'react-i18next';

import { Drawing, Heading, Page } from '../../widgets';

export const AppointmentsPage = () => {
  const { t } = useTranslation('appointments');

  return (
    <Page isRoot title={t('tabs.appointments')}>
      <Drawing name="appointments" />
      <Heading centered>{t('empty')}</Heading>
    </Page>
  );
};
