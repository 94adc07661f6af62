import {MINUTE_MS} from '@hail/common/durations';
import type {UserRow} from '@hail/server/accounts/tables';
import {pollAlerts} from '@hail/server/alerts/pollAlerts';
import {buildAlertFeature, buildAlertUpdate, type AlertFeature, type AlertFeatureOptions} from '../noaa/alertFeature';
import {buildSquare} from '../testing/positions';
import {NORMAN} from './positions';
import type {TestAccount} from './TestAccount';
import type {TestServer} from './testServer';

/** Creates an owner with one device and the location "Home" in Norman. */
export async function createMonitoredAccount(server: TestServer, overrides?: Partial<UserRow>): Promise<TestAccount> {
  const account = await server.createAccount(overrides);
  await account.registerDevice();
  await account.addLocation();
  await server.drainQueues();
  return account;
}

/** Builds an alert over Norman, sent now. The default is a Tornado Warning. */
export function buildNormanAlert(server: TestServer, options: AlertFeatureOptions = {}): AlertFeature {
  return buildAlertFeature(server.clock.now, {geometry: buildSquare(NORMAN), ...options});
}

export function buildHailWarning(server: TestServer, maxHailSize: string): AlertFeature {
  return buildNormanAlert(server, {event: 'Severe Thunderstorm Warning', parameters: {maxHailSize: [maxHailSize]}});
}

/** Makes `features` the whole national feed, polls it and sends the resulting pushes. */
export async function publishAlerts(server: TestServer, ...features: unknown[]): Promise<void> {
  server.noaa.alerts.features = features;
  await pollAlerts(server.context);
  await server.drainQueues();
}

/** Advances the clock by a minute and publishes the next message of the event of `previous`. */
export async function publishUpdate(
  server: TestServer,
  previous: AlertFeature,
  options?: Parameters<typeof buildAlertUpdate>[2],
): Promise<AlertFeature> {
  server.clock.advance(MINUTE_MS);
  const update = buildAlertUpdate(server.clock.now, previous, options);
  await publishAlerts(server, update);
  return update;
}

export function listPushTitles(server: TestServer): string[] {
  return server.pushSender.sentPushes.map(push => push.title);
}
