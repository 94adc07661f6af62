import {z} from 'zod';

import {HOUR_MS} from '@hail/common/durations';
import {deviceRegistrationSchema} from '@hail/common/schemas/devices';
import type {ServerContext} from '../context';
import {consumeRateLimits} from '../http/rateLimit';
import type {Api} from '../http/types';
import {registerDevice} from './devices';
import {enqueueTestNotification} from './testNotification';

const TEST_NOTIFICATION_LIMIT = {name: 'test-notification', maxAttemptCount: 20, windowMs: HOUR_MS};

const deviceParamsSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, 'Expected 1 to 64 letters, digits or dashes'),
});

export function registerDeviceRoutes(api: Api, context: ServerContext): void {
  api.put(
    '/devices/:id',
    {config: {access: 'signedIn'}, schema: {params: deviceParamsSchema, body: deviceRegistrationSchema}},
    async ({session, params, body}, reply) => {
      await registerDevice(context, session, params.id, body);
      return reply.status(204).send();
    },
  );

  api.post('/test-notification', async ({session}, reply) => {
    await consumeRateLimits(context, [{...TEST_NOTIFICATION_LIMIT, subject: session.user.id}]);
    await enqueueTestNotification(context, session);
    return reply.status(204).send();
  });
}
