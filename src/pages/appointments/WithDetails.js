import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useAppointmentDetails } from '../../hooks/useAppointmentDetails';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { selectAppointment } from '../../selectors/appointments';
import { Notice, Page } from '../../widgets';

/** Holds a form back until the details are read, so that it can never save emptiness over them. */
export const WithDetails = ({ form: Form }) => {
  const { t } = useTranslation('appointments');
  const appointment = useRouteRecord(selectAppointment);
  const { details, failed } = useAppointmentDetails(appointment?.id);

  if (failed) {
    return (
      <Page title={t('untitled')}>
        <Notice text={t('unreadable')} />
      </Page>
    );
  }
  return details && <Form appointment={appointment} details={details} />;
};

WithDetails.propTypes = {
  form: PropTypes.elementType.isRequired,
};
