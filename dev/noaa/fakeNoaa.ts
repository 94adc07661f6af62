import {EventEmitter} from 'node:events';

import Fastify from 'fastify';

import {FakeAlertFeed} from './FakeAlertFeed';
import {FakeForecastService} from './FakeForecastService';
import {FakeProbSevere} from './FakeProbSevere';
import {FakeRadar} from './FakeRadar';
import {FakeSpc} from './FakeSpc';

/** A fixed response in place of the normal one, or no response at all. */
export type ResponseOverride = {status: number; body?: string | Buffer; headers?: Record<string, string>} | 'hang';

/** One loopback HTTP server that simulates all four NOAA origins, in their real formats. */
export interface FakeNoaa {
  url: string;
  /** The server's four `*_BASE_URL` variables, set to `url`. */
  environment: Record<string, string>;
  alerts: FakeAlertFeed;
  forecasts: FakeForecastService;
  spc: FakeSpc;
  probSevere: FakeProbSevere;
  radar: FakeRadar;
  /** Overrides by URL prefix, such as `/points`. */
  overrides: Map<string, ResponseOverride>;
  /** The path and query of each request, oldest first. */
  requestedUrls: string[];
  /** Emits `request` before the response is sent. */
  events: EventEmitter<{request: [url: string]}>;
  close: () => Promise<void>;
}

export async function startFakeNoaa(getNow: () => Date): Promise<FakeNoaa> {
  const app = Fastify({forceCloseConnections: true});
  const overrides = new Map<string, ResponseOverride>();
  const requestedUrls: string[] = [];
  const events: FakeNoaa['events'] = new EventEmitter();
  app.addHook('onRequest', (request, reply, done) => {
    requestedUrls.push(request.url);
    events.emit('request', request.url);
    const override = [...overrides].find(([prefix]) => request.url.startsWith(prefix))?.[1];
    if (override === undefined) {
      done();
    } else if (override !== 'hang') {
      void reply
        .status(override.status)
        .headers(override.headers ?? {})
        .send(override.body);
    }
  });

  const probSevere = new FakeProbSevere(getNow);
  const services = {
    alerts: new FakeAlertFeed(getNow),
    forecasts: new FakeForecastService(getNow),
    spc: new FakeSpc(getNow),
    probSevere,
    radar: new FakeRadar(getNow, probSevere),
  };
  Object.values(services).forEach(service => service.registerRoutes(app));

  const url = await app.listen({host: '127.0.0.1', port: 0});
  const environment = {NWS_BASE_URL: url, SPC_BASE_URL: url, PROBSEVERE_BASE_URL: url, RADAR_BASE_URL: url};
  return {...services, url, environment, overrides, requestedUrls, events, close: () => app.close()};
}
