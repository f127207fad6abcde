import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BackupActions } from '../../actions/BackupActions';
import { useAttempt } from '../../hooks/useAttempt';
import { formatMonth } from '../../localization/dateText';
import { formatList } from '../../localization/words';
import { AppText, Button, Notice, Page, useAsk, useWait } from '../../widgets';
import { useLastExport } from './useLastExport';

export const ExportPage = () => {
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const ask = useAsk();
  const wait = useWait();
  const lastExport = useLastExport();

  const confirmGaps = months =>
    months.length === 0 ||
    ask({
      title: t('gaps.title'),
      paragraphs: [t('gaps.message', { months: formatList(months.map(formatMonth)) })],
      answers: [{ label: t('gaps.confirm') }],
    });

  const askIfSent = () =>
    ask({ title: t('wasSent'), answers: [{ kind: 'main', label: t('yes') }], closeLabel: t('no') });

  const exportAll = async () => {
    const zip = await wait(t('packing'), onProgress => dispatch(BackupActions.pack(onProgress)));
    if (await confirmGaps(zip.unreadableMonths))
      await dispatch(BackupActions.share(zip, askIfSent));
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
