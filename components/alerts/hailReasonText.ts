import {MINUTE_MS} from '@hail/common/durations';
import {describeHailReason, formatHailSize} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import type {HailReason} from '@hail/common/schemas/hail';
import {formatZonedTime} from 'utils/formatTime';

/** An arrival reads as "now" for this long. A storm that is overhead has the time of the last radar scan. */
const ARRIVAL_GRACE_MS = 10 * MINUTE_MS;

export function hasArrivalPassed(arrivalAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(arrivalAt) > ARRIVAL_GRACE_MS;
}

/** Like `describeHailReason`, for a `reason` that can be cached: an arrival that has passed is in the past tense. */
export function describeCachedHailReason(reason: HailReason, units: Units, now: Date, timeZone: string): string {
  if (reason.source !== 'storm' || !hasArrivalPassed(reason.arrivalAt, now)) {
    return describeHailReason(reason, units, now);
  }
  const arrival = `Storm was expected at ${formatZonedTime(reason.arrivalAt, now, timeZone)}`;
  return reason.sizeIn === null ? arrival : `${arrival}, hail up to ${formatHailSize(reason.sizeIn, units)}`;
}
