import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { BackupActions } from '../../actions/BackupActions';
import { useAttempt } from '../../hooks/useAttempt';
import { plainText } from '../../rules/fields';
import { AppText, FormPage, Notice, TextField } from '../../widgets';
import { useLastExport } from './useLastExport';

const read = ({ word }) =>
  plainText(word) === 'borrar' ? {} : { errors: { word: 'type_borrar' } };

export const ErasePage = () => {
  const { t } = useTranslation('backup', { keyPrefix: 'erase' });
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const lastExport = useLastExport();

  // Erasing starts the app afresh, so there is no page left to close when it is done.
  return (
    <FormPage
      title={t('title')}
      subtitle={lastExport}
      initialValues={{ word: '' }}
      read={read}
      saveLabel={t('title')}
      isDestructive
      onSave={() => attempt(dispatch(BackupActions.eraseAll()), 'erase_failed')}
      onDone={() => {}}
    >
      <Notice text={t('warning')} />
      <AppText>{t('remains')}</AppText>
      <TextField name="word" kind="exact" autoCapitalize="characters" label={t('word')} />
    </FormPage>
  );
};
