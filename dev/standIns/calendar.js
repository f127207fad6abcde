import { newId } from '../../src/utilities/newId';
import { logHandOff } from '../phoneState';
import { needPermission } from './permissions';

export const calendar = {
  saveEvent: async ({ id, title, date, time, location }) => {
    needPermission('calendar');
    const facts = [title, date, time ?? 'all day', location].filter(Boolean).join(', ');
    logHandOff(`Calendar event ${id ? 'updated' : 'added'}: ${facts}`);
    return id ?? newId();
  },
};
