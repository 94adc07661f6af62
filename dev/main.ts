import {once} from 'node:events';

import {program} from 'commander';
import getPort from 'get-port';
import pretty from 'pino-pretty';

import {APP_NAME} from '@hail/common/appIdentity';
import {runEntryPoint, StartupError} from '@hail/server/environment';
import {startBackgroundWork} from '@hail/server/jobs/backgroundWork';
import {createLogger} from '@hail/server/logger';
import {ensureDevelopmentDatabase} from './database/developmentDatabase';
import {spawnExpo, waitForWebBundle} from './expo';
import {LOOPBACK_HOST, startDevServer} from './server/devServer';

const PREFERRED_API_PORT = 3000;
const PREFERRED_METRO_PORT = 8081;
const LOG_FORMAT = {
  messageFormat: '{msg}{if err.message}: {err.message}{end}',
  ignore: 'pid,hostname,err',
  singleLine: true,
};

const {live: isLive, lan: lanAddress} = program
  .name('npm run dev --')
  .option('--live', 'poll the real NOAA in place of the fake, on a database of its own', false)
  .option('--lan <address>', "serve a phone at this computer's IPv4 address, in place of the browser preview")
  .parse()
  .opts<{live: boolean; lan?: string}>();

function printInstructions(controlPageUrl: string, metroOrigin: string): void {
  const phoneStep = `\n  On the phone, open the development build and enter ${metroOrigin}`;
  console.log(`
  ${APP_NAME} is running on ${isLive ? 'live' : 'fake'} NOAA data.

  Open ${controlPageUrl}${lanAddress === undefined ? '' : phoneStep}
  To sign in, press Owner, Subscriber or Visitor on that page.
  Or type any e-mail address in the app and click the link under "Mail".

  Ctrl-C stops everything.
`);
}

await runEntryPoint(async () => {
  const host = lanAddress ?? LOOPBACK_HOST;
  const metroPort = await getPort({host, port: PREFERRED_METRO_PORT}).catch(() => {
    throw new StartupError(`Cannot listen on ${host}; --lan expects an IPv4 address of this computer`);
  });
  const metroOrigin = `http://${host}:${metroPort}`;
  const server = await startDevServer({
    // Saved locations hold the zones and gridpoints of the NOAA that looked them up.
    databaseUrl: await ensureDevelopmentDatabase(isLive ? '_live' : ''),
    appOrigin: lanAddress === undefined ? metroOrigin : null,
    host,
    preferredPort: PREFERRED_API_PORT,
    isLive,
    logger: createLogger('warn', pretty(LOG_FORMAT)),
  });
  startBackgroundWork(server.dev.context);

  console.log('Building the app, which takes about a minute the first time. The address to open follows.');
  const expo = spawnExpo({
    args: ['start', '--dev-client', lanAddress === undefined ? '--localhost' : '--lan', '--port', String(metroPort)],
    environment: {EXPO_PUBLIC_API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: host},
  });
  // A signal ends Expo, and the end of Expo, for any reason, ends the server.
  process
    .on('SIGINT', () => expo.kill())
    .on('SIGTERM', () => expo.kill())
    .on('exit', () => expo.kill());
  const expoExit = new AbortController();
  waitForWebBundle(metroOrigin, expoExit.signal).then(
    () => printInstructions(server.url, metroOrigin),
    () => console.log('Stopped before the app was built.'),
  );

  await once(expo, 'exit');
  expoExit.abort();
  await server.close();
  process.exitCode = expo.exitCode ?? 0;
});
