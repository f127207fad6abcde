import { createListeners } from './createListeners';

/** A clock that stands still until it is set. Times are local text or epoch milliseconds. */
export const createFakeClock = start => {
  const minutes = createListeners();
  let now = new Date(start).getTime();

  return {
    now: () => now,
    zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    onMinute: minutes.add,
    set: time => {
      now = new Date(time).getTime();
      return minutes.emit();
    },
  };
};
