import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DoseActions } from '../../actions/DoseActions';
import { useDevice } from '../../context/DeviceContext';
import { useAttempt } from '../../hooks/useAttempt';
import { formatDayAndTime } from '../../localization/dateText';
import { describeAmount } from '../../localization/doseText';
import { capitalize, optionsFrom } from '../../localization/words';
import { correctionToForm, readCorrectionForm, statusesFor } from '../../rules/correctionForm';
import { selectToday } from '../../selectors/status';
import { ChoiceField, FormPage, Summary } from '../../widgets';
import { TakenAtFields } from './TakenAtFields';

export const CorrectionPage = () => {
  const { t } = useTranslation('doses');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const { clock, screenReader } = useDevice();
  const { dose, name } = useRoute().params;
  const today = useSelector(selectToday);
  const labelOf = status => t(`status.${status}`, { context: dose.asNeeded && 'asNeeded' });

  const save = async correction => {
    await dispatch(DoseActions.correct([dose.id], correction));
    screenReader.announce(t('correction.saved'));
  };

  return (
    <FormPage
      title={t('correction.title')}
      initialValues={correctionToForm(dose, clock.now())}
      read={values => readCorrectionForm(values, clock.now())}
      onSave={correction => attempt(save(correction), 'unreadable_records')}
    >
      <Summary
        title={name}
        lines={[describeAmount(dose), capitalize(formatDayAndTime(dose, today))]}
      />
      <ChoiceField
        name="status"
        label={t('correction.status')}
        options={optionsFrom(statusesFor(dose), labelOf)}
      />
      <TakenAtFields />
    </FormPage>
  );
};
