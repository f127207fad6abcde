import { requestRemoved, requestSaved } from '../reducers/PrescriptionReducer';
import { newRequest } from '../rules/prescriptions';
import { selectOpenRequestFor } from '../selectors/prescriptions';
import { selectToday } from '../selectors/status';
import { newId } from '../utilities/newId';
import { andSave, stampAndSave } from './saving';

const save = (fields, id = newId()) =>
  stampAndSave(updatedAt => requestSaved({ ...fields, id, updatedAt }));

/** One Pendiente request for a medicine, unless it already has an open one. */
const requestFor = medicineId => async (dispatch, getState) => {
  if (selectOpenRequestFor(getState(), medicineId)) return;
  await dispatch(save(newRequest(medicineId, selectToday(getState()))));
};

const remove = id => andSave(requestRemoved(id));

export const PrescriptionActions = { save, requestFor, remove };
