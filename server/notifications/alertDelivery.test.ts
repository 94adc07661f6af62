import {expect} from 'vitest';

import {buildAlertFeature, buildSquare} from '@hail/dev/noaa/alertFeature';
import {NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

test('acceptance check 4: sends one push whose alertId returns the full description', async ({server}) => {
  const account = await server.createAccount();
  await account.registerDevice();
  await account.addLocation();
  const warning = buildAlertFeature(server.clock.now, {geometry: buildSquare(NORMAN)});
  server.noaa.alerts.features = [warning];

  await server.runCycle();

  expect(server.pushSender.sentPushes).toMatchObject([{title: 'Tornado Warning'}]);
  const alert = await account.fetchJson('GET', `/alerts/${server.pushSender.sentPushes[0].data.alertId}`);
  expect(alert).toMatchObject({description: warning.properties.description});
});
