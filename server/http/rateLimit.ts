import {addMilliseconds, differenceInSeconds} from 'date-fns';
import ipaddr from 'ipaddr.js';
import {sql} from 'kysely';

import {hashSecret} from '../accounts/secrets';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from './errors';

/** A fixed-window limit. Its counter is a database row, so it holds across server processes. */
export interface RateLimit {
  name: string;
  /** Whose attempts are counted: a network, an e-mail address or an id. Only its hash is stored. */
  subject: string;
  maxAttemptCount: number;
  windowMs: number;
}

/** Returns the rate limit subject of a client address. An IPv6 client controls a whole /64 network. */
export function getClientNetwork(ip: string): string {
  // Behind a trusted proxy, `ip` is whatever the proxy wrote to X-Forwarded-For.
  if (!ipaddr.isValid(ip)) {
    return 'invalid';
  }
  const address = ipaddr.process(ip);
  return (address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : address).toString();
}

function hashCounterKey({name, subject}: RateLimit): Buffer {
  return hashSecret(`${name}:${subject}`);
}

function incrementCounter(
  database: Database,
  limit: RateLimit,
  increment: number,
  now: Date,
): Promise<{attemptCount: number; resetsAt: Date}> {
  const isWindowOpen = sql`rate_limit_counters.resets_at > ${now}`;
  return database
    .insertInto('rateLimitCounters')
    .values({keyHash: hashCounterKey(limit), attemptCount: increment, resetsAt: addMilliseconds(now, limit.windowMs)})
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isWindowOpen} THEN rate_limit_counters.attempt_count ELSE 0 END + ${increment}`,
        resetsAt: sql`CASE WHEN ${isWindowOpen} THEN rate_limit_counters.resets_at ELSE excluded.resets_at END`,
      }),
    )
    .returning(['attemptCount', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

function applyRateLimits({database, getNow}: ServerContext, limits: RateLimit[], increment: number): Promise<void> {
  const now = getNow();
  return database.transaction().execute(async transaction => {
    for (const limit of limits) {
      const {attemptCount, resetsAt} = await incrementCounter(transaction, limit, increment, now);
      if (attemptCount - increment >= limit.maxAttemptCount) {
        const delaySeconds = differenceInSeconds(resetsAt, now, {roundingMethod: 'ceil'});
        throw new ApiError('rate_limited', `Too many requests; retry in ${delaySeconds} seconds`, {
          'retry-after': String(delaySeconds),
        });
      }
    }
  });
}

/** Counts one attempt against each limit. Throws `rate_limited`, and counts nothing, when one is exhausted. */
export function consumeRateLimits(context: ServerContext, limits: RateLimit[]): Promise<void> {
  return applyRateLimits(context, limits, 1);
}

/** Throws `rate_limited` when one of the limits is exhausted. Counts no attempt. */
export function checkRateLimits(context: ServerContext, limits: RateLimit[]): Promise<void> {
  return applyRateLimits(context, limits, 0);
}

/** Reverts `consumeRateLimits` after a failure that was not the client's fault. */
export async function refundRateLimits({database}: ServerContext, limits: RateLimit[]): Promise<void> {
  for (const limit of limits) {
    await database
      .updateTable('rateLimitCounters')
      .set({attemptCount: sql`greatest(attempt_count - 1, 0)`})
      .where('keyHash', '=', hashCounterKey(limit))
      .execute();
  }
}
