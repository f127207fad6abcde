import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatList } from '../../localization/words';
import { ROUTES } from '../../routes';
import { selectEmergencyNumbers } from '../../selectors/emergencyNumbers';
import { selectProfile } from '../../selectors/profile';
import { selectAlertStatus } from '../../selectors/reminders';
import { Page } from '../../widgets';
import { useLastExport } from '../backup/useLastExport';
import { MenuCard } from '../more/MenuCard';

const item = (route, icon, title, detail) => ({ route, icon, title, detail });

export const SettingsPage = () => {
  const { t } = useTranslation('settings');
  const { fullName, region, textScale } = useSelector(selectProfile);
  const alertStatus = useSelector(selectAlertStatus);
  const numbers = useSelector(selectEmergencyNumbers).map(({ number }) => number);
  const lastExport = useLastExport();
  const textSize = t('appearance.percent', { percent: textScale });

  return (
    <Page title={t('title')}>
      <MenuCard
        items={[
          item(ROUTES.APPEARANCE, 'format-size', t('appearance.title'), textSize),
          item(ROUTES.ALERT_SETTINGS, 'bell', t('alerts.title'), t(`alerts.status.${alertStatus}`)),
        ]}
      />
      <MenuCard
        items={[
          item(ROUTES.PROFILE_FORM, 'account', t('profile:title'), fullName),
          item(ROUTES.REGION_FORM, 'earth', t('profile:region'), t(`profile:regions.${region}`)),
          item(ROUTES.SOS, 'ambulance', t('sos:numbers'), formatList(numbers)),
        ]}
      />
      <MenuCard
        items={[
          item(ROUTES.EXPORT, 'export-variant', t('backup:title'), lastExport),
          item(ROUTES.RESTORE_HELP, 'backup-restore', t('backup:help.title')),
          item(ROUTES.ERASE, 'delete', t('backup:erase.title')),
        ]}
      />
      <MenuCard items={[item(ROUTES.ABOUT, 'information', t('profile:about'))]} />
    </Page>
  );
};
