import { useDevice } from '../../context/DeviceContext';
import { useShowSheet } from '../../context/SheetContext';
import { createSignal } from '../../utilities/createSignal';
import { WaitSheet } from './WaitSheet';

/** `wait(title, onProgress => promise)` covers the page, and keeps the screen on, meanwhile. */
export const useWait = () => {
  const showSheet = useShowSheet();
  const { display } = useDevice();

  return (title, start) => {
    const progress = createSignal(null);
    const work = start(fraction => progress.set(Math.round(fraction * 100)));
    showSheet(WaitSheet, { title, progress }, Promise.allSettled([work]));
    return work.finally(display.keepAwake());
  };
};
