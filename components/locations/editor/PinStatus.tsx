import type {ReactElement} from 'react';

import {Notice} from 'components/content/Notice';
import {Text} from 'components/text/Text';
import {useServices} from 'hooks/useServices';
import type {LocationForm} from './useLocationForm';
import type {PinPlacement} from './usePinPlacement';

/** Says what is wrong with the position, or else what to do next. */
export function PinStatus({form, placement}: {form: LocationForm; placement: PinPlacement}): ReactElement {
  const {links} = useServices();
  const {deviceStatus, searchLabel} = placement;

  if (form.errorMessage !== undefined) {
    const advice = form.isOutsideCoverage ? 'Choose a spot in the US or its territories.' : undefined;
    return <Notice tone="error" title={form.errorMessage} message={advice} />;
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
      {form.position ? 'Tap the map to move the pin.' : 'Search, use your location, or tap the map to drop a pin.'}
    </Text>
  );
}
