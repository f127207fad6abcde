import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { chosenVariation } from '../../rules/medicineForm/variation';
import { Labelled } from '../../widgets';
import { CountField } from './CountField';

export const AmountField = () => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();

  return chosenVariation(values) === 'none' ? (
    <CountField name="amount" label={t('amount')} next="remainingDoses" />
  ) : (
    <Labelled label={t('amount')} hint={t('amountVaries')} />
  );
};
