import {useCallback, useEffect, useState} from 'react';

import {SECOND_MS} from '@hail/common/durations';
import type {MapStyle} from './types';

const STYLE_LOAD_TIMEOUT_MS = 15 * SECOND_MS;

/** Detects a base map that does not load. Mapbox reports no loading error on Android, so this takes a timeout. */
export function useStyleLoadTimeout(mapStyle: MapStyle): {hasTimedOut: boolean; onStyleLoad: () => void} {
  const [loadedStyle, setLoadedStyle] = useState<MapStyle>();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (loadedStyle === mapStyle) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), STYLE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadedStyle, mapStyle]);

  const onStyleLoad = useCallback(() => {
    setLoadedStyle(mapStyle);
    setHasTimedOut(false);
  }, [mapStyle]);

  return {hasTimedOut, onStyleLoad};
}
