import {z} from 'zod';

import {timestampSchema} from './primitives';

export const RADAR_TILE_SIZE = 256;
export const RADAR_MIN_ZOOM = 0;
export const RADAR_MAX_ZOOM = 9;
/** The colors of NOAA's radar_reflectivity style, from 10 to 70 dBZ in steps of 5. */
export const RADAR_COLORS = [
  '#435FA0',
  '#5DADCE',
  '#50D69F',
  '#0ED414',
  '#0B870F',
  '#0D6008',
  '#FEE101',
  '#EAB32D',
  '#FD0000',
  '#A20F10',
  '#FEFCFF',
  '#E374FC',
  '#AA00FB',
];

export const radarFrameSchema = z.object({time: timestampSchema, tileUrlTemplate: z.string()});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

/** Response of `GET /radar/frames`, oldest frame first. */
export const radarFrameListSchema = z.object({frames: z.array(radarFrameSchema), isStale: z.boolean()});
export type RadarFrameList = z.infer<typeof radarFrameListSchema>;
