import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ReminderActions } from '../../actions/ReminderActions';
import { useLoaded } from '../../hooks/useLoaded';
import { selectScheduledAlerts } from '../../selectors/reminders';
import { Notice } from '../../widgets';
import { PhoneSettingsButton } from './PhoneSettingsButton';

const checkBattery = ReminderActions.isBatteryLimited();

/** Checked again after each sync, which is what follows a return from the phone's settings. */
export const BatteryNotice = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'alerts' });
  const { value: isLimited } = useLoaded(checkBattery, useSelector(selectScheduledAlerts));
  if (!isLimited) return null;

  return (
    <Notice kind="info" text={t('battery')}>
      <PhoneSettingsButton page="battery" label={t('openBattery')} />
    </Notice>
  );
};
