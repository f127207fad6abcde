import { useFormikContext } from 'formik';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { countsFromStart } from '../../rules/medicineForm/frequency';
import { STEP_COUNT, stepField, stepIndexes } from '../../rules/medicineForm/variation';
import { Button, ButtonRow, PickerField, TextField } from '../../widgets';
import { CountField } from './CountField';

export const StepFields = () => {
  const { t } = useTranslation('medicineForm');
  const { values, setFieldValue } = useFormikContext();
  const { stepCount } = values;
  const setCount = count => setFieldValue('stepCount', count);

  return (
    <>
      {!countsFromStart(values) && (
        <PickerField name="startDate" mode="date" label={t('startDate')} />
      )}
      {stepIndexes(values).map(index => (
        <Fragment key={index}>
          <CountField
            name={stepField(index, 'amount')}
            label={t('stepAmount', { number: index + 1 })}
            next={stepField(index, 'days')}
          />
          <TextField
            name={stepField(index, 'days')}
            kind="whole"
            label={t('stepDays', { number: index + 1 })}
            hint={index === stepCount - 1 ? t('noEndHint') : null}
          />
        </Fragment>
      ))}
      <ButtonRow>
        {stepCount < STEP_COUNT.most && (
          <Button icon="plus" label={t('addStep')} onPress={() => setCount(stepCount + 1)} />
        )}
        {stepCount > STEP_COUNT.least && (
          <Button label={t('removeStep')} onPress={() => setCount(stepCount - 1)} />
        )}
      </ButtonRow>
    </>
  );
};
