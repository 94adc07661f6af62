import type {ReactElement} from 'react';

import {Button} from 'components/content/Button';
import {IllustratedState} from 'components/content/IllustratedState';

export function LocationDeletedState({onGoHome}: {onGoHome: () => void}): ReactElement {
  return (
    <IllustratedState illustration="location" title="Location deleted" message="It’s no longer monitored.">
      <Button variant="secondary" label="Go to Home" onPress={onGoHome} />
    </IllustratedState>
  );
}
