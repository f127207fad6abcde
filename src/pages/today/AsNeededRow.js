import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { DoseActions } from '../../actions/DoseActions';
import { formatDayAndTime } from '../../localization/dateText';
import { wallClockOf } from '../../rules/dates';
import { selectLastTakenAt, selectMarkedToday } from '../../selectors/doses';
import { selectToday } from '../../selectors/status';
import { medicineShape } from '../../shapes';
import { AppText, Button, CardSection } from '../../widgets';
import { DoseStatus } from '../doses/DoseStatus';
import { MedicineAtHand } from './MedicineAtHand';

export const AsNeededRow = ({ medicine }) => {
  const { t } = useTranslation('today', { keyPrefix: 'asNeeded' });
  const dispatch = useDispatch();
  const { id, name, strength, form, dosesPerIntake } = medicine;
  const today = useSelector(selectToday);
  const lastTakenAt = useSelector(state => selectLastTakenAt(state, id));
  const markedToday = useSelector(state => selectMarkedToday(state, id), shallowEqual);

  return (
    <CardSection>
      <MedicineAtHand medicine={medicine} dose={{ strength, form, amount: dosesPerIntake }} />
      <AppText variant="strong">
        {lastTakenAt
          ? t('last', { when: formatDayAndTime(wallClockOf(lastTakenAt), today) })
          : t('none')}
      </AppText>
      <Button
        icon="plus"
        label={t('record')}
        about={name}
        onPress={() => dispatch(DoseActions.takeAsNeeded(id))}
      />
      {markedToday
        .filter(dose => dose.asNeeded)
        .map(dose => (
          <DoseStatus key={dose.id} dose={dose} name={name} />
        ))}
    </CardSection>
  );
};

AsNeededRow.propTypes = {
  medicine: medicineShape.isRequired,
};
