import {useMemo, useState} from 'react';
import {shallow} from 'zustand/shallow';

import type {MapBounds, MapCamera, MapMarker} from 'components/map/types';
import {useAlerts} from 'hooks/useAlerts';
import {useLocations} from 'hooks/useLocations';
import {useNow} from 'hooks/useNow';
import {useStorms} from 'hooks/useStorms';
import {useColors} from 'theme';
import {buildAlertAreas, buildStormAreas, listCurrentStorms, type RadarArea} from './radarAreas';
import {computeRadarBounds, type RadarTarget} from './radarBounds';
import {buildLocationMarkers, buildStormMarkers} from './radarMarkers';

interface RadarFeatures {
  bounds: MapBounds;
  markers: MapMarker[];
  areas: RadarArea[];
  /** True when the absence of a storm path says nothing about the weather. */
  isStormTrackingDelayed: boolean;
}

/** Keeps the identity of `bounds`, and so the user's camera, until their values or the identity of `target` change. */
function useStableBounds(bounds: MapBounds, target: RadarTarget): MapBounds {
  const [stored, setStored] = useState({bounds, target});
  if (stored.target !== target || !shallow(stored.bounds, bounds)) {
    setStored({bounds: {...bounds}, target});
  }
  return stored.bounds;
}

/** Returns what the radar map shows besides the radar: saved locations, tracked storms and alert polygons. */
export function useRadarFeatures(target: RadarTarget, camera: MapCamera, isVisible: boolean): RadarFeatures {
  const locations = useLocations().data;
  const alerts = useAlerts().data?.alerts;
  const stormList = useStorms(isVisible);
  const severityColors = useColors().severity;
  const now = useNow();

  const bounds = useStableBounds(computeRadarBounds(target, locations ?? [], alerts ?? []), target);
  const storms = useMemo(() => listCurrentStorms(stormList.data, now), [stormList.data, now]);
  const markers = useMemo(
    () => [...buildStormMarkers(storms, camera), ...buildLocationMarkers(locations ?? [], camera)],
    [storms, camera, locations],
  );
  const areas = useMemo(
    () => [...buildAlertAreas(alerts ?? [], severityColors, now), ...buildStormAreas(storms)],
    [alerts, severityColors, now, storms],
  );

  const isStormTrackingDelayed =
    stormList.isOffline || stormList.status === 'error' || stormList.data?.isStale === true;
  return {bounds, markers, areas, isStormTrackingDelayed};
}
