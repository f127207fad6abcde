import { createListeners } from './createListeners';

export const createFakeAppState = () => {
  const listeners = { active: createListeners(), background: createListeners() };
  return {
    on: (state, listener) => listeners[state].add(listener),
    become: state => listeners[state].emit(),
  };
};
