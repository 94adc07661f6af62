import {once} from 'node:events';

import {z} from 'zod';

import {createSmtpMailer} from './accounts/smtpMailer';
import {createStoreClients} from './billing/createStoreClients';
import {createServerContext} from './context';
import {openDatabase} from './database/openDatabase';
import {parseEnvironment, runEntryPoint, StartupError} from './environment';
import {createApi} from './http/api';
import {startBackgroundWork} from './jobs/backgroundWork';
import {createLogger} from './logger';
import {createPushSenders} from './notifications/transports/createPushSenders';
import {settingsSchema} from './settings';

const processSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('expected a port number from 0 to 65535').int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'expected debug, info, warn or error').default('info'),
});

await runEntryPoint(async () => {
  const {HOST, PORT, LOG_LEVEL} = parseEnvironment(processSchema, process.env);
  const logger = createLogger(LOG_LEVEL);
  const context = createServerContext({
    logger,
    getNow: () => new Date(),
    settings: parseEnvironment(settingsSchema, process.env),
    mailer: createSmtpMailer(process.env),
    pushSenders: createPushSenders(process.env),
    storeClients: createStoreClients(process.env),
    database: await openDatabase(process.env, logger),
  });
  const api = await createApi(context);
  await api.listen({host: HOST, port: PORT}).catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`);
  });
  startBackgroundWork(context);

  // The listeners stay registered, so that a repeated signal does not interrupt the drain.
  const shutdown = new AbortController();
  process.on('SIGTERM', () => shutdown.abort()).on('SIGINT', () => shutdown.abort());
  await once(shutdown.signal, 'abort');

  logger.info('Draining requests and pushes in flight');
  await Promise.all([api.close(), context.backgroundTasks.stop()]);
  await Promise.all(Object.values(context.pushSenders).map(sender => sender.close()));
  await context.database.destroy();
});
