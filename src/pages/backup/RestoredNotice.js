import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BackupActions } from '../../actions/BackupActions';
import { selectRestored } from '../../selectors/reminders';
import { AppText, Button, Notice, useAnnouncement } from '../../widgets';

export const RestoredNotice = () => {
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const restored = useSelector(selectRestored);
  useAnnouncement(restored && t('restored.title'));
  if (!restored) return null;

  return (
    <Notice kind="success" text={t('restored.title')}>
      {restored.missingCount > 0 && (
        <AppText>{t('missing', { count: restored.missingCount })}</AppText>
      )}
      <AppText variant="strong">{t('restored.laterMarks')}</AppText>
      <AppText>{t('restored.oldPhone')}</AppText>
      <Button label={t('understood')} onPress={() => dispatch(BackupActions.dismissRestored())} />
    </Notice>
  );
};
