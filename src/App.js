import PropTypes from 'prop-types';
import { useEffect, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import './localization';
import { DeviceContext } from './context/DeviceContext';
import { OpenApp } from './OpenApp';
import { RecordsErrorPage } from './pages/records/RecordsErrorPage';
import { AppFrame, AppearanceProvider } from './widgets';

export const App = ({ session }) => {
  const { store, error } = useSyncExternalStore(session.subscribe, session.getState);

  useEffect(() => {
    session.open();
  }, [session]);

  return (
    <DeviceContext value={session.device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {store ? (
            <Provider store={store}>
              <OpenApp />
            </Provider>
          ) : (
            <AppearanceProvider>
              <AppFrame>
                {error && <RecordsErrorPage error={error} onRetry={session.open} />}
              </AppFrame>
            </AppearanceProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
};

App.propTypes = {
  session: PropTypes.shape({
    device: PropTypes.shape({}).isRequired,
    open: PropTypes.func.isRequired,
    getState: PropTypes.func.isRequired,
    subscribe: PropTypes.func.isRequired,
  }).isRequired,
};
