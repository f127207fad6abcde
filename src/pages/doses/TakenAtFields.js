import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { isTaken } from '../../rules/marking';
import { PickerField } from '../../widgets';

export const TakenAtFields = () => {
  const { t } = useTranslation('doses');
  const { values } = useFormikContext();
  if (!isTaken(values)) return null;

  return (
    <>
      <PickerField name="time" mode="time" label={t('correction.time')} />
      <PickerField name="date" mode="date" label={t('correction.date')} />
    </>
  );
};
