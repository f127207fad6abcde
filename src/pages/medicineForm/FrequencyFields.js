import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { formatWeekday } from '../../localization/dateText';
import { capitalize, optionsFrom } from '../../localization/words';
import { WEEKDAYS } from '../../rules/dates';
import {
  COMMON_KINDS,
  HOUR_INTERVALS,
  OTHER_KINDS,
  chosenKind,
  countsFromStart,
} from '../../rules/medicineForm/frequency';
import { ChoiceField, PickerField, TextField } from '../../widgets';
import { useFreshStart } from './useFreshStart';

export const FrequencyFields = () => {
  const { t } = useTranslation('medicineForm');
  const { values } = useFormikContext();
  const choose = useFreshStart();
  const kind = chosenKind(values);
  const kindOptions = kinds => optionsFrom(kinds, each => t(`kinds.${each}`));
  const hourOptions = optionsFrom(HOUR_INTERVALS, hours =>
    t('medicines:frequency.everyHours', { hours })
  );

  return (
    <>
      <ChoiceField
        name="days"
        onChange={choose}
        label={t('days')}
        options={kindOptions([...COMMON_KINDS, 'other'])}
      />
      {values.days === 'other' && (
        <ChoiceField
          name="otherKind"
          onChange={choose}
          label={t('otherKind')}
          options={kindOptions(OTHER_KINDS)}
        />
      )}
      {kind === 'weekdays' && (
        <ChoiceField
          name="weekdays"
          label={t('weekdays')}
          options={optionsFrom(WEEKDAYS, day => capitalize(formatWeekday(day)))}
        />
      )}
      {kind === 'everyDays' && <TextField name="everyDays" kind="whole" label={t('everyDays')} />}
      {kind === 'monthDays' && (
        <TextField name="monthDays" kind="exact" label={t('monthDays')} hint={t('monthDaysHint')} />
      )}
      {kind === 'cycle' && (
        <>
          <TextField name="daysOn" kind="whole" label={t('daysOn')} next="daysOff" />
          <TextField name="daysOff" kind="whole" label={t('daysOff')} />
        </>
      )}
      {kind === 'everyHours' && (
        <>
          <ChoiceField name="everyHours" label={t('everyHours')} options={hourOptions} />
          <TextField name="courseDays" kind="whole" label={t('courseDays')} hint={t('noEndHint')} />
          <PickerField name="firstTime" mode="time" label={t('firstTime')} />
        </>
      )}
      {countsFromStart(values) && (
        <PickerField name="startDate" mode="date" label={t('startDate')} />
      )}
    </>
  );
};
