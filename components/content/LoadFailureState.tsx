import type {ReactElement} from 'react';

import {Button} from './Button';
import {IllustratedState} from './IllustratedState';

interface LoadFailureStateProps {
  /** What could not be loaded, as it reads inside a sentence: "your alerts", "the radar". */
  subject: string;
  isOffline: boolean;
  onRetry: () => unknown;
}

/** Replaces content that failed to load and has no cached copy. */
export function LoadFailureState({subject, isOffline, onRetry}: LoadFailureStateProps): ReactElement {
  return (
    <IllustratedState
      illustration={isOffline ? 'offline' : 'error'}
      title={isOffline ? 'You’re offline' : `Couldn’t load ${subject}`}
      message={
        isOffline
          ? `We’ll load ${subject} when the connection is back.`
          : 'Check your connection, or try again in a moment.'
      }>
      <Button variant="secondary" icon="refresh" label="Try again" onPress={() => onRetry()} />
    </IllustratedState>
  );
}
