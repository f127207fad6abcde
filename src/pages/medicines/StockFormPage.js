import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MedicineActions } from '../../actions/MedicineActions';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { describeStock, formatMedicineName } from '../../localization/medicineText';
import { countToText, parseStock } from '../../rules/amounts';
import { readFields } from '../../rules/fields';
import { selectMedicine } from '../../selectors/medicines';
import { FormPage, Summary } from '../../widgets';
import { StockField } from '../medicineForm/StockField';

const read = ({ remainingDoses, form }) =>
  readFields({ remainingDoses: parseStock(remainingDoses, form) });

export const StockFormPage = () => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const medicine = useRouteRecord(selectMedicine);

  return (
    <FormPage
      title={t('stock.adjust')}
      initialValues={{ form: medicine.form, remainingDoses: countToText(medicine.remainingDoses) }}
      read={read}
      onSave={({ remainingDoses }) =>
        dispatch(MedicineActions.recount(medicine.id, remainingDoses))
      }
    >
      <Summary title={formatMedicineName(medicine)} lines={[describeStock(medicine)]} />
      <StockField />
    </FormPage>
  );
};
