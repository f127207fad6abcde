import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ProfileActions } from '../../actions/ProfileActions';
import { ReminderActions } from '../../actions/ReminderActions';
import { useAttempt } from '../../hooks/useAttempt';
import { selectProfile } from '../../selectors/profile';
import { selectAlertsAreOff } from '../../selectors/reminders';
import { Button, Page, SwitchRow, useAsk } from '../../widgets';
import { AlertTroubleNotice } from '../today/AlertTroubleNotice';
import { AlertStatusCard } from './AlertStatusCard';
import { BatteryNotice } from './BatteryNotice';

const SWITCHES = ['reminderSound', 'followUps', 'hideNames'];

export const AlertSettingsPage = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const ask = useAsk();
  const profile = useSelector(selectProfile);
  const alertsAreOff = useSelector(selectAlertsAreOff);

  const sendTest = async () => {
    await dispatch(ReminderActions.sendTest());
    await ask({
      title: t('alerts.testSent'),
      paragraphs: [t('alerts.testHint')],
      closeLabel: t('understood'),
    });
  };

  return (
    <Page title={t('alerts.title')}>
      <AlertTroubleNotice />
      {!alertsAreOff && <AlertStatusCard />}
      <Button
        kind="main"
        icon="bell-ring"
        label={t('alerts.test')}
        onPress={() => attempt(sendTest(), 'alerts_off')}
      />
      {SWITCHES.map(name => (
        <SwitchRow
          key={name}
          label={t(`alerts.${name}`)}
          value={profile[name]}
          onChange={value => dispatch(ProfileActions.updateAlertSettings({ [name]: value }))}
        />
      ))}
      <BatteryNotice />
    </Page>
  );
};
