import type {AxiosInstance} from 'axios';
import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';

import {SECOND_MS} from '@hail/common/durations';
import {RADAR_TILE_SIZE} from '@hail/common/schemas/radar';
import {isCompletePng} from './png';

/** In degrees from -180 to 180, or in Web Mercator meters. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

/** In drawing order: `conus` covers `carib` where they overlap. */
export const RADAR_REGIONS = ['hawaii', 'alaska', 'carib', 'guam', 'conus'] as const;
export type RadarRegion = (typeof RADAR_REGIONS)[number];

export const RADAR_REGION_BOXES: Record<RadarRegion, BoundingBox> = {
  hawaii: [-164, 15, -151, 26],
  alaska: [-176, 50, -126, 72],
  carib: [-90, 10, -60, 25],
  guam: [140, 9, 150, 18],
  conus: [-130, 20, -60, 55],
};

export interface RadarImageRequest {
  regions: RadarRegion[];
  /** Each region is drawn from its scan nearest to this time. */
  time: Date;
  mercatorBox: BoundingBox;
}

const IMAGE_TIMEOUT_MS = 8 * SECOND_MS;
/** An uncompressed tile has 256 kB, and a capabilities document 8 kB. */
const MAX_RESPONSE_BYTES = 512 * 1024;

const timeListSchema = z
  .string()
  .transform(list => list.split(',').map(instant => instant.trim()))
  .pipe(z.array(z.iso.datetime()));
const layerSchema = z.object({Layer: z.object({Dimension: timeListSchema})});
const capabilitiesSchema = z.object({WMS_Capabilities: z.object({Capability: z.object({Layer: layerSchema})})});

/** Returns the scan times of a WMS 1.3.0 capabilities document, oldest first. Throws when it lists none. */
export function parseScanTimes(xml: string): Date[] {
  const {WMS_Capabilities} = capabilitiesSchema.parse(new XMLParser().parse(xml));
  return WMS_Capabilities.Capability.Layer.Layer.Dimension.sort().map(instant => new Date(instant));
}

export async function fetchScanTimes(radar: AxiosInstance, region: RadarRegion): Promise<Date[]> {
  const {data} = await radar.get<string>(`/geoserver/${region}/${region}_bref_qcd/ows`, {
    params: {service: 'WMS', version: '1.3.0', request: 'GetCapabilities'},
    responseType: 'text',
    maxContentLength: MAX_RESPONSE_BYTES,
  });
  return parseScanTimes(data);
}

/** Returns one tile of base reflectivity as a PNG. */
export async function fetchRadarImage(
  radar: AxiosInstance,
  {regions, time, mercatorBox}: RadarImageRequest,
): Promise<Buffer> {
  const {data, headers} = await radar.get<ArrayBuffer>('/geoserver/ows', {
    params: {
      service: 'WMS',
      version: '1.1.1',
      request: 'GetMap',
      layers: regions.map(region => `${region}:${region}_bref_qcd`).join(),
      styles: '',
      format: 'image/png',
      transparent: true,
      srs: 'EPSG:3857',
      width: RADAR_TILE_SIZE,
      height: RADAR_TILE_SIZE,
      bbox: mercatorBox.join(),
      time: time.toISOString(),
    },
    responseType: 'arraybuffer',
    timeout: IMAGE_TIMEOUT_MS,
    maxContentLength: MAX_RESPONSE_BYTES,
  });
  // GeoServer returns 200 for its failures: an XML exception, or a transparent image with a Warning header.
  const body = Buffer.from(data);
  if (!isCompletePng(body)) {
    throw new Error(`The GetMap response of ${body.length} bytes is not a complete PNG`);
  }
  if (String(headers.warning).includes('No nearest value found')) {
    throw new Error(`GetMap found no scan near ${time.toISOString()}`);
  }
  return body;
}
