import { useSyncExternalStore } from 'react';

import { createListeners } from '../test/fakes/createListeners';

const KEY = 'preview-phone';

/** What the pretend phone knows outside the app. Like a real one, it outlives a reload. */
const NEW_PHONE = {
  clockOffset: 0,
  fontScale: 1,
  /** The names of the permissions and abilities that the controls have turned off. */
  turnedOff: [],
  pending: [],
  delivered: [],
  banner: null,
  handOffs: [],
};

const listeners = createListeners();
let state = { ...NEW_PHONE, ...JSON.parse(localStorage.getItem(KEY)) };

export const getPhone = () => state;

export const updatePhone = changes => {
  state = { ...state, ...changes };
  localStorage.setItem(KEY, JSON.stringify(state));
  listeners.emit();
};

export const usePhone = field => useSyncExternalStore(listeners.add, () => state[field]);

export const isOn = name => !state.turnedOff.includes(name);

export const logHandOff = text => updatePhone({ handOffs: [...state.handOffs, text].slice(-20) });

export const resetPhone = () => updatePhone(NEW_PHONE);
