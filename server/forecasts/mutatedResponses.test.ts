import fc from 'fast-check';
import {expect} from 'vitest';

import {buildGridpointResponse} from '@hail/dev/noaa/gridpointResponse';
import {buildOutlookResponse} from '@hail/dev/noaa/outlookResponse';
import {buildPointResponse, getFakeGridpointId} from '@hail/dev/noaa/pointResponse';
import {buildObservationResponse, buildStationListResponse} from '@hail/dev/noaa/stationResponses';
import {buildOutlook} from '@hail/dev/testing/forecastBuilders';
import {generateMutatedJson} from '@hail/dev/testing/mutateJson';
import {buildSquare, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {TEST_START_TIME} from '@hail/dev/testing/testServer';
import {pollOutlooks} from '../hail/outlook/pollOutlooks';
import {retryPointLookups} from './retryPointLookups';

/** Keeps two entries per layer, so that mutations also reach the structure around the entries. */
function shortenLayers(gridpoint) {
  return JSON.parse(JSON.stringify(gridpoint), (key, value) => (key === 'values' ? value.slice(5, 7) : value));
}

const RESPONSES = [
  {path: '/points', body: buildPointResponse(NORMAN)},
  {path: '/gridpoints', body: shortenLayers(buildGridpointResponse(NORMAN, TEST_START_TIME))},
  {
    path: `/gridpoints/${getFakeGridpointId(NORMAN)}/stations`,
    body: buildStationListResponse([{id: '3300X5010', ...NORMAN}]),
  },
  {path: '/stations', body: buildObservationResponse(TEST_START_TIME, {tempC: 22, windKmh: 18, windDeg: 170})},
  {
    path: '/products/outlook/day1otlk',
    body: buildOutlookResponse(buildOutlook(1, 45), [{day: 1, probability: 45, geometry: buildSquare(NORMAN)}]),
  },
];

test.for(RESPONSES)(
  'stores or rejects mutated copies of $path and still serves a valid forecast',
  async ({path, body}, {server}) => {
    const {context} = server;
    const account = await server.createAccount();
    const {id} = await account.addLocation();

    const property = fc.asyncProperty(generateMutatedJson(body), async mutatedBody => {
      await Promise.all(
        ['gridpoints', 'stations', 'outlooks'].map(table => context.database.deleteFrom(table).execute()),
      );
      await context.database.updateTable('locations').set({pointLookupDueAt: server.clock.now}).execute();
      server.noaa.overrides.set(path, {status: 200, body: JSON.stringify(mutatedBody)});

      await retryPointLookups(context);
      await pollOutlooks(context).catch(error => expect(error.message).toContain('unavailable or outdated'));
      await server.drainQueues();

      expect((await account.sendRequest('GET', `/locations/${id}/forecast`)).statusCode).toBe(200);
    });
    await fc.assert(property, {seed: 1, numRuns: 20});
  },
);
