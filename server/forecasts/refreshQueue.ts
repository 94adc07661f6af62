import pLimit from 'p-limit';

const CONCURRENCY = 16;
const MAX_REFRESH_COUNT = 256;

/** Bounds the NWS requests that reads of a cache cause in one process. */
export class RefreshQueue {
  private readonly limit = pLimit(CONCURRENCY);
  private readonly refreshByKey = new Map<string, Promise<void>>();

  /**
   * Runs `refresh`, or joins the unfinished refresh of `key`. A full queue drops the call: the cache entry stays due,
   * so its next read tries again.
   */
  async runRefresh(key: string, refresh: () => Promise<void>): Promise<void> {
    if (!this.refreshByKey.has(key) && this.refreshByKey.size < MAX_REFRESH_COUNT) {
      const queuedRefresh = this.limit(refresh).finally(() => this.refreshByKey.delete(key));
      this.refreshByKey.set(key, queuedRefresh);
    }
    await this.refreshByKey.get(key);
  }
}

/** Two queues, because the refresh of a gridpoint waits for that of its station. */
export type RefreshQueues = Record<'gridpoints' | 'stations', RefreshQueue>;

export function createRefreshQueues(): RefreshQueues {
  return {gridpoints: new RefreshQueue(), stations: new RefreshQueue()};
}
