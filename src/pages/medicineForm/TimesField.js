import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../localization/dateText';
import { optionsFrom } from '../../localization/words';
import { unique } from '../../rules/lists';
import { picksTimes } from '../../rules/medicineForm/frequency';
import { Button, ChoiceField, useAsk, usePicker } from '../../widgets';

const COMMON_TIMES = ['08:00', '14:00', '20:00', '22:00'];

export const TimesField = () => {
  const { t } = useTranslation('medicineForm');
  const { values, setFieldValue } = useFormikContext();
  const pick = usePicker();
  const ask = useAsk();
  // An unticked time stays on offer, so that the list does not move under the finger.
  const [ownTimes, setOwnTimes] = useState(values.times);
  if (!picksTimes(values)) return null;

  const addTime = async () => {
    const time = await pick({ title: t('otherTime'), mode: 'time' });
    if (values.times.includes(time)) {
      await ask({ title: t('repeatedTime'), closeLabel: t('understood') });
    } else if (time) {
      setOwnTimes([...ownTimes, time]);
      setFieldValue('times', [...values.times, time]);
    }
  };

  const offered = unique([...COMMON_TIMES, ...ownTimes]).sort();
  return (
    <ChoiceField name="times" label={t('times')} options={optionsFrom(offered, formatTime)}>
      <Button icon="clock-plus-outline" label={t('otherTime')} onPress={addTime} />
    </ChoiceField>
  );
};
