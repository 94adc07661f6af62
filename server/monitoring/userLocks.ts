import {sql} from 'kysely';

import {LOCK_NAMESPACES} from '../database/advisoryLocks';
import type {Database} from '../database/connection';

/**
 * Serializes evaluations and location changes of `userIds` until `transaction` ends. Take it before any row lock,
 * and use no other connection while holding it: its waiters can exhaust the pool.
 *
 * It locks one of 256 partitions per user, chosen by the first byte of the id. Locking the rows instead would write
 * to every user in each cycle. Partitions are locked in ascending order, which rules out a deadlock.
 */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  const partitions = [...new Set(userIds.map(userId => parseInt(userId.slice(0, 2), 16)))].sort((a, b) => a - b);
  await sql`
    SELECT count(pg_advisory_xact_lock(${LOCK_NAMESPACES.userPartition}, partition))
    FROM unnest(${partitions}::integer[]) AS partition
  `.execute(transaction);
}
