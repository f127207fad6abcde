import { cardAsHtml, cardAsText, describeCard } from '../documents/medicalCard';
import { cardSaved } from '../reducers/MedicalCardReducer';
import { selectCardRecords } from '../selectors/medicalCard';
import { stampAndSave } from './saving';
import { ShareActions } from './ShareActions';

const save = fields => stampAndSave(updatedAt => cardSaved({ ...fields, updatedAt }));

const sharePdf = () => (dispatch, getState) => {
  const card = describeCard(selectCardRecords(getState()));
  return dispatch(ShareActions.pdf(cardAsHtml(card), 'Ficha-medica'));
};

const shareText =
  () =>
  (dispatch, getState, { device }) =>
    device.sharing.shareText(cardAsText(describeCard(selectCardRecords(getState()))));

export const MedicalCardActions = { save, sharePdf, shareText };
