import {z} from 'zod';

import {RADAR_MAX_ZOOM, RADAR_MIN_ZOOM, radarFrameListSchema} from '@hail/common/schemas/radar';
import type {ServerContext} from '../context';
import type {Api} from '../http/types';
import {listFrames} from './frameList';
import {createTileCache} from './tileCache';

// One spelling per number, so that a tile has one URL for a CDN to cache.
const wholeNumberSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,14})$/, 'Expected a whole number')
  .transform(Number);

const tileParamsSchema = z
  .object({
    timeMs: wholeNumberSchema,
    z: wholeNumberSchema.pipe(z.number().min(RADAR_MIN_ZOOM).max(RADAR_MAX_ZOOM)),
    x: wholeNumberSchema,
    y: wholeNumberSchema,
  })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'Expected x and y below 2^z');

const TILE_HEADERS = {
  'content-type': 'image/png',
  // A tile's URL holds its scan time, and a frame is listed for 2 hours.
  'cache-control': 'public, max-age=7200, immutable',
  'cross-origin-resource-policy': 'cross-origin',
  'access-control-allow-origin': '*',
};

export function registerRadarRoutes(api: Api, context: ServerContext): void {
  const tileCache = createTileCache(context);

  api.get('/radar/frames', {schema: {response: {200: radarFrameListSchema}}}, ({session}) =>
    listFrames(context, session.user.id),
  );

  api.get(
    '/radar/tiles/:timeMs/:z/:x/:y.png',
    {config: {access: 'public'}, schema: {params: tileParamsSchema}},
    async ({params}, reply) => {
      const image = await tileCache.getImage(params);
      return reply.headers(TILE_HEADERS).send(image);
    },
  );
}
