import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { AppointmentActions } from '../../actions/AppointmentActions';
import { useAttempt } from '../../hooks/useAttempt';
import { describeEvent } from '../../localization/appointmentText';
import { formatDay } from '../../localization/dateText';
import { appointmentToForm, readAppointmentForm } from '../../rules/appointmentForm';
import { selectToday } from '../../selectors/status';
import { appointmentShape, detailsShape } from '../../shapes';
import { FormPage, PickerField, SwitchField, TextField, useAsk } from '../../widgets';
import { ExtrasFields } from './ExtrasFields';
import { QuestionFields } from './QuestionFields';
import { WithDetails } from './WithDetails';

const AppointmentForm = ({ appointment = null, details }) => {
  const { t } = useTranslation('appointments');
  const dispatch = useDispatch();
  const ask = useAsk();
  const attempt = useAttempt();
  const today = useSelector(selectToday);
  const [opened] = useState({ appointment, details });

  const offerCalendarUpdate = async id => {
    const isWanted = await ask({
      title: t('calendar.offerTitle'),
      paragraphs: [t('calendar.offerMessage')],
      answers: [{ kind: 'main', label: t('calendar.update') }],
      closeLabel: t('notNow'),
    });
    if (isWanted) await attempt(dispatch(AppointmentActions.addToCalendar(id)), 'calendar_failed');
  };

  const outdatesEvent = fields =>
    appointment?.calendarEventId &&
    !shallowEqual(describeEvent(appointment), describeEvent({ ...appointment, ...fields }));

  const confirmDate = ({ date }) =>
    date >= today ||
    date === appointment?.date ||
    ask({
      title: t('pastDate.title'),
      paragraphs: [t('pastDate.message', { day: formatDay(date) })],
      answers: [{ label: t('saveAnyway') }],
    });

  const save = async fields => {
    if (!(await confirmDate(fields))) return false;
    const id = await dispatch(AppointmentActions.save(fields, opened));
    if (outdatesEvent(fields)) await offerCalendarUpdate(id);
    return true;
  };

  return (
    <FormPage
      title={appointment ? t('editTitle') : t('newTitle')}
      initialValues={appointmentToForm(appointment, details)}
      read={readAppointmentForm}
      onSave={fields => attempt(save(fields), 'unreadable_records')}
    >
      <PickerField name="date" mode="date" label={t('date')} />
      <PickerField name="time" mode="time" label={t('time')} opensAt="10:00" isOptional />
      <TextField
        name="professional"
        kind="name"
        label={t('professional')}
        hint={t('professionalHint')}
        next="reason"
      />
      <TextField name="reason" label={t('reason')} next="placeName" />
      <TextField name="placeName" kind="name" label={t('placeName')} next="address" />
      <TextField name="address" kind="name" label={t('address')} />
      <QuestionFields />
      <SwitchField name="remindersOn" label={t('remindersOn')} />
      <ExtrasFields />
    </FormPage>
  );
};

AppointmentForm.propTypes = {
  appointment: appointmentShape,
  details: detailsShape.isRequired,
};

export const AppointmentFormPage = () => <WithDetails form={AppointmentForm} />;
