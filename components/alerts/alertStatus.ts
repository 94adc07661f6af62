import {ALERT_RETENTION_MS} from '@hail/common/durations';
import {getHailAdvice, SHELTER_ADVICE} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import type {Alert} from '@hail/common/schemas/alerts';
import type {SavedLocation} from 'network/edits/applyEdits';
import {formatZonedTime} from 'utils/formatTime';
import {describeCachedHailReason} from './hailReasonText';

/** `alert.isActive` alone is not enough, because a cached alert can have expired since. */
export function isAlertActive(alert: Alert, now: Date): boolean {
  return alert.isActive && new Date(alert.expires) > now;
}

/** Returns when the hazard applies, such as "Until 3:40 PM CDT" or "Storm arriving in about 25 min". */
export function describeAlertTiming(alert: Alert, units: Units, now: Date, timeZone: string): string {
  if (!isAlertActive(alert, now)) {
    // The time of a cancellation is unknown, and `expires` is later than it.
    return 'No longer in effect';
  }
  if (alert.hailReason !== null) {
    return describeCachedHailReason(alert.hailReason, units, now, timeZone);
  }
  const end = formatZonedTime(alert.expires, now, timeZone);
  return new Date(alert.onset) > now
    ? `From ${formatZonedTime(alert.onset, now, timeZone)} until ${end}`
    : `Until ${end}`;
}

/** A cached "Cover your vehicle now" becomes unsafe as the storm nears, so a storm's advice is computed for `now`. */
export function selectInstruction({hailReason: reason, instruction}: Alert, now: Date): string | null {
  if (reason?.source !== 'storm') {
    return instruction;
  }
  return getHailAdvice({risk: 'imminent', reason, isInsideWarning: instruction === SHELTER_ADVICE}, now);
}

/** Returns the rows of the Alerts tab: each section's title, then its alerts in the order of `alerts`. */
export function buildAlertListItems(alerts: Alert[], now: Date): (string | Alert)[] {
  const active = alerts.filter(alert => isAlertActive(alert, now));
  const recent = alerts.filter(
    alert => !active.includes(alert) && now.getTime() - Date.parse(alert.expires) < ALERT_RETENTION_MS,
  );
  return [
    ...(active.length > 0 ? ['Active', ...active] : []),
    ...(recent.length > 0 ? ['Last 48 hours', ...recent] : []),
  ];
}

export function listAffectedLocations(alert: Alert, locations: SavedLocation[] = []): SavedLocation[] {
  return locations.filter(({id}) => alert.locationIds.includes(id));
}
