import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMedicineName } from '../../localization/medicineText';
import { OTHER_MEDICINE } from '../../rules/prescriptions';
import { selectMedicines } from '../../selectors/medicines';
import { SelectField, TextField } from '../../widgets';

/** One of the person's medicines, or any other by name. */
export const MedicineFields = () => {
  const { t } = useTranslation('prescriptions');
  const { values } = useFormikContext();
  const medicines = useSelector(selectMedicines);
  const options = [
    ...medicines.map(medicine => ({ value: medicine.id, label: formatMedicineName(medicine) })),
    { value: OTHER_MEDICINE, label: t('otherMedicine') },
  ];

  return (
    <>
      {medicines.length > 0 && (
        <SelectField name="medicineId" label={t('medicine')} options={options} />
      )}
      {values.medicineId === OTHER_MEDICINE && (
        <TextField name="medicineText" kind="exact" label={t('medicineText')} />
      )}
    </>
  );
};
