import { Platform } from 'react-native';

/**
 * The role and state of a tab, a choice or a fold. On iOS, React Native speaks these in English
 * ("radio button", "expanded"), so there each is a button with the system's own "seleccionado".
 */
export const spokenState = (role, state, isOn) =>
  Platform.select({
    ios: { role: 'button', 'aria-selected': isOn },
    default: { role, [`aria-${state}`]: isOn },
  });
