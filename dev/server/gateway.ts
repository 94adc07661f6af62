import cors from '@fastify/cors';
import Fastify, {type FastifyInstance} from 'fastify';

import type {Api} from '@hail/server/http/types';
import type {FakeDevice} from './FakeDevice';

/**
 * Creates the server in front of `api`. It adds the CORS headers that only a browser needs, and passes on each request
 * that matches none of its own routes. While `device` is offline, it closes the connection of such a request.
 */
export async function createGateway(api: Api, device: FakeDevice, allowedOrigins: string[]): Promise<FastifyInstance> {
  await api.ready();
  const gateway = Fastify({forceCloseConnections: true});
  await gateway.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
  gateway.addHook('onRequest', async (request, reply) => {
    if (!request.is404) {
      return;
    }
    reply.hijack();
    if (device.settings.isOffline) {
      request.socket.destroy();
      return;
    }
    Object.entries(reply.getHeaders()).forEach(([name, value]) => reply.raw.setHeader(name, String(value)));
    api.routing(request.raw, reply.raw);
  });
  return gateway;
}
