import { clock } from './clock';

it('ticks at the start of each minute until it is stopped', () => {
  jest.setSystemTime(new Date('2027-01-11T07:00:45'));
  const seconds = [];
  const stop = clock.onMinute(() => seconds.push(new Date().getSeconds()));

  jest.advanceTimersByTime(75_000);
  stop();
  jest.advanceTimersByTime(120_000);

  expect(seconds).toEqual([0, 0]);
});

it('names the zone that the phone is in now', () => {
  setTimeZone('America/Santiago');

  expect(clock.zone()).toBe('America/Santiago');
});
