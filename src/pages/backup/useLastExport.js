import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../localization/dateText';
import { dateOf } from '../../rules/dates';
import { selectProfile } from '../../selectors/profile';

/** When the last copy was made, in words. */
export const useLastExport = () => {
  const { t } = useTranslation('backup');
  const { lastExportAt } = useSelector(selectProfile);
  return lastExportAt ? t('last', { date: formatDate(dateOf(lastExportAt)) }) : t('never');
};
