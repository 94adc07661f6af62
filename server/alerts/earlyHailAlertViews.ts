import {APP_NAME} from '@hail/common/appIdentity';
import {ALERT_RETENTION_MS, HOUR_MS} from '@hail/common/durations';
import {describeHailReason, formatHailSize} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import type {Alert} from '@hail/common/schemas/alerts';
import type {HailReason} from '@hail/common/schemas/hail';
import type {Database} from '../database/connection';
import {groupBy} from '../groupBy';
import {listThreatenedLocations, selectHailAdvice} from '../hail/threatenedLocations';
import type {LocationWeather, UserWeather} from '../locations/userWeather';
import {formatNameList, joinSentences} from '../notifications/text';
import type {EarlyHailAlertRow} from './tables';

const LABELS_BY_RISK = {
  imminent: {event: 'Hail Imminent', severity: 'Severe', urgency: 'Immediate'},
  possible: {event: 'Hail Possible', severity: 'Moderate', urgency: 'Expected'},
} as const;

/** A threat can outlast its first estimate by this much. A risk at a later time belongs to other weather. */
const REVISION_MARGIN_MS = 3 * HOUR_MS;

const DISCLAIMER = `This is an estimate by ${APP_NAME}, not an official warning.`;

/** The text holds no relative time, because the app caches it. The app derives the arrival from `hailReason`. */
function describeEvidence(reason: HailReason, units: Units, now: Date): string {
  if (reason.source !== 'storm') {
    return `${describeHailReason(reason, units, now)}.`;
  }
  return joinSentences([
    `A storm tracked by radar brings a ${reason.probability}% chance of hail.`,
    reason.sizeIn === null ? null : `Hail could be up to ${formatHailSize(reason.sizeIn, units)}.`,
  ]);
}

/** An alert is active at a location while it is that location's newest and its source still gives its risk there. */
function isActiveAt(row: EarlyHailAlertRow, {location, hail}: LocationWeather, allRows: EarlyHailAlertRow[]): boolean {
  const isRiskUnchanged = hail?.risk === row.risk && hail.reason.source === row.reason.source;
  return isRiskUnchanged && allRows.find(({locationIds}) => locationIds.includes(location.id)) === row;
}

/** Returns null when all of the alert's locations were deleted. An active alert shows the current estimate. */
function buildAlert(
  row: EarlyHailAlertRow,
  allRows: EarlyHailAlertRow[],
  {user, assessments, now}: UserWeather,
): Alert | null {
  const alerted = assessments.filter(({location}) => row.locationIds.includes(location.id));
  if (alerted.length === 0) {
    return null;
  }
  const active =
    Date.parse(row.reason.endsAt) + REVISION_MARGIN_MS > now.getTime()
      ? alerted.filter(assessment => isActiveAt(row, assessment, allRows))
      : [];
  const threatenedLocations = listThreatenedLocations(active);
  const reason = threatenedLocations?.[0].reason ?? row.reason;
  const locations = (active.length > 0 ? active : alerted).map(({location}) => location);
  const names = formatNameList(locations.map(location => location.name));
  return {
    ...LABELS_BY_RISK[row.risk],
    id: row.id,
    messageIds: allRows.filter(({eventKey}) => eventKey === row.eventKey).map(({id}) => id),
    typeCode: 'early-hail',
    headline: row.risk === 'imminent' ? `Hail may reach ${names}` : `Hail is possible at ${names}`,
    description: `${describeEvidence(reason, user.units, now)}\n\n${DISCLAIMER}`,
    instruction: threatenedLocations && selectHailAdvice(threatenedLocations, now),
    sentAt: row.createdAt.toISOString(),
    onset: reason.source === 'storm' ? reason.arrivalAt : row.createdAt.toISOString(),
    expires: reason.endsAt,
    isActive: active.length > 0,
    maxHailSizeIn: reason.source === 'outlook' ? null : reason.sizeIn,
    source: 'earlyHail',
    hailReason: reason,
    locationIds: locations.map(location => location.id),
    timeZone: locations[0]?.timeZone ?? null,
    geometry: null,
  };
}

/** Returns one alert per early-hail event of the user that is active or ended within the last 48 hours. */
export async function listEarlyHailAlerts(database: Database, userWeather: UserWeather): Promise<Alert[]> {
  const rows = await database
    .selectFrom('earlyHailAlerts')
    .selectAll()
    .where('userId', '=', userWeather.user.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return [...groupBy(rows, row => row.eventKey).values()]
    .flatMap(([newestRow]) => buildAlert(newestRow, rows, userWeather) ?? [])
    .filter(alert => Date.parse(alert.expires) > userWeather.now.getTime() - ALERT_RETENTION_MS);
}
