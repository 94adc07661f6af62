import {randomUUID} from 'node:crypto';

import {DEFAULT_ALERT_PREFERENCES} from '@hail/common/alertPreferences';
import {SECOND_MS} from '@hail/common/durations';
import {buildAlertFeature, type AlertFeatureOptions} from '@hail/dev/noaa/alertFeature';
import {buildSquare, NORMAN} from '@hail/dev/testing/positions';
import {insertSyntheticUsers, type SyntheticUser} from '@hail/dev/testing/syntheticUsers';
import {groupBy} from '@hail/server/groupBy';
import {createDeployment, type Deployment} from '../deployment/deployment';
import type {ServerProcess} from '../deployment/serverProcess';
import {waitUntil} from '../deployment/waitUntil';
import {DatabaseProxy} from './DatabaseProxy';

export const USER_COUNT = 20_000;
/** Long enough that both processes have batches in flight when a fault strikes. */
const PUSH_LATENCY_MS = 200;
const RECOVERY_TIMEOUT_MS = 100 * SECOND_MS;
const MAX_SIGKILL_RECOVERY_SECONDS = 20;
/** Four claim loops of 500 pushes each. */
const MAX_IN_FLIGHT_PUSHES_PER_PROCESS = 2000;

interface FaultControls {
  deployment: Deployment;
  databaseProxy: DatabaseProxy;
  processes: [ServerProcess, ServerProcess];
  /** Puts a warning that covers every user in the feed. */
  publishWarning: (options?: AlertFeatureOptions) => void;
  /** Publishes the warning and resolves when a quarter of its pushes have arrived. */
  startFanOut: () => Promise<void>;
}

export interface Fault {
  name: string;
  inject: (controls: FaultControls) => Promise<void>;
  stoppedProcessCount?: number;
  usesSigkill?: boolean;
  expectsNoPush?: boolean;
}

interface FaultResult {
  pushCount: number;
  lostCount: number;
  repeatedCount: number;
  /** From the last call of `publishWarning` or `startFanOut` to the last push; null without pushes. */
  recoverySeconds: number | null;
  violations: string[];
}

function buildUser(): SyntheticUser {
  const home = {id: randomUUID(), name: 'Home', ...NORMAN, zoneKeys: [], timeZone: null, gridpointId: null};
  return {id: randomUUID(), preferences: DEFAULT_ALERT_PREFERENCES, locations: [home]};
}

function evaluateResult(fault: Fault, {deployment, processes}: FaultControls, startedAtMs: number): FaultResult {
  const {stoppedProcessCount = 0, usesSigkill = false, expectsNoPush = false} = fault;
  const {pushes} = deployment.apns;
  const reachedCount = groupBy(pushes, push => push.token).size;
  const lostCount = expectsNoPush ? 0 : USER_COUNT - reachedCount;
  const repeatedCount = pushes.length - reachedCount;
  const lastPush = pushes.at(-1);
  const recoverySeconds = lastPush ? (lastPush.receivedAtMs - startedAtMs) / SECOND_MS : null;

  const isViolatedByRule = {
    'pushes lost': lostCount > 0,
    'pushes repeated': repeatedCount > (usesSigkill ? stoppedProcessCount * MAX_IN_FLIGHT_PUSHES_PER_PROCESS : 0),
    'collapse ids differ': new Set(pushes.map(push => push.collapseId)).size > 1,
    'expired alert pushed': expectsNoPush && pushes.length > 0,
    'recovery too slow': usesSigkill && (recoverySeconds ?? 0) > MAX_SIGKILL_RECOVERY_SECONDS,
    'process ended': processes.filter(serverProcess => !serverProcess.isRunning()).length > stoppedProcessCount,
  };
  const violations = Object.entries(isViolatedByRule).flatMap(([rule, isViolated]) => (isViolated ? [rule] : []));
  return {pushCount: pushes.length, lostCount, repeatedCount, recoverySeconds, violations};
}

/** Runs two production processes on a new deployment through `fault`, and counts what APNs received. */
export async function runFault(fault: Fault): Promise<FaultResult> {
  const deployment = await createDeployment();
  const {apns, noaa} = deployment;
  let startedAtMs = 0;

  function publishWarning(options?: AlertFeatureOptions): void {
    noaa.alerts.features = [
      buildAlertFeature(new Date(), {geometry: buildSquare(NORMAN), parameters: {maxHailSize: ['1.75']}, ...options}),
    ];
    startedAtMs = Date.now();
  }

  async function startFanOut(): Promise<void> {
    publishWarning();
    await waitUntil(() => apns.pushes.length >= USER_COUNT / 4, RECOVERY_TIMEOUT_MS);
    startedAtMs = Date.now();
  }

  try {
    apns.latencyMs = PUSH_LATENCY_MS;
    await insertSyntheticUsers(deployment.database, Array.from({length: USER_COUNT}, buildUser), new Date());
    const databaseProxy = new DatabaseProxy(deployment.databaseUrl);
    const environment = {DATABASE_URL: await databaseProxy.start()};
    const processes = await Promise.all([deployment.startProcess(environment), deployment.startProcess(environment)]);
    const controls = {deployment, databaseProxy, processes, publishWarning, startFanOut};

    await fault.inject(controls);
    const expectedCount = fault.expectsNoPush ? 0 : USER_COUNT;
    await waitUntil(() => apns.pushes.length >= expectedCount && deployment.areQueuesEmpty(), RECOVERY_TIMEOUT_MS);
    return evaluateResult(fault, controls, startedAtMs);
  } finally {
    await deployment.close();
  }
}
