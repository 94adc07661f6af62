import type {AreaGeometry, Position, Ring} from '@hail/common/schemas/primitives';

export interface FakeOutlookArea {
  /** 1 to 8. Days 1 and 2 give a hail probability, the others an any-severe probability. */
  day: number;
  probability: number;
  geometry: AreaGeometry;
}

export interface OutlookTimes {
  issuedAt: Date;
  validAt: Date;
  expiresAt: Date;
}

const CONTOUR_PROBABILITIES = [5, 15, 30, 45, 60];
const CONTOUR_VERTEX_COUNT = 48;

/** Builds an irregular oval that leans to the north-east, as outlook areas often do. */
function buildContour({lat, lon}: Position, radiusDegrees: number): AreaGeometry {
  const ring: Ring = Array.from({length: CONTOUR_VERTEX_COUNT + 1}, (_, index) => {
    const angle = (2 * Math.PI * (index % CONTOUR_VERTEX_COUNT)) / CONTOUR_VERTEX_COUNT;
    const radius = radiusDegrees * (1 + 0.07 * Math.sin(3 * angle + radiusDegrees / 2));
    return [lon + radius * (Math.cos(angle) + 0.5 * Math.sin(angle)), lat + radius * Math.sin(angle)];
  });
  return {type: 'Polygon', coordinates: [ring]};
}

/** Builds nested contours from 5 % up to `peakProbability`, which holds for at least 100 km around `center`. */
export function buildOutlookAreas(center: Position, peakProbability: number, day = 1): FakeOutlookArea[] {
  const probabilities = CONTOUR_PROBABILITIES.filter(probability => probability <= peakProbability);
  return probabilities.map((probability, index) => ({
    day,
    probability,
    geometry: buildContour(center, 1.6 * (probabilities.length - index)),
  }));
}

function formatSpcTime(time: Date): string {
  return time.toISOString().replace(/\D/g, '').slice(0, 12);
}

/** Builds a feature of an outlook file. Without `geometry`, it is the single feature of an outlook without areas. */
export function buildOutlookFeature(times: OutlookTimes, label: string, geometry?: AreaGeometry): object {
  return {
    type: 'Feature',
    geometry: geometry ?? {type: 'GeometryCollection', geometries: []},
    properties: {
      VALID: formatSpcTime(times.validAt),
      EXPIRE: formatSpcTime(times.expiresAt),
      ISSUE: formatSpcTime(times.issuedAt),
      LABEL: label,
    },
  };
}

/** Builds the body of an outlook's .lyr.geojson file. */
export function buildOutlookResponse(times: OutlookTimes, areas: FakeOutlookArea[], emptyLabel = ''): object {
  const features = areas.map(area => buildOutlookFeature(times, (area.probability / 100).toFixed(2), area.geometry));
  return {type: 'FeatureCollection', features: areas.length > 0 ? features : [buildOutlookFeature(times, emptyLabel)]};
}
