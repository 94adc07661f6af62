import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {deviceRegistrationSchema} from '@hail/common/schemas/devices';
import type {Position} from '@hail/common/schemas/primitives';
import {buildLocationZoneKeys, parseZoneUrl} from './zoneKeys';

interface Point {
  zoneKeys: string[];
  timeZone: string | null;
  /** Such as `TOP/32,81`. Null offshore and in American Samoa, which have zones but no forecast grid. */
  gridpointId: string | null;
}

const GRIDPOINT_URL_PATTERN = /\/gridpoints\/([A-Z]{3}\/\d+,\d+)$/;

const zoneUrlSchema = z.string().refine(url => parseZoneUrl(url).length > 0, 'Expected a zone URL');
const pointSchema = z.object({
  properties: z.object({
    forecastZone: zoneUrlSchema,
    county: zoneUrlSchema.nullish(),
    fireWeatherZone: zoneUrlSchema.nullish(),
    // Alerts depend on the zones, so an unusable time zone or grid does not reject them.
    timeZone: deviceRegistrationSchema.shape.timeZone.nullable().catch(null),
    forecastGridData: z.string().catch(''),
  }),
});

/** Parses a /points body. Throws when its zones are unreadable. */
export function parsePoint(body: unknown): Point {
  const {forecastZone, county, fireWeatherZone, timeZone, forecastGridData} = pointSchema.parse(body).properties;
  return {
    zoneKeys: buildLocationZoneKeys([forecastZone, county, fireWeatherZone].filter(url => typeof url === 'string')),
    timeZone,
    gridpointId: GRIDPOINT_URL_PATTERN.exec(forecastGridData)?.[1] ?? null,
  };
}

export async function fetchPoint(nws: AxiosInstance, {lat, lon}: Position): Promise<Point> {
  // NWS redirects a coordinate with more than four decimals.
  const {data} = await nws.get<unknown>(`/points/${Number(lat.toFixed(4))},${Number(lon.toFixed(4))}`);
  return parsePoint(data);
}
