import {MINUTE_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import type {ScheduledJob} from '../jobs/scheduler';

async function purgeTokensAndCounters({database, getNow}: ServerContext): Promise<void> {
  await database.deleteFrom('signInTokens').where('expiresAt', '<=', getNow()).execute();
  // A request locks several counters in its own order; waiting for one here could deadlock with it.
  const expiredKeys = database
    .selectFrom('rateLimitCounters')
    .select('keyHash')
    .where('resetsAt', '<=', getNow())
    .forUpdate()
    .skipLocked();
  await database.deleteFrom('rateLimitCounters').where('keyHash', 'in', expiredKeys).execute();
}

export const ACCOUNT_JOBS: ScheduledJob[] = [
  {name: 'purge-tokens-and-counters', intervalMs: 15 * MINUTE_MS, run: purgeTokensAndCounters},
];
