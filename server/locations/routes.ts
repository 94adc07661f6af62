import {
  locationCreateSchema,
  locationListSchema,
  locationOrderSchema,
  locationSchema,
  locationUpdateSchema,
} from '@hail/common/schemas/locations';
import {idParamsSchema, positionSchema, type Position} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../context';
import {isInsideCoverage} from '../geocoding/coverage';
import {ApiError} from '../http/errors';
import {WITHOUT_RESPONSE_VALIDATION} from '../http/responseValidation';
import type {Api} from '../http/types';
import {listLocations} from './listLocations';
import {deleteLocation, getLocationById, insertLocation, reorderLocations, updateLocation} from './locationStore';
import {startMonitoring} from './startMonitoring';

function assertInsideCoverage(position: Position): void {
  if (!isInsideCoverage(position)) {
    throw new ApiError('outside_coverage', 'Outside coverage');
  }
}

export function registerLocationRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/locations',
    {...WITHOUT_RESPONSE_VALIDATION, schema: {response: {200: locationListSchema}}},
    async ({session}) => ({
      locations: await listLocations(context, session.user),
    }),
  );

  api.post(
    '/locations',
    {schema: {body: locationCreateSchema, response: {200: locationSchema, 201: locationSchema}}},
    async ({session: {user}, body}, reply) => {
      assertInsideCoverage(body);
      const isCreated = await insertLocation(context, user.id, body);
      if (isCreated) {
        await startMonitoring(context, user.id, body);
      }
      return reply.status(isCreated ? 201 : 200).send(getLocationById(await listLocations(context, user), body.id));
    },
  );

  api.patch(
    '/locations/:id',
    {schema: {params: idParamsSchema, body: locationUpdateSchema, response: {200: locationSchema}}},
    async ({session: {user}, params: {id}, body}) => {
      const position = positionSchema.safeParse(body).data;
      if (position !== undefined) {
        assertInsideCoverage(position);
      }
      const hasMoved = await updateLocation(context, user.id, id, body);
      if (position !== undefined && hasMoved) {
        await startMonitoring(context, user.id, {id, ...position});
      }
      return getLocationById(await listLocations(context, user), id);
    },
  );

  api.delete('/locations/:id', {schema: {params: idParamsSchema}}, async ({session, params}, reply) => {
    await deleteLocation(context.database, session.user.id, params.id);
    return reply.status(204).send();
  });

  // A POST, so that no position appears in the access log of a proxy.
  api.post('/coverage-check', {schema: {body: positionSchema}}, ({body}, reply) => {
    assertInsideCoverage(body);
    return reply.status(204).send();
  });

  api.put('/location-order', {schema: {body: locationOrderSchema}}, async ({session, body}, reply) => {
    await reorderLocations(context.database, session.user.id, body.locationIds);
    return reply.status(204).send();
  });
}
