import {HOUR_MS} from '@hail/common/durations';
import type {ServerContext} from '../context';
import {checkRateLimits, consumeRateLimits, getClientNetwork} from '../http/rateLimit';
import {isKnownOwnerCode, removeLeadingZeros, type OwnerCode} from './ownerCodes';

/**
 * Counts `code` as a failed guess when it is unknown. Past a limit it throws `rate_limited` for a known code too, so
 * that further guesses reveal nothing.
 */
export async function limitOwnerCodeGuesses(
  context: ServerContext,
  userId: string,
  clientIp: string,
  code: OwnerCode,
): Promise<void> {
  const limits = [
    {name: 'owner-guess-account', subject: userId, maxAttemptCount: 10, windowMs: HOUR_MS},
    {name: 'owner-guess-serial', subject: removeLeadingZeros(code.serial), maxAttemptCount: 30, windowMs: HOUR_MS},
    {name: 'owner-guess-network', subject: getClientNetwork(clientIp), maxAttemptCount: 100, windowMs: HOUR_MS},
  ];
  if (await isKnownOwnerCode(context.database, code)) {
    await checkRateLimits(context, limits);
  } else {
    await consumeRateLimits(context, limits);
  }
}
