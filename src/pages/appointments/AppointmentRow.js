import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { describeDay, describeTime, titleOf } from '../../localization/appointmentText';
import { ROUTES } from '../../routes';
import { selectToday } from '../../selectors/status';
import { appointmentShape } from '../../shapes';
import { ListRow } from '../../widgets';

export const AppointmentRow = ({ appointment }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);

  return (
    <ListRow
      title={titleOf(appointment)}
      lines={[describeDay(appointment, today), describeTime(appointment)]}
      onPress={() => navigation.navigate(ROUTES.APPOINTMENT, { id: appointment.id })}
    />
  );
};

AppointmentRow.propTypes = {
  appointment: appointmentShape.isRequired,
};
