import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { AppActions } from '../actions/AppActions';
import { useDevice } from '../context/DeviceContext';

/** Follows the clock while the app is open, and catches up on each return to it. */
export const useKeepUpToDate = () => {
  const dispatch = useDispatch();
  const { clock, appState } = useDevice();

  useEffect(() => clock.onMinute(() => dispatch(AppActions.tick())), [clock, dispatch]);

  useEffect(() => {
    const arrive = () => dispatch(AppActions.arrive());
    // On Android the store can be hours older than the screen, if an alert started the process.
    arrive();
    return appState.on('active', arrive);
  }, [appState, dispatch]);
};
