import type {FastifyInstance} from 'fastify';

import {buildAlertFeature} from './alertFeature';

/** Serves /alerts/active. */
export class FakeAlertFeed {
  features: unknown[] = [];
  /** The response's `updated` time; null means the current time. */
  updatedAt: Date | null = null;

  constructor(private readonly getNow: () => Date) {}

  registerRoutes(app: FastifyInstance): void {
    app.get('/alerts/active', (_request, reply) => {
      // Like the real feed, this one carries a test message and is never empty.
      const testMessage = buildAlertFeature(this.getNow(), {event: 'Test Message', status: 'Test'});
      return reply.type('application/geo+json').send({
        type: 'FeatureCollection',
        features: [...this.features, testMessage],
        title: 'Current watches, warnings, and advisories',
        updated: (this.updatedAt ?? this.getNow()).toISOString(),
      });
    });
  }
}
