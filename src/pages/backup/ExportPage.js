import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BackupActions } from '../../actions/BackupActions';
import { useAttempt } from '../../hooks/useAttempt';
import { AppText, Button, Notice, Page, useWait } from '../../widgets';
import { useLastExport } from './useLastExport';

export const ExportPage = () => {
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const wait = useWait();
  const lastExport = useLastExport();

  const exportAll = async () => {
    const zip = await wait(t('packing'), onProgress => dispatch(BackupActions.pack(onProgress)));
    await dispatch(BackupActions.share(zip));
  };

  return (
    <Page title={t('title')} subtitle={lastExport}>
      <AppText>{t('why')}</AppText>
      <Notice text={t('notEncrypted')} />
      <Button
        kind="main"
        icon="export-variant"
        label={t('export')}
        onPress={() => attempt(exportAll(), 'export_failed')}
      />
    </Page>
  );
};
