import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { useDraftFiles } from '../../hooks/useDraftFiles';
import { chosenKind, countsFromStart } from '../../rules/medicineForm/frequency';
import { picksEndDate } from '../../rules/medicineForm/readMedicineForm';
import { chosenVariation } from '../../rules/medicineForm/variation';
import { Fold, PickerField, SwitchField, TextField } from '../../widgets';
import { PhotoField } from './PhotoField';

export const MoreOptions = () => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  const startIsAbove = countsFromStart(values) || chosenVariation(values) === 'step';
  useDraftFiles(values.photo ? [values.photo] : []);

  return (
    <Fold label={t('moreOptions')} fields={['endDate', 'notes']}>
      {chosenKind(values) !== 'asNeeded' && (
        <SwitchField name="remindersOn" label={t('remindersOn')} />
      )}
      {!startIsAbove && <PickerField name="startDate" mode="date" label={t('startDate')} />}
      {picksEndDate(values) && (
        <PickerField name="endDate" mode="date" label={t('endDate')} isOptional />
      )}
      <TextField name="notes" kind="notes" label={t('notes')} />
      <PhotoField />
    </Fold>
  );
};
