import { newId } from '../../src/utilities/newId';

/** `events` maps an id to its event. */
export const createFakeCalendar = needPermission => {
  const events = new Map();

  return {
    events,
    saveEvent: async ({ id, ...event }) => {
      needPermission('calendar');
      const savedId = events.has(id) ? id : newId();
      events.set(savedId, event);
      return savedId;
    },
  };
};
