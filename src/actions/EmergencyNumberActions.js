import { numberEdited, numberRemoved, numberSaved } from '../reducers/EmergencyNumberReducer';
import { newId } from '../utilities/newId';
import { andSave } from './saving';

const save = (fields, id = newId()) => andSave(numberSaved({ ...fields, id }));

const confirm = id => andSave(numberEdited({ id, changes: { confirmed: true } }));

const remove = id => andSave(numberRemoved(id));

export const EmergencyNumberActions = { save, confirm, remove };
