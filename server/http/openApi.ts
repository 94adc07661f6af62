import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

import {APP_NAME} from '@hail/common/appIdentity';
import type {Api} from './types';

/** Serves a document of the routes that are registered after this call, generated from their zod schemas. */
export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: `${APP_NAME} API`, version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    transform: input => {
      const {schema, url} = jsonSchemaTransform(input);
      return {url, schema: {...schema, security: input.route.config?.access === 'public' ? [] : [{bearer: []}]}};
    },
  });
  api.get('/openapi.json', {config: {access: 'public'}}, () => api.swagger());
}
