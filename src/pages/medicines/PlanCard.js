import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { MedicineActions } from '../../actions/MedicineActions';
import { describePlan } from '../../localization/medicineText';
import { ROUTES } from '../../routes';
import { wantsAlerts } from '../../rules/doseAlerts';
import { selectToday } from '../../selectors/status';
import { medicineShape } from '../../shapes';
import { AppText, Button, ButtonRow, Card, CardSection, Lines, useAsk } from '../../widgets';
import { AlertsOffLabel } from './AlertsOffLabel';

export const PlanCard = ({ medicine }) => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const today = useSelector(selectToday);
  const { id, name, active, notes } = medicine;
  const [frequency, ...details] = describePlan(medicine, today);

  /** A stray tap must not stop a medicine's reminders. */
  const pause = async () => {
    const isConfirmed = await ask({
      title: t('pauseQuestion', { name }),
      paragraphs: [t('pauseMessage')],
      answers: [{ kind: 'main', label: t('pause') }],
    });
    if (isConfirmed) await dispatch(MedicineActions.pause(id));
  };

  return (
    <Card icon="clock-outline" title={t('plan.title')}>
      <CardSection>
        <AppText variant="heading">{frequency}</AppText>
        <Lines lines={details} />
        <Lines
          tone="soft"
          lines={[notes, wantsAlerts(medicine, today) ? t('remindersOn') : t('remindersOff')]}
        />
        <AlertsOffLabel medicine={medicine} />
        <ButtonRow>
          <Button
            icon="pencil-outline"
            label={t('edit')}
            onPress={() => navigation.navigate(ROUTES.MEDICINE_FORM, { id })}
          />
          {active ? (
            <Button icon="pause" label={t('pause')} onPress={pause} />
          ) : (
            <Button
              kind="main"
              icon="play"
              label={t('resume')}
              onPress={() => dispatch(MedicineActions.resume(id))}
            />
          )}
        </ButtonRow>
      </CardSection>
    </Card>
  );
};

PlanCard.propTypes = {
  medicine: medicineShape.isRequired,
};
