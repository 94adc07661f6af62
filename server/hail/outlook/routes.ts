import {LRUCache} from 'lru-cache';
import {z} from 'zod';

import {hailOutlookSchema} from '@hail/common/schemas/hail';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import {ApiError} from '../../http/errors';
import type {Api} from '../../http/types';
import {isStale} from '../../noaa/sourceStatus';

const imageParamsSchema = z.object({digest: z.hash('sha256')});

async function loadPng(database: Database, digest: string): Promise<Buffer> {
  const {png} = await database
    .selectFrom('outlookImages')
    .select('png')
    .where('digest', '=', digest)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No outlook image has the digest ${digest}`));
  return png;
}

export function registerOutlookRoutes(api: Api, {database, settings, getNow}: ServerContext): void {
  const pngByDigest = new LRUCache<string, Buffer>({
    max: 4,
    ignoreFetchAbort: true,
    fetchMethod: digest => loadPng(database, digest),
  });

  api.get('/hail-outlook', {config: {access: 'public'}, schema: {response: {200: hailOutlookSchema}}}, async () => {
    const {digest, issuedAt, fetchedAt} = await database
      .selectFrom('outlookImages')
      .select(['digest', 'issuedAt', 'fetchedAt'])
      .orderBy('issuedAt', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'Forecast unavailable'));
    return {
      imageUrl: `${settings.PUBLIC_URL}/hail-outlook/images/${digest}.png`,
      issuedAt: issuedAt.toISOString(),
      fetchedAt: fetchedAt.toISOString(),
      isStale: isStale(fetchedAt, getNow()),
    };
  });

  api.get(
    '/hail-outlook/images/:digest.png',
    {config: {access: 'public'}, schema: {params: imageParamsSchema}},
    async ({params: {digest}}, reply) => {
      const png = await pngByDigest.forceFetch(digest);
      return reply
        .type('image/png')
        .headers({'cache-control': 'public, max-age=86400, immutable', 'cross-origin-resource-policy': 'cross-origin'})
        .send(png);
    },
  );
}
