import { AppState } from 'react-native';

export const appState = {
  /** Listens for the app becoming 'active' or going to the 'background'. Returns a way to stop. */
  on: (wanted, listener) => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === wanted) listener();
    });
    return () => subscription.remove();
  },
};
