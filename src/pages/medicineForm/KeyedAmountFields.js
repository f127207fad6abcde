import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { formatAtTime, formatWeekday } from '../../localization/dateText';
import { amountField, amountKeys } from '../../rules/medicineForm/variation';
import { Notice } from '../../widgets';
import { CountField } from './CountField';

/** One amount for each chosen time, or for each chosen weekday. */
export const KeyedAmountFields = () => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  const keys = amountKeys(values);
  if (keys.length === 0) return <Notice kind="info" text={t('timesFirst')} />;

  const labelOf = key =>
    values.variesBy === 'time'
      ? t('amountAt', { at: formatAtTime(key) })
      : t('amountOn', { weekday: formatWeekday(key) });

  return keys.map(key => <CountField key={key} name={amountField(key)} label={labelOf(key)} />);
};
