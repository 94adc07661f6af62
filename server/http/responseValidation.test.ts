import {expect} from 'vitest';

import {alertListSchema} from '@hail/common/schemas/alerts';
import {forecastSchema} from '@hail/common/schemas/forecasts';
import {stormListSchema} from '@hail/common/schemas/hail';
import {locationListSchema} from '@hail/common/schemas/locations';
import {buildNormanAlert, createMonitoredAccount, publishAlerts} from '@hail/dev/testing/alertSteps';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {pollStorms} from '../hail/storms/pollStorms';

/** Returns an account whose location has conditions, an approaching storm and a warning. */
async function createThreatenedAccount(server) {
  const account = await createMonitoredAccount(server);
  server.noaa.probSevere.addStorm({target: NORMAN});
  await pollStorms(server.context);
  await publishAlerts(server, buildNormanAlert(server));
  await server.context.backgroundTasks.waitUntilIdle();
  return account;
}

test.for([
  {path: '/locations', schema: locationListSchema, listName: 'locations', itemCount: 1},
  {path: '/locations/:id/forecast', schema: forecastSchema, listName: 'hourly', itemCount: 48},
  {path: '/alerts', schema: alertListSchema, listName: 'alerts', itemCount: 2},
  {path: '/storms', schema: stormListSchema, listName: 'storms', itemCount: 1},
])('GET $path returns exactly the properties of its schema', async ({path, schema, listName, itemCount}, {server}) => {
  const account = await createThreatenedAccount(server);
  const {locations} = await account.fetchJson('GET', '/locations');

  const body = await account.fetchJson('GET', path.replace(':id', locations[0].id));

  expect(body[listName]).toHaveLength(itemCount);
  expect(schema.parse(body)).toEqual(body);
});
