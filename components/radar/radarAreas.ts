import type {Alert} from '@hail/common/schemas/alerts';
import type {Storm, StormList} from '@hail/common/schemas/hail';
import {isAlertActive} from 'components/alerts/alertStatus';
import type {MapArea} from 'components/map/types';
import {FIXED_COLORS, type Colors} from 'theme';

export interface RadarArea extends MapArea {
  /** The area's entry in the legend. */
  label: string;
}

export function listCurrentStorms(stormList: StormList | undefined, now: Date): Storm[] {
  return stormList?.endsAt && new Date(stormList.endsAt) > now ? stormList.storms : [];
}

export function buildStormAreas(storms: Storm[]): RadarArea[] {
  const color = FIXED_COLORS.navy;
  return storms.flatMap(({id, outline, projectedPath}) => [
    {id: `storm-path-${id}`, label: 'Storm path', geometry: projectedPath, color, fillOpacity: 0.12, isDashed: true},
    {id: `storm-${id}`, label: 'Hail storm', geometry: outline, color, fillOpacity: 0, isDashed: false},
  ]);
}

/** Returns the polygons of the NWS alerts in effect. `alerts` is newest first; the newest is drawn last, on top. */
export function buildAlertAreas(alerts: Alert[], severityColors: Colors['severity'], now: Date): RadarArea[] {
  return alerts
    .filter(alert => alert.source === 'nws' && isAlertActive(alert, now))
    .flatMap(({id, event, geometry, severity}) =>
      geometry
        ? {id, label: event, geometry, color: severityColors[severity].background, fillOpacity: 0.1, isDashed: false}
        : [],
    )
    .reverse();
}
