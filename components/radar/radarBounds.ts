import type {Alert} from '@hail/common/schemas/alerts';
import type {Position} from '@hail/common/schemas/primitives';
import type {TabParamList} from 'routes';
import {framePositions, listVertices} from 'components/map/bounds';
import type {MapBounds} from 'components/map/types';

/** About the distance that a storm travels in an hour, so that one heading for a location is in view. */
const LOCATION_MARGIN_KM = 60;
const POLYGON_MARGIN_KM = 15;

export type RadarTarget = TabParamList['Radar'];

/** Frames the target's polygon, else the target's locations, else all of `locations`. */
export function computeRadarBounds(
  target: RadarTarget,
  locations: (Position & {id: string})[],
  alerts: Alert[],
): MapBounds {
  const alert = alerts.find(({messageIds}) => messageIds.some(messageId => messageId === target?.alertId));
  const targetLocations = locations.filter(({id}) => id === target?.locationId || alert?.locationIds.includes(id));
  if (alert?.geometry) {
    return framePositions([...listVertices(alert.geometry), ...targetLocations], POLYGON_MARGIN_KM);
  }
  return framePositions(targetLocations.length > 0 ? targetLocations : locations, LOCATION_MARGIN_KM);
}
