import {z} from 'zod';

import {alertListSchema, alertSchema, MAX_ALERT_ID_LENGTH} from '@hail/common/schemas/alerts';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {WITHOUT_RESPONSE_VALIDATION} from '../http/responseValidation';
import type {Api} from '../http/types';
import {loadUserWeather} from '../locations/userWeather';
import {isStale} from '../noaa/sourceStatus';
import {listEarlyHailAlerts} from './earlyHailAlertViews';
import {findNwsAlert, listNwsAlerts} from './nwsAlertViews';

const alertParamsSchema = z.object({
  id: z
    .string()
    .max(MAX_ALERT_ID_LENGTH)
    .regex(/^[^\0]+$/, 'Expected an alert id'),
});

export function registerAlertRoutes(api: Api, context: ServerContext): void {
  const {database} = context;

  api.get(
    '/alerts',
    {...WITHOUT_RESPONSE_VALIDATION, schema: {response: {200: alertListSchema}}},
    async ({session}) => {
      const userWeather = await loadUserWeather(context, session.user);
      const alerts = await Promise.all([
        listNwsAlerts(database, userWeather),
        listEarlyHailAlerts(database, userWeather),
      ]);
      const {lastSuccessAt} = userWeather.weather.sources.alerts;
      return {
        alerts: alerts.flat().sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt)),
        fetchedAt: lastSuccessAt?.toISOString() ?? null,
        isStale: isStale(lastSuccessAt, userWeather.now),
      };
    },
  );

  api.get(
    '/alerts/:id',
    {schema: {params: alertParamsSchema, response: {200: alertSchema}}},
    async ({session, params: {id}}) => {
      const userWeather = await loadUserWeather(context, session.user);
      const alert =
        (await findNwsAlert(database, userWeather, id)) ??
        (await listEarlyHailAlerts(database, userWeather)).find(({messageIds}) => messageIds.includes(id));
      if (alert === undefined) {
        throw new ApiError('not_found', `No alert with id ${id} covers a location of this account`);
      }
      return alert;
    },
  );
}
