import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { optionsFrom } from '../../localization/words';
import { chosenKind } from '../../rules/medicineForm/frequency';
import { VARIATIONS } from '../../rules/medicineForm/variation';
import { ChoiceField, Fold } from '../../widgets';
import { KeyedAmountFields } from './KeyedAmountFields';
import { StepFields } from './StepFields';
import { useFreshStart } from './useFreshStart';

export const VariationFields = () => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  const choose = useFreshStart();
  const { variesBy } = values;
  if (chosenKind(values) === 'asNeeded') return null;

  return (
    <>
      <Fold label={t('varies')} startsOpen={variesBy !== 'none'}>
        <ChoiceField
          name="variesBy"
          onChange={choose}
          label={t('variesBy')}
          options={optionsFrom(VARIATIONS, by => t(`variations.${by}`))}
        />
      </Fold>
      {['time', 'weekday'].includes(variesBy) && <KeyedAmountFields />}
      {variesBy === 'step' && <StepFields />}
    </>
  );
};
