import PropTypes from 'prop-types';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import { RootStack } from './navigation/RootStack';
import { ProblemPage } from './pages/records/ProblemPage';
import { WriteFailureBar } from './pages/records/WriteFailureBar';
import { selectProfile } from './selectors/profile';
import { codeOf } from './utilities/Refusal';
import { AppFrame, AppearanceProvider } from './widgets';

const renderCrash = ({ resetErrorBoundary }) => (
  <ProblemPage cause="screen_failed" onRetry={resetErrorBoundary} />
);

/** The app once its records have opened, or have failed to with an `error`. */
export const Screens = ({ error = null, onRetry, children }) => {
  const { theme, textScale } = useSelector(selectProfile);

  return (
    <AppearanceProvider theme={theme} textScale={textScale}>
      <AppFrame>
        <WriteFailureBar />
        {error ? (
          <ProblemPage cause={codeOf(error, 'unreadable_records')} onRetry={onRetry} />
        ) : (
          <ErrorBoundary fallbackRender={renderCrash}>
            <RootStack />
          </ErrorBoundary>
        )}
        {children}
      </AppFrame>
    </AppearanceProvider>
  );
};

Screens.propTypes = {
  error: PropTypes.instanceOf(Error),
  onRetry: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
