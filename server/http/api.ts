import helmet from '@fastify/helmet';
import Fastify, {LogController, type FastifyBaseLogger} from 'fastify';
import {serializerCompiler, validatorCompiler, type ZodTypeProvider} from 'fastify-type-provider-zod';

import {SECOND_MS} from '@hail/common/durations';
import {MAX_REQUEST_BODY_BYTES} from '@hail/common/limits';
import {registerAccountRoutes} from '../accounts/routes';
import {registerPreferenceRoutes} from '../alerts/preferenceRoutes';
import {registerAlertRoutes} from '../alerts/routes';
import {registerBillingRoutes} from '../billing/routes';
import type {ServerContext} from '../context';
import {registerForecastRoutes} from '../forecasts/routes';
import {registerGeocodingRoutes} from '../geocoding/routes';
import {registerOutlookRoutes} from '../hail/outlook/routes';
import {registerStormRoutes} from '../hail/storms/routes';
import {registerLocationRoutes} from '../locations/routes';
import {registerDeviceRoutes} from '../notifications/routes';
import {registerRadarRoutes} from '../radar/routes';
import {enforceAccess} from './access';
import {ApiError, sendErrorResponse} from './errors';
import {registerHealthRoutes} from './healthRoutes';
import {registerOpenApi} from './openApi';
import type {Api} from './types';

const ROUTE_REGISTRARS: ((api: Api, context: ServerContext) => void)[] = [
  registerAccountRoutes,
  registerAlertRoutes,
  registerBillingRoutes,
  registerDeviceRoutes,
  registerForecastRoutes,
  registerGeocodingRoutes,
  registerHealthRoutes,
  registerLocationRoutes,
  registerOutlookRoutes,
  registerPreferenceRoutes,
  registerRadarRoutes,
  registerStormRoutes,
];

/** Many clients send a JSON content type with every request. Fastify's own parser refuses it without a body. */
function acceptEmptyJsonBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}

/** Builds the HTTP API. The caller starts it with `listen`. */
export async function createApi(context: ServerContext): Promise<Api> {
  const logger: FastifyBaseLogger = context.logger;
  const api = Fastify({
    loggerInstance: logger,
    // The built-in request log holds the URL, which can contain a token, an address or a tile position.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: context.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: 30 * SECOND_MS,
    routerOptions: {maxParamLength: 1000},
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider<ZodTypeProvider>();
  acceptEmptyJsonBodies(api);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendErrorResponse);
  api.setNotFoundHandler(request => {
    throw new ApiError('not_found', `No ${request.method} route matches this path`);
  });

  await api.register(helmet);
  api.decorateRequest('session');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await enforceAccess(context, request);
  });
  api.addHook('onResponse', async ({log, method, routeOptions}, {statusCode, elapsedTime}) => {
    log.info({method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime)}, 'Request completed');
  });

  await registerOpenApi(api);
  ROUTE_REGISTRARS.forEach(registerRoutes => registerRoutes(api, context));
  return api;
}
