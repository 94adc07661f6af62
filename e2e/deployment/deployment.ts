import {createTemporaryDatabase} from '@hail/dev/database/developmentDatabase';
import {startFakeSmtpServer, type FakeSmtpServer} from '@hail/dev/mail/fakeSmtpServer';
import {startFakeNoaa, type FakeNoaa} from '@hail/dev/noaa/fakeNoaa';
import {startPushServers, type PushServers} from '@hail/dev/push/startPushServers';
import type {Database} from '@hail/server/database/connection';
import {openDatabase} from '@hail/server/database/openDatabase';
import type {Environment} from '@hail/server/environment';
import {createLogger} from '@hail/server/logger';
import {startServerProcess, type ServerProcess} from './serverProcess';

export const METRICS_TOKEN = 'loopback-metrics-token';

/** A temporary database and loopback NOAA, SMTP and push servers, for production server processes to use. */
export interface Deployment extends Pick<PushServers, 'apns' | 'fcm'> {
  database: Database;
  databaseUrl: string;
  noaa: FakeNoaa;
  smtp: FakeSmtpServer;
  /** The variables of a server process. Both polls run every second. */
  environment: Environment;
  startProcess: (environmentOverrides?: Environment) => Promise<ServerProcess>;
  areQueuesEmpty: () => Promise<boolean>;
  /** Kills the server processes, stops the loopback servers and drops the database. */
  close: () => Promise<void>;
}

export async function createDeployment(): Promise<Deployment> {
  const temporaryDatabase = await createTemporaryDatabase();
  const [noaa, smtp, pushServers] = await Promise.all([
    startFakeNoaa(() => new Date()),
    startFakeSmtpServer(),
    startPushServers(),
  ]);
  const environment = {
    ...noaa.environment,
    ...smtp.environment,
    ...pushServers.environment,
    DATABASE_URL: temporaryDatabase.url,
    PUBLIC_URL: 'https://hail.example',
    NWS_USER_AGENT: 'Hail Alert Weather on loopback',
    ALERT_POLL_INTERVAL_SECONDS: '1',
    STORM_POLL_INTERVAL_SECONDS: '1',
    METRICS_TOKEN,
  };
  const database = await openDatabase(environment, createLogger('silent'));
  const processes: ServerProcess[] = [];

  async function startProcess(environmentOverrides?: Environment): Promise<ServerProcess> {
    const serverProcess = await startServerProcess({...environment, ...environmentOverrides});
    processes.push(serverProcess);
    return serverProcess;
  }

  async function areQueuesEmpty(): Promise<boolean> {
    const rows = await database
      .selectFrom('pendingEvaluations')
      .select('id')
      .unionAll(database.selectFrom('pendingPushes').select('id'))
      .limit(1)
      .execute();
    return rows.length === 0;
  }

  async function close(): Promise<void> {
    await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL')));
    await Promise.all([noaa.close(), smtp.close(), pushServers.close(), database.destroy()]);
    await temporaryDatabase.drop();
  }

  const {apns, fcm} = pushServers;
  return {
    database,
    databaseUrl: temporaryDatabase.url,
    noaa,
    smtp,
    apns,
    fcm,
    environment,
    startProcess,
    areQueuesEmpty,
    close,
  };
}
