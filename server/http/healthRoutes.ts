import {prometheusContentType} from 'prom-client';
import {z} from 'zod';

import type {ServerContext} from '../context';
import {ApiError} from './errors';
import {listSourceHealth, sourceHealthSchema} from './sourceHealth';
import type {Api} from './types';

const healthSchema = z.object({status: z.enum(['ok', 'stale']), sources: z.array(sourceHealthSchema)});

export function registerHealthRoutes(api: Api, context: ServerContext): void {
  // A stale source still returns 200: taking the process out of service would not end a NOAA outage.
  api.get(
    '/health',
    {config: {access: 'public'}, schema: {response: {200: healthSchema}}},
    async (): Promise<z.infer<typeof healthSchema>> => {
      const sources = await listSourceHealth(context).catch(() => {
        throw new ApiError('unavailable', 'The database is unreachable');
      });
      return {status: sources.some(source => source.isStale) ? 'stale' : 'ok', sources};
    },
  );

  api.get('/metrics', {config: {access: 'operator'}}, async (_request, reply) => {
    const text = await context.metrics.renderText();
    return reply.type(prometheusContentType).send(text);
  });
}
