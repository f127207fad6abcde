import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRouteRecord } from '../../hooks/useRouteRecord';
import { optionsFrom } from '../../localization/words';
import { FORMS } from '../../rules/amounts';
import { emptyMedicineForm, medicineToForm } from '../../rules/medicineForm/formValues';
import { readMedicineForm } from '../../rules/medicineForm/readMedicineForm';
import { selectMedicine } from '../../selectors/medicines';
import { selectToday } from '../../selectors/status';
import { FormPage, SelectField, TextField } from '../../widgets';
import { AmountField } from './AmountField';
import { FrequencyFields } from './FrequencyFields';
import { LowStockField } from './LowStockField';
import { MoreOptions } from './MoreOptions';
import { ReadBack } from './ReadBack';
import { StockField } from './StockField';
import { TimesField } from './TimesField';
import { useSaveMedicine } from './useSaveMedicine';
import { VariationFields } from './VariationFields';

export const MedicineFormPage = () => {
  const { t } = useTranslation('medicineForm');
  const today = useSelector(selectToday);
  const medicine = useRouteRecord(selectMedicine);
  const [opened] = useState(() => (medicine ? medicineToForm(medicine) : emptyMedicineForm(today)));
  const save = useSaveMedicine(medicine);

  return (
    <FormPage
      title={medicine ? t('editTitle') : t('newTitle')}
      initialValues={opened}
      read={readMedicineForm}
      onSave={(draft, values) =>
        save(draft, { recounted: values.remainingDoses !== opened.remainingDoses })
      }
    >
      <TextField name="name" kind="exact" label={t('name')} next="strength" />
      <TextField
        name="strength"
        kind="exact"
        label={t('strength')}
        hint={t('strengthHint')}
        autoCapitalize="none"
        next="amount"
      />
      <SelectField
        name="form"
        label={t('form')}
        options={optionsFrom(FORMS, form => t(`forms.${form}`))}
      />
      <AmountField />
      <StockField />
      <LowStockField />
      <FrequencyFields />
      <TimesField />
      <VariationFields />
      <MoreOptions />
      <ReadBack medicine={medicine} />
    </FormPage>
  );
};
