import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ReminderActions } from '../../actions/ReminderActions';
import { useAttempt } from '../../hooks/useAttempt';
import { selectAlertStatus, selectPermissionAsked } from '../../selectors/reminders';
import { Button, Notice } from '../../widgets';

export const AlertTroubleNotice = () => {
  const { t } = useTranslation('alerts');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const status = useSelector(selectAlertStatus);
  const wasAsked = useSelector(selectPermissionAsked);
  if (status === 'granted') return null;

  return (
    <Notice text={t(`trouble.${status}`)}>
      <Button
        label={status === 'denied' && !wasAsked ? t('mend.unasked') : t(`mend.${status}`)}
        onPress={() => attempt(dispatch(ReminderActions.mend()), 'settings_failed')}
      />
    </Notice>
  );
};
