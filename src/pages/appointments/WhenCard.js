import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppointmentActions } from '../../actions/AppointmentActions';
import { useAttempt } from '../../hooks/useAttempt';
import { describeDay, describeTime } from '../../localization/appointmentText';
import { selectToday } from '../../selectors/status';
import { appointmentShape } from '../../shapes';
import { Button, Card, CardSection, Summary, useAsk } from '../../widgets';

export const WhenCard = ({ appointment }) => {
  const { t } = useTranslation('appointments');
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const ask = useAsk();
  const today = useSelector(selectToday);

  const addToCalendar = async () => {
    await dispatch(AppointmentActions.addToCalendar(appointment.id));
    await ask({ title: t('calendar.done'), closeLabel: t('understood') });
  };

  return (
    <Card icon="calendar-month" title={t('when')}>
      <CardSection>
        <Summary title={describeDay(appointment, today)} lines={[describeTime(appointment)]} />
        <Button
          icon={appointment.calendarEventId ? 'calendar-check' : 'calendar-plus'}
          label={appointment.calendarEventId ? t('calendar.update') : t('calendar.add')}
          onPress={() => attempt(addToCalendar(), 'calendar_failed')}
        />
      </CardSection>
    </Card>
  );
};

WhenCard.propTypes = {
  appointment: appointmentShape.isRequired,
};
