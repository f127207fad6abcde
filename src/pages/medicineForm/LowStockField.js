import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CountField } from './CountField';

/** Only asked of someone who counts their stock. */
export const LowStockField = () => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  if (values.remainingDoses === '' && values.lowStockAt === '') return null;

  return <CountField name="lowStockAt" label={t('lowStockAt')} hintKey="lowStockHint" />;
};
