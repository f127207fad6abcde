import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectHoyAppointments } from '../../selectors/appointments';
import { Card } from '../../widgets';
import { AppointmentRow } from './AppointmentRow';

export const NextAppointmentCard = () => {
  const { t } = useTranslation('appointments');
  const appointments = useSelector(selectHoyAppointments);
  if (appointments.length === 0) return null;

  return (
    <Card icon="calendar-month" title={t('next', { count: appointments.length })}>
      {appointments.map(appointment => (
        <AppointmentRow key={appointment.id} appointment={appointment} />
      ))}
    </Card>
  );
};
