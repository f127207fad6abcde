import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDay } from '../../localization/dateText';
import { selectAlertsReadyUntil } from '../../selectors/reminders';
import { selectToday } from '../../selectors/status';
import { Card, CardSection, Lines } from '../../widgets';
import { PhoneSettingsButton } from './PhoneSettingsButton';

export const AlertStatusCard = () => {
  const { t } = useTranslation('settings');
  const today = useSelector(selectToday);
  const readyUntil = useSelector(selectAlertsReadyUntil);
  const lines = readyUntil
    ? [t('alerts.readyUntil', { date: formatDay(readyUntil, today) }), t('alerts.renewed')]
    : [t('alerts.nonePlanned')];

  return (
    <Card icon="bell-check" title={t('alerts.status.granted')}>
      <CardSection>
        <Lines lines={lines} />
        <PhoneSettingsButton page="alerts" label={t('openSettings')} />
      </CardSection>
    </Card>
  );
};
