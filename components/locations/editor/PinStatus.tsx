import type {ReactElement} from 'react';

import {Notice} from 'components/content/Notice';
import {Text} from 'components/text/Text';
import {useServices} from 'hooks/useServices';
import type {PinPlacement} from './usePinPlacement';

interface PinStatusProps {
  hasPosition: boolean;
  placement: PinPlacement;
  errorMessage: string | undefined;
}

/** Says what is wrong with the position, or else what to do next. */
export function PinStatus({hasPosition, placement, errorMessage}: PinStatusProps): ReactElement {
  const {links} = useServices();
  const {deviceStatus, searchLabel} = placement;

  if (errorMessage !== undefined) {
    return <Notice tone="error" title={errorMessage} />;
  }
  if (deviceStatus === 'denied') {
    return (
      <Notice
        tone="warning"
        title="Location access is off"
        message="Allow it in Settings, or use search or the map."
        onPress={() => void links.openSystemSettings()}
      />
    );
  }
  if (deviceStatus === 'unavailable') {
    return <Notice tone="warning" title="Couldn’t find your location" message="Use search or the map instead." />;
  }
  if (searchLabel !== undefined) {
    return (
      <Notice
        tone="info"
        icon="location"
        title={`Center of ${searchLabel}`}
        message="Tap the map to move the pin to your exact spot."
      />
    );
  }
  return (
    <Text variant="small" isSecondary>
      {hasPosition ? 'Tap the map to move the pin.' : 'Search, use your location, or tap the map to drop a pin.'}
    </Text>
  );
}
