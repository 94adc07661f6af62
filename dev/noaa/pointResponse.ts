import type {Position} from '@hail/common/schemas/primitives';

const NWS_ORIGIN = 'https://api.weather.gov';
/** Gives cells of about 2.5 km, like the real grid. */
const GRID_CELLS_PER_DEGREE = 40;

interface ZoneUrls {
  forecastZone: string;
  county: string;
  fireWeatherZone: string;
}

/** Fake zones are 0.5-degree squares with Oklahoma codes. A number repeats about every 16 degrees. */
function getZoneNumber({lat, lon}: Position): string {
  const rowIndex = Math.floor((lat + 90) * 2) % 31;
  const columnIndex = Math.floor((lon + 180) * 2) % 32;
  return String(rowIndex * 32 + columnIndex + 1).padStart(3, '0');
}

/** Returns the URLs that an alert lists in `affectedZones` to cover `position`. */
export function getFakeZoneUrls(position: Position): ZoneUrls {
  const zoneNumber = getZoneNumber(position);
  return {
    forecastZone: `${NWS_ORIGIN}/zones/forecast/OKZ${zoneNumber}`,
    county: `${NWS_ORIGIN}/zones/county/OKC${zoneNumber}`,
    fireWeatherZone: `${NWS_ORIGIN}/zones/fire/OKZ${zoneNumber}`,
  };
}

export function getFakeGridpointId({lat, lon}: Position): string {
  return `OUN/${Math.round((lon + 180) * GRID_CELLS_PER_DEGREE)},${Math.round((lat + 90) * GRID_CELLS_PER_DEGREE)}`;
}

export function getGridpointCenter(gridX: number, gridY: number): Position {
  return {lat: gridY / GRID_CELLS_PER_DEGREE - 90, lon: gridX / GRID_CELLS_PER_DEGREE - 180};
}

function estimateTimeZone({lat, lon}: Position): string {
  const westernEdges: [lon: number, timeZone: string][] = [
    [0, 'Pacific/Guam'],
    [-86, lat < 20 ? 'America/Puerto_Rico' : 'America/New_York'],
    [-103, 'America/Chicago'],
    [-115, 'America/Denver'],
    [-126, 'America/Los_Angeles'],
  ];
  const pacificTimeZone = lat > 50 ? 'America/Anchorage' : 'Pacific/Honolulu';
  return westernEdges.find(([westernLon]) => lon >= westernLon)?.[1] ?? pacificTimeZone;
}

/** Builds the body of /points/{lat},{lon}. `overrides` replaces properties. */
export function buildPointResponse(position: Position, overrides: object = {}): object {
  const gridpointUrl = `${NWS_ORIGIN}/gridpoints/${getFakeGridpointId(position)}`;
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [position.lon, position.lat]},
    properties: {
      type: 'land',
      forecastGridData: gridpointUrl,
      observationStations: `${gridpointUrl}/stations`,
      ...getFakeZoneUrls(position),
      timeZone: estimateTimeZone(position),
      ...overrides,
    },
  };
}
