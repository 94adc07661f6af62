import * as SplashScreen from 'expo-splash-screen';
import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {ScrollScreen} from 'components/core/Screen';
import {logger} from 'utils/logger';
import {Button} from './Button';
import {IllustratedState} from './IllustratedState';

function ErrorFallback({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <ScrollScreen>
      <IllustratedState
        illustration="error"
        title="Something went wrong"
        message="Your locations and settings are safe. Restart the app to continue.">
        <Button label="Restart" onPress={resetErrorBoundary} />
      </IllustratedState>
    </ScrollScreen>
  );
}

function handleError(error: unknown): void {
  logger.error('Uncaught render error', error);
  // An error during start-up would otherwise stay behind the splash screen.
  SplashScreen.hide();
}

/** After a render error, offers a restart that mounts the children again. */
export function AppErrorBoundary({children}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
