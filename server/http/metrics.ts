import {Counter, Gauge, Registry} from 'prom-client';

import type {ServerDependencies} from '../context';
import {listSourceHealth} from './sourceHealth';

export interface Metrics {
  pushCount: Counter<'status'>;
  jobFailureCount: Counter<'job'>;
  /** Returns all metrics in the Prometheus text format. */
  renderText: () => Promise<string>;
}

export function createMetrics(dependencies: ServerDependencies): Metrics {
  const registry = new Registry();
  function defineMetric<Label extends string>(
    name: string,
    help: string,
    labelNames: Label[],
  ): {name: string; help: string; labelNames: Label[]; registers: Registry[]} {
    return {name, help, labelNames, registers: [registry]};
  }
  const sourceAge = new Gauge(
    defineMetric('hail_source_age_seconds', 'Time since the last successful fetch', ['source']),
  );
  const sourceStale = new Gauge(
    defineMetric('hail_source_stale', '1 after 30 minutes without a successful fetch', ['source']),
  );
  const queueLength = new Gauge(defineMetric('hail_queue_length', 'Rows waiting in a queue', ['queue']));
  const residentMemory = new Gauge(
    defineMetric('process_resident_memory_bytes', 'Resident memory of this process', []),
  );

  async function renderText(): Promise<string> {
    for (const {name, ageSeconds, isStale} of await listSourceHealth(dependencies)) {
      sourceAge.set({source: name}, ageSeconds ?? Infinity);
      sourceStale.set({source: name}, Number(isStale));
    }
    for (const queue of ['pendingEvaluations', 'pendingPushes'] as const) {
      const {rowCount} = await dependencies.database
        .selectFrom(queue)
        .select(({fn}) => fn.countAll<number>().as('rowCount'))
        .executeTakeFirstOrThrow();
      queueLength.set({queue}, rowCount);
    }
    residentMemory.set(process.memoryUsage.rss());
    return registry.metrics();
  }

  return {
    pushCount: new Counter(defineMetric('hail_pushes_total', 'Send attempts by result', ['status'])),
    jobFailureCount: new Counter(defineMetric('hail_job_failures_total', 'Failed runs of a job or worker', ['job'])),
    renderText,
  };
}
