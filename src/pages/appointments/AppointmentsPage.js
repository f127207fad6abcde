import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectComingAppointments, selectPastAppointments } from '../../selectors/appointments';
import { ListPage } from '../../widgets';
import { AppointmentRow } from './AppointmentRow';

export const AppointmentsPage = () => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const sections = [
    { title: t('coming'), data: useSelector(selectComingAppointments) },
    { title: t('past'), data: useSelector(selectPastAppointments) },
  ];

  return (
    <ListPage
      isRoot
      title={t('tabs.appointments')}
      sections={sections}
      renderRow={appointment => <AppointmentRow appointment={appointment} />}
      drawing="appointments"
      emptyText={t('empty')}
      addLabel={t('add')}
      onAdd={() => navigation.navigate(ROUTES.APPOINTMENT_FORM)}
    />
  );
};
