import { createFakeAppState } from '../../test/fakes/createFakeAppState';

export const appState = createFakeAppState();

document.addEventListener('visibilitychange', () =>
  appState.become(document.hidden ? 'background' : 'active')
);
