import type {Storm} from '@hail/common/schemas/hail';
import type {Position} from '@hail/common/schemas/primitives';
import {computeBounds, listVertices} from 'components/map/bounds';
import {MapPin} from 'components/map/MapPin';
import {projectPosition, WORLD_SIZE_AT_ZOOM_0} from 'components/map/mercator';
import {removeOverlaps} from 'components/map/removeOverlaps';
import type {MapCamera, MapMarker, Point} from 'components/map/types';
import type {SavedLocation} from 'network/edits/applyEdits';
import {StormLabel} from './StormLabel';

const LABEL_SIZE = {width: 140, height: 36};
/** Mapbox advises at most about 100 markers, and an outbreak has more storms than that. */
const MAX_STORM_LABEL_COUNT = 20;
/** Below this zoom a label is many times wider than its storm. */
const MIN_STORM_LABEL_ZOOM = 5.5;

/** Returns the offset of `position` from the camera's center, in points. */
function computeOffset(position: Position, camera: MapCamera): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** camera.zoom;
  const point = projectPosition(position);
  const center = projectPosition(camera.center);
  return {x: (point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize};
}

/** Returns a pin for each location. Where names would overlap, the earlier location keeps its name. */
export function buildLocationMarkers(locations: SavedLocation[], camera: MapCamera): MapMarker[] {
  const pins = locations.map(location => ({location, ...computeOffset(location, camera)}));
  const namedLocations = removeOverlaps(pins, LABEL_SIZE).map(({location}) => location);
  const unnamedLocations = locations.filter(location => !namedLocations.includes(location));
  // A name is above its pin, so drawing from north to south leaves every name uncovered.
  namedLocations.sort((first, second) => second.lat - first.lat);
  return [...unnamedLocations, ...namedLocations].map(location => ({
    id: location.id,
    position: location,
    content: <MapPin name={location.name} isNameVisible={namedLocations.includes(location)} />,
    anchor: 'bottom',
  }));
}

/** Labels the storms nearest to `camera`, under their outline so that the echo stays visible. */
export function buildStormMarkers(storms: Storm[], camera: MapCamera): MapMarker[] {
  if (camera.zoom < MIN_STORM_LABEL_ZOOM) {
    return [];
  }
  const labels = storms
    .map(storm => {
      const position = {lat: computeBounds(listVertices(storm.outline)).south, lon: storm.center.lon};
      return {storm, position, ...computeOffset(position, camera)};
    })
    .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));
  return removeOverlaps(labels, LABEL_SIZE)
    .slice(0, MAX_STORM_LABEL_COUNT)
    .map(({storm, position}) => ({
      id: `storm-${storm.id}`,
      position,
      content: <StormLabel storm={storm} />,
      anchor: 'top',
    }));
}
