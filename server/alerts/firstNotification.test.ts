import fc from 'fast-check';
import {expect} from 'vitest';

import {MINUTE_MS} from '@hail/common/durations';
import {buildAlertUpdate} from '@hail/dev/noaa/alertFeature';
import {buildNormanAlert, publishAlerts} from '@hail/dev/testing/alertSteps';
import {ANCHORAGE, buildSquare, DENVER, NORMAN} from '@hail/dev/testing/positions';
import {test} from '@hail/dev/testing/serverTest';

const POSITIONS = [NORMAN, DENVER, ANCHORAGE];

const stepArbitrary = fc.record({
  type: fc.constantFrom('update', 'update', 'cancel', 'repeat', 'absence', 'failedPoll'),
  positions: fc.subarray(POSITIONS, {minLength: 1}),
  maxHailSize: fc.constantFrom('0.00', 'Up to .75', '1.75'),
});

/** Publishes `step` and returns the event's latest message. */
async function applyStep(server, message, {type, positions, maxHailSize}) {
  server.clock.advance(MINUTE_MS);
  if (type === 'failedPoll') {
    server.noaa.overrides.set('/alerts', {status: 200, body: '{"features": ['});
    await expect(publishAlerts(server)).rejects.toThrow();
    server.noaa.overrides.clear();
    return message;
  }
  if (type === 'absence' || type === 'repeat') {
    await publishAlerts(server, ...(type === 'repeat' ? [message, message] : []));
    return message;
  }
  const nextMessage = buildAlertUpdate(server.clock.now, message, {
    vtecAction: type === 'cancel' ? 'CAN' : 'CON',
    geometry: {type: 'MultiPolygon', coordinates: positions.map(position => buildSquare(position).coordinates)},
    parameters: {maxHailSize: [maxHailSize]},
  });
  await publishAlerts(server, nextMessage);
  return nextMessage;
}

test('any sequence of polls gives each covered location one first notification, then one push per update', async ({
  server,
}) => {
  const tokens = [];
  for (const position of POSITIONS) {
    const account = await server.createAccount();
    tokens.push(await account.registerDevice());
    await account.addLocation(position);
  }
  const event = 'Severe Thunderstorm Warning';

  const property = fc.asyncProperty(fc.array(stepArbitrary, {minLength: 3, maxLength: 8}), async steps => {
    await publishAlerts(server);
    server.pushSender.attempts.length = 0;
    let message = buildNormanAlert(server, {event, geometry: null});
    for (const step of steps) {
      message = await applyStep(server, message, step);
    }

    POSITIONS.forEach((position, index) => {
      const coveringUpdates = steps.filter(step => step.type === 'update' && step.positions.includes(position));
      const titles = server.pushSender.sentPushes.filter(push => push.token === tokens[index]).map(push => push.title);
      expect(titles).toEqual(
        coveringUpdates.map((_step, updateIndex) => (updateIndex === 0 ? event : `Updated: ${event}`)),
      );
    });
  });
  await fc.assert(property, {seed: 1, numRuns: 25});
});
