import { useSelector } from 'react-redux';

import { useKeepUpToDate } from './hooks/useKeepUpToDate';
import { RootStack } from './navigation/RootStack';
import { WriteFailureBar } from './pages/records/WriteFailureBar';
import { selectProfile } from './selectors/profile';
import { AppFrame, AppearanceProvider } from './widgets';

/** The app once its records are open. */
export const OpenApp = () => {
  const { theme, textScale } = useSelector(selectProfile);
  useKeepUpToDate();

  return (
    <AppearanceProvider theme={theme} textScale={textScale}>
      <AppFrame>
        <WriteFailureBar />
        <RootStack />
      </AppFrame>
    </AppearanceProvider>
  );
};
