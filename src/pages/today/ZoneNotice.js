import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ReminderActions } from '../../actions/ReminderActions';
import { selectZoneChanged } from '../../selectors/reminders';
import { Button, Notice } from '../../widgets';

export const ZoneNotice = () => {
  const { t } = useTranslation('today');
  const dispatch = useDispatch();
  const zoneChanged = useSelector(selectZoneChanged);
  if (!zoneChanged) return null;

  return (
    <Notice kind="info" text={t('zoneChanged')}>
      <Button
        label={t('understood')}
        onPress={() => dispatch(ReminderActions.dismissZoneChange())}
      />
    </Notice>
  );
};
