import type {LightMyRequestResponse} from 'fastify';

import {hailOutlookSchema} from '@hail/common/schemas/hail';
import {radarFrameListSchema} from '@hail/common/schemas/radar';
import {createSession} from '@hail/server/accounts/sessions';
import {buildNormanAlert} from '../testing/alertSteps';
import type {TestAccount} from '../testing/TestAccount';
import type {TestServer} from '../testing/testServer';
import {formatRoute, ROUTE_TABLE} from './routeTable';

interface RouteResources {
  /** An owner with a device and a location inside an active warning. */
  account: TestAccount;
  /** The URL of each route with path parameters. */
  urlByPath: Record<string, string>;
}

/** Creates the resources that the path parameters of ROUTE_TABLE refer to. */
export async function createRouteResources(server: TestServer): Promise<RouteResources> {
  const account = await server.createAccount();
  await account.registerDevice({}, 'installation');
  const location = await account.addLocation({name: 'Private driveway'});
  const warning = buildNormanAlert(server);
  server.noaa.alerts.features = [warning];
  await server.runCycle();

  const {imageUrl} = hailOutlookSchema.parse(await account.fetchJson('GET', '/hail-outlook'));
  const {frames} = radarFrameListSchema.parse(await account.fetchJson('GET', '/radar/frames'));
  const frameTimeMs = Math.max(...frames.map(frame => Date.parse(frame.time)));
  const urlByPath = {
    '/alerts/:id': `/alerts/${warning.properties.id}`,
    '/devices/:id': '/devices/installation',
    '/hail-outlook/images/:digest.png': new URL(imageUrl).pathname,
    '/locations/:id': `/locations/${location.id}`,
    '/locations/:id/forecast': `/locations/${location.id}/forecast`,
    '/radar/tiles/:timeMs/:z/:x/:y.png': `/radar/tiles/${frameTimeMs}/7/29/50.png`,
  };
  return {account, urlByPath};
}

/** Sends the requests of ROUTE_TABLE as `caller`, or without a session. Returns the responses by route. */
export async function callEveryRoute(
  {api, context}: TestServer,
  {urlByPath}: RouteResources,
  caller?: TestAccount,
): Promise<Map<string, LightMyRequestResponse>> {
  const responseByRoute = new Map<string, LightMyRequestResponse>();
  let sessionToken = caller?.sessionToken;
  for (const route of ROUTE_TABLE) {
    const {method, path, body, query} = route;
    const headers = sessionToken === undefined ? {} : {authorization: `Bearer ${sessionToken}`};
    const response = await api.inject({method, url: urlByPath[path] ?? path, body, query, headers});
    responseByRoute.set(formatRoute(route), response);
    if (caller !== undefined && path === '/auth/sign-out') {
      sessionToken = await createSession(context.database, caller.userId, context.getNow());
    }
  }
  return responseByRoute;
}
