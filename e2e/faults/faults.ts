import {setTimeout} from 'node:timers/promises';

import {SECOND_MS} from '@hail/common/durations';
import type {ResponseOverride} from '@hail/dev/noaa/fakeNoaa';
import {buildApnsError} from '@hail/dev/push/apnsEndpoint';
import type {Fault} from './runFault';

function defineFeedFault(name: string, override: ResponseOverride): Fault {
  return {
    name,
    async inject({deployment: {noaa}, publishWarning}) {
      noaa.overrides.set('/alerts', override);
      publishWarning();
      await setTimeout(3 * SECOND_MS);
      noaa.overrides.clear();
    },
  };
}

function defineDatabaseFault(durationSeconds: number): Fault {
  return {
    name: `Database down for ${durationSeconds} s during the fan-out`,
    async inject({databaseProxy, startFanOut}) {
      await startFanOut();
      await databaseProxy.interrupt(durationSeconds * SECOND_MS);
    },
  };
}

export const FAULTS: Fault[] = [
  {name: 'None', inject: ({startFanOut}) => startFanOut()},
  defineFeedFault('NWS returns 500 for 3 s', {status: 500}),
  defineFeedFault('NWS returns 429 with Retry-After: 5', {status: 429, headers: {'retry-after': '5'}}),
  defineFeedFault('NWS does not respond', 'hang'),
  defineFeedFault('NWS sends a truncated body for 3 s', {status: 200, body: '{"features": ['}),
  defineFeedFault('NWS sends a 40 MB body for 3 s', {status: 200, body: Buffer.alloc(40_000_000, ' ')}),
  {
    name: 'Every other NOAA source does not respond',
    async inject({deployment: {noaa}, startFanOut}) {
      ['/ProbSevere', '/products', '/geoserver', '/points', '/gridpoints'].forEach(prefix =>
        noaa.overrides.set(prefix, 'hang'),
      );
      await setTimeout(2 * SECOND_MS);
      await startFanOut();
    },
  },
  {
    name: 'The alert leaves the feed for 3 s during the fan-out',
    async inject({deployment: {noaa}, startFanOut}) {
      await startFanOut();
      const features = noaa.alerts.features.splice(0);
      await setTimeout(3 * SECOND_MS);
      noaa.alerts.features = features;
    },
  },
  {
    name: 'APNs returns 503 to 1,000 pushes',
    async inject({deployment: {apns}, startFanOut}) {
      apns.nextFailures.push(...Array.from({length: 1000}, () => buildApnsError(503, 'ServiceUnavailable')));
      await startFanOut();
    },
  },
  {
    name: 'APNs refuses connections for 3 s',
    async inject({deployment: {apns}, publishWarning}) {
      await apns.stop();
      publishWarning();
      await setTimeout(3 * SECOND_MS);
      await apns.start();
    },
  },
  {
    name: 'APNs sends GOAWAY during the fan-out',
    async inject({deployment: {apns}, startFanOut}) {
      await startFanOut();
      apns.sendGoaway();
    },
  },
  {
    name: 'SIGTERM of one process during the fan-out',
    stoppedProcessCount: 1,
    async inject({processes: [first], startFanOut}) {
      await startFanOut();
      await first.stop('SIGTERM');
    },
  },
  {
    name: 'SIGKILL of one process during the fan-out',
    stoppedProcessCount: 1,
    usesSigkill: true,
    async inject({processes: [first], startFanOut}) {
      await startFanOut();
      await first.stop('SIGKILL');
    },
  },
  {
    name: 'SIGKILL of both processes during the fan-out, then one restart',
    stoppedProcessCount: 2,
    usesSigkill: true,
    async inject({deployment, processes, startFanOut}) {
      await startFanOut();
      await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL')));
      await deployment.startProcess();
    },
  },
  defineDatabaseFault(3),
  defineDatabaseFault(20),
  {
    name: 'Both processes down until the queued warning has expired',
    stoppedProcessCount: 2,
    expectsNoPush: true,
    async inject({deployment, processes, publishWarning}) {
      await deployment.apns.stop();
      publishWarning({durationMinutes: 0.1});
      await setTimeout(3 * SECOND_MS);
      await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGTERM')));
      await setTimeout(3 * SECOND_MS);
      await deployment.apns.start();
      await deployment.startProcess();
    },
  },
];
