import { AlertActions } from './actions/AlertActions';
import { AppActions } from './actions/AppActions';
import { openStore } from './openStore';
import { createSignal } from './utilities/createSignal';

/**
 * Owns the process's one store, for the screens and for alert buttons pressed with the app closed.
 * Its state is `{}` while the records open, then `{ store }` or `{ error }`.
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
      state.set({ error });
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
    await store?.dispatch(AlertActions.answer(event));
  });

  return { device, open, getState: state.get, subscribe: state.subscribe };
};
