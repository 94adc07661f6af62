import {randomUUID} from 'node:crypto';

import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import {createSession} from '@hail/server/accounts/sessions';
import type {UserRow} from '@hail/server/accounts/tables';
import {createServerContext, type ServerContext, type ServerDependencies} from '@hail/server/context';
import {openDatabase} from '@hail/server/database/openDatabase';
import type {Environment} from '@hail/server/environment';
import {createApi} from '@hail/server/http/api';
import type {Api} from '@hail/server/http/types';
import {createLogger} from '@hail/server/logger';
import {settingsSchema} from '@hail/server/settings';
import {FakeClock} from '../fakes/FakeClock';
import {FakeMailer} from '../fakes/FakeMailer';
import {FakePushSender} from '../fakes/FakePushSender';
import {startFakeNoaa, type FakeNoaa} from '../noaa/fakeNoaa';
import {drainQueues, runCycle} from '../runJobs';
import {TestAccount} from './TestAccount';

/** 3 PM in Norman, Oklahoma. */
export const TEST_START_TIME = new Date('2027-05-20T20:00:00Z');

/** The production API and jobs on PostgreSQL, with fakes for the clock, NOAA, mail and push. No job is scheduled. */
export interface TestServer {
  context: ServerContext;
  api: Api;
  clock: FakeClock;
  noaa: FakeNoaa;
  mailer: FakeMailer;
  pushSender: FakePushSender;
  logLines: string[];
  /** Creates a signed-in user without devices or locations. The default is an owner. */
  createAccount: (overrides?: Partial<UserRow>) => Promise<TestAccount>;
  runCycle: () => Promise<void>;
  drainQueues: () => Promise<void>;
  close: () => Promise<void>;
}

export interface TestServerOptions {
  environment?: Environment;
  dependencies?: Partial<Omit<ServerDependencies, 'database'>>;
}

export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}): Promise<TestServer> {
  const clock = new FakeClock(TEST_START_TIME);
  const noaa = await startFakeNoaa(() => clock.now);
  const mailer = new FakeMailer();
  const pushSender = new FakePushSender();
  const logLines: string[] = [];
  const logger = createLogger('debug', {write: line => logLines.push(line)});
  const database = await openDatabase({DATABASE_URL: databaseUrl}, logger);
  const context = createServerContext({
    settings: settingsSchema.parse({
      PUBLIC_URL: 'https://hail.example',
      NWS_USER_AGENT: 'Hail Alert Weather tests',
      ...noaa.environment,
      ...options.environment,
    }),
    database,
    logger,
    getNow: () => clock.now,
    mailer,
    pushSenders: {ios: pushSender, android: pushSender},
    storeClients: {},
    ...options.dependencies,
  });
  const api = await createApi(context);

  async function createAccount(overrides: Partial<UserRow> = {}): Promise<TestAccount> {
    const {id, email} = await database
      .insertInto('users')
      .values({
        ...DEFAULT_ALERT_PREFERENCES,
        email: `${randomUUID()}@example.com`,
        entitlement: 'owner',
        createdAt: clock.now,
        ...overrides,
      })
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    return new TestAccount(api, id, email, await createSession(database, id, clock.now));
  }

  async function close(): Promise<void> {
    await Promise.all([api.close(), context.backgroundTasks.stop()]);
    await Promise.all([noaa.close(), database.destroy()]);
  }

  return {
    context,
    api,
    clock,
    noaa,
    mailer,
    pushSender,
    logLines,
    createAccount,
    close,
    runCycle: () => runCycle(context),
    drainQueues: () => drainQueues(context),
  };
}
