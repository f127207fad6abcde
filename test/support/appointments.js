import { AppointmentActions } from '../../src/actions/AppointmentActions';
import { appointmentToForm, readAppointmentForm } from '../../src/rules/appointmentForm';
import { NO_DETAILS } from '../../src/rules/appointments';
import { pick, press, pressEach, showHoy } from './screens';

/** Saves a new appointment: Cardiología on 13 January at 10:30, unless `values` says otherwise. */
export const addAppointment = values => {
  const { value } = readAppointmentForm({
    ...appointmentToForm(null, NO_DETAILS),
    professional: 'Cardiología',
    date: '2027-01-13',
    time: '10:30',
    ...values,
  });
  return AppointmentActions.save(value, { details: NO_DETAILS });
};

export const showAppointment = async values => {
  const device = await showHoy({ prepare: ({ dispatch }) => dispatch(addAppointment(values)) });
  await press('Cardiología');
  return device;
};

/** Opens a new appointment's form, with its date chosen and its photos in view. */
export const startAppointment = async () => {
  await pressEach('Citas', 'Añadir cita', 'Notas, fotos y voz');
  await pick('Fecha', '2027-01-13');
};

export const filesOn = ({ files }) => [...files.disk.contents.keys()];
