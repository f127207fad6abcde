import { AlertActions } from './actions/AlertActions';
import { AppActions } from './actions/AppActions';
import { describeLoneAlert } from './localization/alertText';
import { createRescueStore, openStore } from './openStore';
import { createSignal } from './utilities/createSignal';

/**
 * Owns the process's one store, for the screens and for alert buttons pressed with the app closed.
 * Its state is `{}` while the records open, then `{ store }` or `{ error, rescueStore }`.
 */
export const createSession = device => {
  const state = createSignal({});
  let opening = null;

  const launch = async () => {
    state.set({});
    try {
      const store = await openStore({ device, reopen });
      await store.dispatch(AppActions.launch());
      state.set({ store });
    } catch (error) {
      state.set({ error, rescueStore: createRescueStore({ device, reopen }) });
    }
    return state.get();
  };

  const reopen = () => {
    opening = launch();
    return opening;
  };

  const open = () => (opening && !state.get().error ? opening : reopen());

  device.reminders.listen(async event => {
    const { store } = await open();
    const isStored = await store?.dispatch(AlertActions.answer(event));
    // There may be no screen to show the failure on.
    if (event.action === 'taken' && !isStored) {
      await device.reminders.schedule(
        describeLoneAlert('notSaved', { at: device.clock.now() + 2000 })
      );
    }
  });

  return { device, open, getState: state.get, subscribe: state.subscribe };
};
