import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {Suspense, use, type ComponentType, type ReactElement} from 'react';

import {MapboxMap} from './MapboxMap';
import type {MapViewProps} from './types';

/** Configures the Mapbox SDK and returns a map that mounts only after `accessToken` is set, as the SDK requires. */
export function createMapboxMap(accessToken: string): ComponentType<MapViewProps> {
  // On Android, setTelemetryEnabled creates a temporary map view, so it needs the token too.
  const configuration = setAccessToken(accessToken).then(() => setTelemetryEnabled(false));

  function ConfiguredMap(props: MapViewProps): ReactElement {
    use(configuration);
    return <MapboxMap {...props} />;
  }

  return function SuspendedMap(props: MapViewProps): ReactElement {
    return (
      <Suspense>
        <ConfiguredMap {...props} />
      </Suspense>
    );
  };
}
