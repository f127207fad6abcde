import { contactRemoved, contactSaved } from '../reducers/ContactReducer';
import { newId } from '../utilities/newId';
import { andSave } from './saving';

const save = (fields, id = newId()) => andSave(contactSaved({ ...fields, id }));

const remove = id => andSave(contactRemoved(id));

export const ContactActions = { save, remove };
