import { stringsOf } from '../localization';
import { numberSaved } from '../reducers/EmergencyNumberReducer';
import { profileChanged } from '../reducers/ProfileReducer';
import { REGIONS } from '../rules/regions';
import { selectEmergencyNumbers } from '../selectors/emergencyNumbers';
import { newId } from '../utilities/newId';
import { ReminderActions } from './ReminderActions';
import { andSave, stampAndSave } from './saving';

const t = stringsOf('sos');

const update = changes => andSave(profileChanged(changes));

const acceptDisclaimer = () =>
  stampAndSave(acceptedDisclaimerAt => profileChanged({ id: newId(), acceptedDisclaimerAt }));

/** A region that has no emergency number yet gets its preset, unconfirmed. */
const chooseRegion =
  region =>
  async (dispatch, getState, { save }) => {
    dispatch(profileChanged({ region }));
    const number = REGIONS[region].emergencyNumber;
    if (number && selectEmergencyNumbers(getState()).length === 0) {
      dispatch(numberSaved({ id: newId(), region, label: t('general'), number, confirmed: false }));
    }
    await save();
  };

/** For the settings that change how alerts sound or read. */
const updateAlertSettings = changes => dispatch => {
  dispatch(profileChanged(changes));
  return dispatch(ReminderActions.saveAndSync());
};

export const ProfileActions = { update, acceptDisclaimer, chooseRegion, updateAlertSettings };
