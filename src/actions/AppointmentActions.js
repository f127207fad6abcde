import { readDetails as readStoredDetails, writeDetails } from '../database/details';
import { describeEvent } from '../localization/appointmentText';
import {
  appointmentEdited,
  appointmentRemoved,
  appointmentSaved,
} from '../reducers/AppointmentReducer';
import { detailsChanged } from '../reducers/StatusReducer';
import { applyAttachmentChanges, filesOf } from '../rules/appointments';
import { selectAppointment } from '../selectors/appointments';
import { newId } from '../utilities/newId';
import { FileActions } from './FileActions';
import { ReminderActions } from './ReminderActions';
import { andSave } from './saving';

const readDetails =
  id =>
  (dispatch, getState, { database }) =>
    readStoredDetails(database, id);

/**
 * Stores the changes that `changesTo(details)` returns, and any `fields` of the appointment itself,
 * in one transaction. Only then are the files that it dropped removed.
 */
const update =
  (id, changesTo, fields) =>
  async (dispatch, getState, { database, inStorageTurn }) => {
    const droppedFiles = await inStorageTurn(async () => {
      const before = await dispatch(readDetails(id));
      // A transcript can arrive after its appointment was deleted.
      if (!fields && !selectAppointment(getState(), id)) return [];

      const details = { ...before, ...changesTo(before) };
      const files = filesOf(details.attachments);
      const listChanged = fields || details.attachments !== before.attachments;
      writeDetails(database, id, details);
      if (listChanged) dispatch(appointmentSaved({ ...fields, id, files }));
      await dispatch(andSave(detailsChanged()));
      return filesOf(before.attachments).filter(file => !files.includes(file));
    });
    await dispatch(FileActions.discardUnused(droppedFiles));
  };

/** `opened` holds the appointment, if there was one, and its details as the form first had them. */
const save =
  ({ notes, questions, attachments, ...fields }, opened) =>
  async dispatch => {
    const id = opened.appointment?.id ?? newId();
    const edits = { before: opened.details.attachments, after: attachments };
    const changesTo = details => ({
      notes,
      questions,
      attachments: applyAttachmentChanges(details.attachments, edits),
    });
    const calendarEventId = opened.appointment?.calendarEventId ?? null;
    await dispatch(update(id, changesTo, { ...fields, calendarEventId }));
    await dispatch(ReminderActions.sync());
    await dispatch(ReminderActions.askIfFirstNeeded());
    return id;
  };

/** Updates the stored event if there is one, so adding twice makes one. */
const addToCalendar =
  id =>
  async (dispatch, getState, { device }) => {
    const appointment = selectAppointment(getState(), id);
    const calendarEventId = await device.calendar.saveEvent(describeEvent(appointment));
    await dispatch(andSave(appointmentEdited({ id, changes: { calendarEventId } })));
  };

const remove =
  id =>
  async (dispatch, getState, { database }) => {
    const { files } = selectAppointment(getState(), id);
    writeDetails(database, id, null);
    dispatch(appointmentRemoved(id));
    await dispatch(ReminderActions.saveAndSync());
    await dispatch(FileActions.discardUnused(files));
  };

export const AppointmentActions = {
  readDetails,
  save,
  update,
  addToCalendar,
  remove,
};
