import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {Suspense, use, type ComponentType, type ReactElement} from 'react';

import {MapboxMap} from './MapboxMap';
import type {MapViewProps} from './types';

/** Returns a map that mounts only after `accessToken` is set, as the Mapbox SDK requires. */
export function createMapboxMap(accessToken: string): ComponentType<MapViewProps> {
  let configuration: Promise<void> | undefined;

  // On Android, setTelemetryEnabled creates a map view on the UI thread. That needs the token and would delay a launch.
  function configureSdk(): Promise<void> {
    configuration ??= setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
    return configuration;
  }

  function ConfiguredMap(props: MapViewProps): ReactElement {
    use(configureSdk());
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
