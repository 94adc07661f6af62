import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {createMonitoredAccount} from '@hail/dev/testing/alertSteps';
import {DENVER, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';
import {pollStorms} from './pollStorms';

/** Leaves out the risk cycle, so only the storm poll can cause a push. */
async function pollStormsAndSendPushes(server) {
  await pollStorms(server.context);
  await server.drainQueues();
}

test('a new storm file pushes the arrival time and size without waiting for the risk cycle', async ({server}) => {
  await createMonitoredAccount(server);
  server.noaa.probSevere.addStorm({target: NORMAN, arrivalMinutes: 25, sizeIn: 1.75});

  await pollStormsAndSendPushes(server);

  expect(server.pushSender.sentPushes).toMatchObject([
    {title: 'Hail may reach Home in about 25 min', body: 'Up to golf ball size (1.75 in). Cover your vehicle now.'},
  ]);
});

test('sends no push for a storm elsewhere', async ({server}) => {
  await createMonitoredAccount(server);
  server.noaa.probSevere.addStorm({target: DENVER});

  await pollStormsAndSendPushes(server);

  expect(server.pushSender.sentPushes).toEqual([]);
});

test('sends one push while a storm approaches and passes', async ({server}) => {
  await createMonitoredAccount(server);
  server.noaa.probSevere.addStorm({target: NORMAN});

  for (let fileCount = 0; fileCount < 7; fileCount++) {
    await pollStormsAndSendPushes(server);
    server.clock.advance(10 * MINUTE_MS);
  }

  expect(server.pushSender.sentPushes).toHaveLength(1);
});

test('at low sensitivity, pushes only once the storm is near enough to reach 60 %', async ({server}) => {
  await createMonitoredAccount(server, {hailSensitivity: 'low'});
  server.noaa.probSevere.addStorm({target: NORMAN, arrivalMinutes: 32, hailProb: 80});
  await pollStormsAndSendPushes(server);

  server.clock.advance(10 * MINUTE_MS);
  await pollStormsAndSendPushes(server);

  expect(server.pushSender.sentPushes).toMatchObject([{title: 'Hail may reach Home in about 20 min'}]);
});

test('keeps the risk from the last file while no new file arrives', async ({server}) => {
  const account = await createMonitoredAccount(server);
  server.noaa.probSevere.addStorm({target: NORMAN});
  await pollStormsAndSendPushes(server);

  server.clock.advance(35 * MINUTE_MS);

  expect(await account.listLocations()).toMatchObject([{hailRisk: 'imminent'}]);
});
