import getPort from 'get-port';

import {openDatabase} from '@hail/server/database/openDatabase';
import {createApi} from '@hail/server/http/api';
import {createLogger, type Logger} from '@hail/server/logger';
import {registerControlPage} from '../control/page';
import {registerControlRoutes} from '../control/routes';
import {drawOutlookMap} from '../noaa/drawOutlookMap';
import {startFakeNoaa} from '../noaa/fakeNoaa';
import {createDevContext, type DevContext} from './devContext';
import {createGateway} from './gateway';
import {startScenario} from './scenarios';
import {recreateSubscriptions} from './subscriptions';
import {seedTestLogins} from './testLogins';

export const LOOPBACK_HOST = '127.0.0.1';

interface DevServerOptions {
  databaseUrl: string;
  /** The origin that serves the dev app to a browser; null when the app runs on a phone. */
  appOrigin: string | null;
  host?: string;
  /** Another port is used when this one is omitted or busy. */
  preferredPort?: number;
  isLive?: boolean;
  logger?: Logger;
}

export interface DevServer {
  dev: DevContext;
  /** The origin of the API, whose root path is the control page. */
  url: string;
  close: () => Promise<void>;
}

function getNow(): Date {
  return new Date();
}

/** Serves the production API on fakes, with the control routes in front. Starts no scheduled job or queue worker. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {databaseUrl, appOrigin, preferredPort} = options;
  const {host = LOOPBACK_HOST, isLive = false, logger = createLogger('silent')} = options;
  const database = await openDatabase({DATABASE_URL: databaseUrl}, logger);
  const noaa = await startFakeNoaa(getNow);
  noaa.spc.drawImage = drawOutlookMap;
  // Another listener can take the port until the gateway listens, so it is selected after the slow steps.
  const port = await getPort({host, port: preferredPort});
  const url = `http://${host}:${port}`;
  const dev = createDevContext({database, noaa, publicUrl: url, logger, getNow, isLive});
  const api = await createApi(dev.context);

  // Expo prints the app's origin with the host name localhost.
  const allowedOrigins = appOrigin === null ? [] : [appOrigin, appOrigin.replace(LOOPBACK_HOST, 'localhost')];
  const gateway = await createGateway(api, dev.device, allowedOrigins);
  registerControlPage(gateway);
  registerControlRoutes(gateway, dev, appOrigin && buildPreviewUrl(appOrigin, url));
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
