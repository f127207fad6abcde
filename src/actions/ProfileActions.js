import { profileChanged } from '../reducers/ProfileReducer';
import { timestampOf } from '../rules/dates';
import { newId } from '../utilities/newId';
import { ReminderActions } from './ReminderActions';

const update =
  changes =>
  async (dispatch, getState, { save }) => {
    dispatch(profileChanged(changes));
    await save();
  };

const acceptDisclaimer =
  () =>
  (dispatch, getState, { device }) =>
    dispatch(update({ id: newId(), acceptedDisclaimerAt: timestampOf(device.clock.now()) }));

/** For the settings that change how alerts sound or read. */
const updateAlertSettings = changes => dispatch => {
  dispatch(profileChanged(changes));
  return dispatch(ReminderActions.saveAndSync());
};

export const ProfileActions = { update, acceptDisclaimer, updateAlertSettings };
