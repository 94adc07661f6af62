import DataLoader from 'dataloader';

import {groupBy} from '../groupBy';
import type {Database} from './connection';

/**
 * Returns a function that loads the rows of one key. Calls in the same turn of the event loop share one run of
 * `loadRows`, so a busy API makes far fewer queries than it gets requests. Nothing is cached.
 */
export function createBatchedQuery<Row>(
  loadRows: (database: Database, keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): (database: Database, key: string) => Promise<Row[]> {
  const loaderByDatabase = new WeakMap<Database, DataLoader<string, Row[]>>();

  function createLoader(database: Database): DataLoader<string, Row[]> {
    async function loadBatch(keys: readonly string[]): Promise<Row[][]> {
      const rowsByKey = groupBy(await loadRows(database, [...new Set(keys)]), getKey);
      return keys.map(key => rowsByKey.get(key) ?? []);
    }
    const loader = new DataLoader(loadBatch, {cache: false, batchScheduleFn: setImmediate});
    loaderByDatabase.set(database, loader);
    return loader;
  }

  return (database, key) => (loaderByDatabase.get(database) ?? createLoader(database)).load(key);
}
