import { useTranslation } from 'react-i18next';

import { AppointmentActions } from '../../actions/AppointmentActions';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { titleOf } from '../../localization/appointmentText';
import { ROUTES } from '../../routes';
import { selectAppointment } from '../../selectors/appointments';
import { Page } from '../../widgets';
import { ReportButton } from '../medicines/ReportButton';
import { RecordButtons } from '../records/RecordButtons';
import { DetailsCards } from './DetailsCards';
import { WhenCard } from './WhenCard';
import { WhereCard } from './WhereCard';

export const AppointmentPage = () => {
  const { t } = useTranslation('appointments');
  const appointment = useRouteRecord(selectAppointment);
  const { id, professional, reason } = appointment;

  return (
    <Page title={titleOf(appointment)} subtitle={professional && reason}>
      <WhenCard appointment={appointment} />
      <WhereCard appointment={appointment} />
      <DetailsCards id={id} />
      <ReportButton appointmentId={id} />
      <RecordButtons
        id={id}
        formRoute={ROUTES.APPOINTMENT_FORM}
        deletion={{
          title: t('deleteTitle'),
          message: t('deleteMessage'),
          action: AppointmentActions.remove(id),
        }}
      />
    </Page>
  );
};
