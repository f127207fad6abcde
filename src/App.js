import PropTypes from 'prop-types';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import './localization';
import { DeviceContext } from './context/DeviceContext';
import { RestoreOffer } from './pages/backup/RestoreOffer';
import { Screens } from './Screens';
import { AppFrame, AppearanceProvider } from './widgets';

export const App = ({ session }) => {
  const { store, error, rescueStore } = useSyncExternalStore(session.subscribe, session.getState);
  // Kept here, because a file can arrive before the store and must not be offered again after it.
  const [openedUrl, setOpenedUrl] = useState(null);

  useEffect(() => {
    session.open();
    return session.device.otherApps.onFileOpened(setOpenedUrl);
  }, [session]);

  return (
    <DeviceContext value={session.device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {store || error ? (
            <Provider store={store ?? rescueStore}>
              <Screens error={error} onRetry={session.open}>
                <RestoreOffer
                  url={openedUrl}
                  hasUnreadRecords={!store}
                  onTaken={() => setOpenedUrl(null)}
                />
              </Screens>
            </Provider>
          ) : (
            <AppearanceProvider>
              <AppFrame />
            </AppearanceProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
};

App.propTypes = {
  session: PropTypes.shape({
    device: PropTypes.shape({ otherApps: PropTypes.objectOf(PropTypes.func) }).isRequired,
    open: PropTypes.func.isRequired,
    getState: PropTypes.func.isRequired,
    subscribe: PropTypes.func.isRequired,
  }).isRequired,
};
