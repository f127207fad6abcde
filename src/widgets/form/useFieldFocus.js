import { useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '../../context/DeviceContext';

/** Leads the person through a form: on to the next input, and back to the first error. */
export const useFieldFocus = pageRef => {
  const { screenReader } = useDevice();
  const inputs = useRef(new Map());
  const isAwaitingError = useRef(false);

  return useMemo(
    () => ({
      registerInput: (name, input) => {
        inputs.current.set(name, input);
      },
      focusInput: name => {
        const input = inputs.current.get(name);
        if (input) input.focus();
        else Keyboard.dismiss();
      },
      awaitError: () => {
        isAwaitingError.current = true;
      },
      /** Fields report from top to bottom, and only the first after a save is shown. */
      revealError: (field, message) => {
        if (!isAwaitingError.current) return;
        isAwaitingError.current = false;
        screenReader.announce(message);
        pageRef.current.scrollTo(field);
      },
    }),
    [pageRef, screenReader]
  );
};
