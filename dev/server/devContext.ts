import {createServerContext, type ServerContext} from '@hail/server/context';
import type {Database} from '@hail/server/database/connection';
import {parseEnvironment} from '@hail/server/environment';
import type {Logger} from '@hail/server/logger';
import {settingsSchema} from '@hail/server/settings';
import type {Scenario} from '../control/schemas';
import {FakeMailer} from '../fakes/FakeMailer';
import {FakePushSender} from '../fakes/FakePushSender';
import type {FakeNoaa} from '../noaa/fakeNoaa';
import {FakeStoreClient} from '../stores/FakeStoreClient';
import {FakeDevice} from './FakeDevice';

/** The production server's context, and the fakes that it runs on. */
export interface DevContext {
  context: ServerContext;
  /** True when the server polls the real NOAA in place of `noaa`. */
  isLive: boolean;
  noaa: FakeNoaa;
  scenario: Scenario;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  store: FakeStoreClient;
  device: FakeDevice;
}

interface DevContextOptions extends Pick<DevContext, 'noaa' | 'isLive'> {
  database: Database;
  publicUrl: string;
  logger: Logger;
  getNow: () => Date;
}

export function createDevContext({database, noaa, publicUrl, logger, getNow, isLive}: DevContextOptions): DevContext {
  const mailer = new FakeMailer();
  const pushSender = new FakePushSender();
  const store = new FakeStoreClient(getNow);
  const device = new FakeDevice();
  const deviceSender = device.wrapPushSender(pushSender);

  const context = createServerContext({
    settings: parseEnvironment(settingsSchema, {
      PUBLIC_URL: publicUrl,
      NWS_USER_AGENT: process.env.NWS_USER_AGENT || 'Hail Alert Weather (development)',
      ...(isLive ? {} : noaa.environment),
    }),
    database,
    logger,
    getNow,
    mailer,
    pushSenders: {ios: deviceSender, android: deviceSender},
    storeClients: {appStore: store, googlePlay: store},
  });
  return {context, isLive, noaa, scenario: 'calm', mailer, pushSender, store, device};
}
