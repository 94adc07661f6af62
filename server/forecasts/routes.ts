import {forecastSchema} from '@hail/common/schemas/forecasts';
import {idParamsSchema} from '@hail/common/schemas/primitives';
import type {ServerContext} from '../context';
import {WITHOUT_RESPONSE_VALIDATION} from '../http/responseValidation';
import type {Api} from '../http/types';
import {getLocationById, loadLocations} from '../locations/locationStore';
import {loadForecast} from './loadForecast';

export function registerForecastRoutes(api: Api, context: ServerContext): void {
  api.get(
    '/locations/:id/forecast',
    {...WITHOUT_RESPONSE_VALIDATION, schema: {params: idParamsSchema, response: {200: forecastSchema}}},
    async ({session, params}) => {
      const locations = await loadLocations(context.database, session.user.id);
      return loadForecast(context, getLocationById(locations, params.id));
    },
  );
}
