import { MINUTE } from '../rules/dates';

export const clock = {
  now: () => Date.now(),
  zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  /** Calls the listener at the start of every minute. Returns a way to stop. */
  onMinute: listener => {
    let timer;
    const wait = () => {
      const untilNextMinute = MINUTE - (Date.now() % MINUTE);
      timer = setTimeout(() => {
        wait();
        listener();
      }, untilNextMinute);
    };
    wait();
    return () => clearTimeout(timer);
  },
};
