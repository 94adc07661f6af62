import type {Position} from '@hail/common/schemas/primitives';

/** Builds the body of /gridpoints/{office}/{x},{y}/stations. */
export function buildStationListResponse(stations: (Position & {id: string})[]): object {
  return {
    type: 'FeatureCollection',
    features: stations.map(({id, lat, lon}) => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [lon, lat]},
      properties: {stationIdentifier: id},
    })),
  };
}

/** Builds the body of /stations/{id}/observations/latest. The default `qualityControl` code means verified. */
export function buildObservationResponse(
  observedAt: Date,
  {tempC, windKmh, windDeg}: Record<'tempC' | 'windKmh' | 'windDeg', number | null>,
  qualityControl = 'V',
): object {
  return {
    type: 'Feature',
    properties: {
      timestamp: observedAt.toISOString(),
      temperature: {unitCode: 'wmoUnit:degC', value: tempC, qualityControl},
      windSpeed: {unitCode: 'wmoUnit:km_h-1', value: windKmh, qualityControl},
      windDirection: {unitCode: 'wmoUnit:degree_(angle)', value: windDeg, qualityControl},
    },
  };
}
