import { AlertActions } from './actions/AlertActions';
import { AppActions } from './actions/AppActions';
import { openStore } from './openStore';

/**
 * Owns the process's one store, for the screens and for alert buttons pressed with the app closed.
 * Its state is `{}` while the records open, then `{ store }` or `{ error }`.
 */
export const createSession = device => {
  const listeners = new Set();
  let state = {};
  let opening = null;

  const publish = next => {
    state = next;
    listeners.forEach(listener => listener());
    return state;
  };

  const launch = async () => {
    const store = await openStore({ device, reopen });
    await store.dispatch(AppActions.launch());
    return { store };
  };

  const reopen = () => {
    publish({});
    opening = launch()
      .catch(error => ({ error }))
      .then(publish);
    return opening;
  };

  const open = () => (opening && !state.error ? opening : reopen());

  device.reminders.listen(async event => {
    const { store } = await open();
    await store?.dispatch(AlertActions.answer(event));
  });

  return {
    device,
    open,
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
