import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../routes';
import { Page } from '../../widgets';
import { SosButton } from '../sos/SosButton';
import { MenuCard } from './MenuCard';

export const MorePage = () => {
  const { t } = useTranslation();

  return (
    <Page isRoot title={t('tabs.more')}>
      <SosButton />
      <MenuCard
        items={[
          { route: ROUTES.MEDICAL_CARD, icon: 'medical-bag', title: t('medicalCard:title') },
          { route: ROUTES.PRESCRIPTIONS, icon: 'note-plus', title: t('prescriptions:title') },
          { route: ROUTES.JOBS, icon: 'hammer-wrench', title: t('jobs:title') },
          { route: ROUTES.SETTINGS, icon: 'cog', title: t('settings:title') },
        ]}
      />
    </Page>
  );
};
