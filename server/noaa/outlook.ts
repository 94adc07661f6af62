import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {DAY_MS} from '@hail/common/durations';
import type {DailyForecast} from '@hail/common/schemas/forecasts';
import {areaGeometrySchema, type AreaGeometry} from '@hail/common/schemas/primitives';
import {createArea} from '../geometry/area';
import {instantSchema} from './alertMessage';

export interface OutlookArea {
  /** The chance, in percent, of an event within 25 miles of a point during the outlook's period. */
  probability: number;
  geometry: AreaGeometry;
}

/** One issuance of an SPC outlook. Its period ends at 12:00 UTC. */
export interface Outlook {
  kind: DailyForecast['hailProbKind'];
  issuedAt: Date;
  validAt: Date;
  expiresAt: Date;
  areas: OutlookArea[];
  /** False when SPC states that it cannot forecast the period, so that the probability is unknown instead of low. */
  isPredictable: boolean;
}

/** Day 8 is the seventh calendar day between midnight and SPC's morning issuances. */
export const OUTLOOK_DAYS = [1, 2, 3, 4, 5, 6, 7, 8];
const LAST_HAIL_DAY = 2;
const MAX_PERIOD_MS = 2 * DAY_MS;

/** Parses a UTC time such as `202610121948`. */
const spcTimeSchema = z
  .string()
  .transform(text => text.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5:00Z'))
  .pipe(instantSchema);
const featureSchema = z.object({
  geometry: z.unknown(),
  properties: z.object({LABEL: z.string(), ISSUE: spcTimeSchema, VALID: spcTimeSchema, EXPIRE: spcTimeSchema}),
});
const outlookSchema = z.object({features: z.tuple([featureSchema], featureSchema)});
const emptyGeometrySchema = z.object({geometries: z.tuple([])});
// A stray vertex would stretch an area over locations that SPC did not include.
const outlookGeometrySchema = areaGeometrySchema.refine(geometry => {
  const [west, south, east, north] = createArea(geometry).bbox;
  return west >= -180 && east <= -50 && south >= 5 && north <= 85;
}, 'Expected an area in North America');

/** The probability is in LABEL, not in DN: an intensity area (CIG1, SIGN) has a DN that is not a probability. */
function parseAreas({geometry, properties: {LABEL}}: z.infer<typeof featureSchema>): OutlookArea[] {
  if (/^(CIG\d|SIGN|.+ Too Low)$/.test(LABEL) || emptyGeometrySchema.safeParse(geometry).success) {
    return [];
  }
  if (!/^0\.\d\d?$/.test(LABEL)) {
    throw new Error(`Outlook LABEL "${LABEL}" is unknown; expected a probability such as 0.15`);
  }
  return [{probability: Math.round(Number(LABEL) * 100), geometry: outlookGeometrySchema.parse(geometry)}];
}

/**
 * Parses the GeoJSON file of `day`. Throws when it has expired at `now`, and when any area is malformed: skipping the
 * area would lower the risk unnoticed.
 */
export function parseOutlook(body: unknown, day: number, now: Date): Outlook {
  const {features} = outlookSchema.parse(body);
  const {ISSUE: issuedAt, VALID: validAt, EXPIRE: expiresAt} = features[0].properties;
  const periodMs = expiresAt.getTime() - validAt.getTime();
  if (periodMs <= 0 || periodMs > MAX_PERIOD_MS) {
    throw new Error(`Day ${day} outlook has the invalid period ${validAt.toISOString()} to ${expiresAt.toISOString()}`);
  }
  if (expiresAt <= now) {
    throw new Error(`Day ${day} outlook expired at ${expiresAt.toISOString()}`);
  }
  return {
    kind: day <= LAST_HAIL_DAY ? 'hail' : 'anySevere',
    issuedAt,
    validAt,
    expiresAt,
    areas: features.flatMap(parseAreas),
    isPredictable: features.every(feature => feature.properties.LABEL !== 'Predictability Too Low'),
  };
}

function getProductPath(day: number): string {
  if (day <= LAST_HAIL_DAY) {
    return `outlook/day${day}otlk_hail`;
  }
  return day === 3 ? 'outlook/day3otlk_prob' : `exper/day4-8/day${day}prob`;
}

export async function fetchOutlook(spc: AxiosInstance, day: number, now: Date): Promise<Outlook> {
  const {data} = await spc.get<unknown>(`/products/${getProductPath(day)}.lyr.geojson`);
  return parseOutlook(data, day, now);
}
