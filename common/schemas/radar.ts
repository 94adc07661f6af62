import {z} from 'zod';

import {timestampSchema} from './primitives';

export const RADAR_TILE_SIZE = 256;
export const RADAR_MIN_ZOOM = 0;
export const RADAR_MAX_ZOOM = 9;

export const radarFrameSchema = z.object({time: timestampSchema, tileUrlTemplate: z.string()});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

/** Response of `GET /radar/frames`, oldest frame first. */
export const radarFrameListSchema = z.object({frames: z.array(radarFrameSchema), isStale: z.boolean()});
export type RadarFrameList = z.infer<typeof radarFrameListSchema>;
