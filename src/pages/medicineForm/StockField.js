import { useTranslation } from 'react-i18next';

import { CountField } from './CountField';

export const StockField = () => {
  const { t } = useTranslation('medicineForm');
  return <CountField name="remainingDoses" label={t('stock')} hintKey="stockHint" />;
};
