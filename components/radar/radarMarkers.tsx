import type {Storm} from '@hail/common/schemas/hail';
import {computeBounds, listVertices} from 'components/map/bounds';
import {MapPin} from 'components/map/MapPin';
import type {MapMarker} from 'components/map/types';
import type {SavedLocation} from 'network/edits/applyEdits';
import {StormLabel} from './StormLabel';

/** Mapbox advises at most about 100 markers, and an outbreak has more storms than that. */
const MAX_STORM_LABEL_COUNT = 50;

export function buildLocationMarkers(locations: SavedLocation[]): MapMarker[] {
  return locations.map(({id, name, lat, lon}) => ({
    id,
    position: {lat, lon},
    content: <MapPin name={name} />,
    allowOverlap: true,
  }));
}

/** Labels the storms with the highest hail probability, at their northern edge so that the echo stays visible. */
export function buildStormMarkers(storms: Storm[]): MapMarker[] {
  return [...storms]
    .sort((first, second) => second.hailProb - first.hailProb)
    .slice(0, MAX_STORM_LABEL_COUNT)
    .map(storm => ({
      id: `storm-${storm.id}`,
      position: {lat: computeBounds(listVertices(storm.outline)).north, lon: storm.center.lon},
      content: <StormLabel storm={storm} />,
      allowOverlap: false,
    }));
}
