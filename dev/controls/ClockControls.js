import { useSyncExternalStore } from 'react';

import { DAY, HOUR, MINUTE, dateOf, timeOf } from '../../src/rules/dates';
import { updatePhone } from '../phoneState';
import { appState } from '../standIns/appState';
import { clock } from '../standIns/clock';
import { deliverAlerts } from '../standIns/reminders';
import { Action } from './Action';

const STEPS = { '+1 min': MINUTE, '+10 min': 10 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };

const readClock = () => `${dateOf(clock.now())} ${timeOf(clock.now())}`;

/** As if the app had been closed meanwhile: alerts arrive, and then the person comes back to it. */
const moveTo = instant => {
  updatePhone({ clockOffset: instant - Date.now() });
  deliverAlerts();
  appState.become('active');
};

export const ClockControls = () => (
  <section>
    <h2>Clock: {useSyncExternalStore(clock.onMinute, readClock)}</h2>
    {Object.entries(STEPS).map(([label, step]) => (
      <Action key={label} label={label} onClick={() => moveTo(clock.now() + step)} />
    ))}
    <form action={fields => moveTo(new Date(fields.get('time')).getTime())}>
      <input type="datetime-local" name="time" aria-label="New clock time" required />{' '}
      <button type="submit">Set</button>
      <Action label="Real time" onClick={() => moveTo(Date.now())} />
    </form>
  </section>
);
