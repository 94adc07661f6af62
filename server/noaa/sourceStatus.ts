import {MINUTE_MS, STALE_AFTER_MS} from '@hail/common/durations';
import {createBatchedQuery} from '../database/batchedQuery';
import type {Database} from '../database/connection';

/** The sources that the server polls on a schedule. */
export const SOURCE_NAMES = ['alerts', 'storms', 'outlook', 'radar'] as const;
export type SourceName = (typeof SOURCE_NAMES)[number];

/** A source's time that is further in the future than this is wrong, and must not block the responses after it. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface SourceStatus {
  version: number;
  lastSuccessAt: Date | null;
  contentUpdatedAt: Date | null;
}
export type SourceStatuses = Record<SourceName, SourceStatus>;

const loadStatusRows = createBatchedQuery(
  database => database.selectFrom('dataSources').selectAll().execute(),
  () => 'all',
);

export async function loadSourceStatuses(database: Database): Promise<SourceStatuses> {
  const rows = await loadStatusRows(database, 'all');
  function findStatus(name: SourceName): SourceStatus {
    return rows.find(row => row.name === name) ?? {version: 0, lastSuccessAt: null, contentUpdatedAt: null};
  }
  return {
    alerts: findStatus('alerts'),
    storms: findStatus('storms'),
    outlook: findStatus('outlook'),
    radar: findStatus('radar'),
  };
}

/** Data that was never fetched is stale. */
export function isStale(lastSuccessAt: Date | null, now: Date): boolean {
  return lastSuccessAt === null || now.getTime() - lastSuccessAt.getTime() >= STALE_AFTER_MS;
}

export async function updateSourceStatus(
  database: Database,
  name: SourceName,
  status: Partial<Omit<SourceStatus, 'version'>>,
): Promise<void> {
  await database
    .insertInto('dataSources')
    .values({name, ...status})
    .onConflict(conflict => conflict.column('name').doUpdateSet(status))
    .execute();
}

/** Makes every process reload the source's data. Call it in the transaction that changes that data. */
export async function incrementSourceVersion(database: Database, name: SourceName): Promise<void> {
  await database
    .insertInto('dataSources')
    .values({name, version: 1})
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet(builder => ({version: builder('dataSources.version', '+', 1)})),
    )
    .execute();
}
