import { useDispatch } from 'react-redux';

import { AppointmentActions } from '../../actions/AppointmentActions';
import { useAttempt } from '../../hooks/useAttempt';

/** `saveDetails(details => changes)` changes an appointment's questions, notes or attachments. */
export const useSaveDetails = id => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  return changesTo =>
    attempt(dispatch(AppointmentActions.update(id, changesTo)), 'unreadable_records');
};
