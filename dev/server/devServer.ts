import cors from '@fastify/cors';
import Fastify from 'fastify';
import getPort from 'get-port';

import {createApi} from '@hail/server/http/api';
import {registerControlPage} from '../control/page';
import {registerControlRoutes} from '../control/routes';
import {createDevContext, type DevContext} from './devContext';
import {startScenario} from './scenarios';
import {recreateSubscriptions} from './subscriptions';
import {seedTestLogins} from './testLogins';

export const LOOPBACK_HOST = '127.0.0.1';

export interface DevServerOptions {
  databaseUrl: string;
  /** The origin that serves the dev app to a browser; null when the app runs on a phone. */
  appOrigin: string | null;
  host?: string;
  /** Another port is used when this one is omitted or busy. */
  preferredPort?: number;
  isLive?: boolean;
}

export interface DevServer {
  dev: DevContext;
  /** The origin of the API, whose root path is the control page. */
  url: string;
  close: () => Promise<void>;
}

/** Serves the production API on fakes, with the control routes in front. Starts no scheduled job or queue worker. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {databaseUrl, appOrigin, host = LOOPBACK_HOST, preferredPort, isLive = false} = options;
  const port = await getPort({host, port: preferredPort});
  const url = `http://${host}:${port}`;
  const dev = await createDevContext({databaseUrl, publicUrl: url, isLive});
  const api = await createApi(dev.context);

  const gateway = Fastify({forceCloseConnections: true});
  await gateway.register(cors, {
    origin: appOrigin ?? false,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
  // A request that matches no control route goes to the API, unless the device is offline.
  gateway.addHook('onRequest', async (request, reply) => {
    if (!request.is404) {
      return;
    }
    reply.hijack();
    if (dev.device.settings.isOffline) {
      request.socket.destroy();
      return;
    }
    Object.entries(reply.getHeaders()).forEach(([name, value]) => reply.raw.setHeader(name, String(value)));
    api.routing(request.raw, reply.raw);
  });
  registerControlPage(gateway);
  registerControlRoutes(gateway, dev, appOrigin && buildPreviewUrl(appOrigin, url));
  await api.ready();
  await gateway.listen({host, port});

  await recreateSubscriptions(dev);
  await seedTestLogins(dev);
  if (!isLive) {
    await startScenario(dev, 'calm');
  }

  async function close(): Promise<void> {
    await gateway.close();
    await Promise.all([api.close(), dev.context.backgroundTasks.stop()]);
    await Promise.all([dev.noaa.close(), dev.context.database.destroy()]);
  }
  return {dev, url, close};
}

/** Returns the address at which the dev app uses the API at `apiUrl`. */
export function buildPreviewUrl(appOrigin: string, apiUrl: string): string {
  return `${appOrigin}/?apiUrl=${encodeURIComponent(apiUrl)}`;
}
