import { jobEdited, jobRemoved, jobSaved } from '../reducers/JobReducer';
import { newId } from '../utilities/newId';
import { andSave, stampAndSave } from './saving';

const add = fields => stampAndSave(createdAt => jobSaved({ ...fields, id: newId(), createdAt }));

const edit = (id, changes) => andSave(jobEdited({ id, changes }));

const remove = id => andSave(jobRemoved(id));

export const JobActions = { add, edit, remove };
