import { MINUTE } from '../../src/rules/dates';
import { createListeners } from '../../test/fakes/createListeners';
import { getPhone } from '../phoneState';

const minutes = createListeners();

/** The browser's clock, moved by as much as the controls say. */
export const clock = {
  now: () => Date.now() + getPhone().clockOffset,
  zone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  onMinute: minutes.add,
};

const currentMinute = () => Math.floor(clock.now() / MINUTE);

let lastMinute = currentMinute();
setInterval(() => {
  if (currentMinute() === lastMinute) return;
  lastMinute = currentMinute();
  minutes.emit();
}, 500);
