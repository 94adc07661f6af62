import {isWarningEvent} from '@hail/common/alertCatalog';
import {HOUR_MS} from '@hail/common/durations';
import {getHailAdvice, getShelterAdvice} from '@hail/common/hailText';
import type {Units} from '@hail/common/schemas/accounts';
import type {Conditions} from '@hail/common/schemas/forecasts';
import type {HailReason, HailRisk} from '@hail/common/schemas/hail';
import type {Location, RiskSource} from '@hail/common/schemas/locations';
import {compareWarnings} from 'components/alerts/alertOrder';
import {describeCachedHailReason} from 'components/alerts/hailReasonText';
import type {SavedLocation} from 'network/edits/applyEdits';
import {formatCount} from 'utils/formatCount';

/** The server accepts an observation for 2 hours; cached conditions stay on screen for 1 more. */
const MAX_CONDITIONS_AGE_MS = 3 * HOUR_MS;

const DELAY_TEXT_BY_SOURCE: Record<RiskSource, string> = {
  alerts: 'Weather alerts are delayed',
  storms: 'Storm tracking is delayed',
  outlook: 'The hail outlook is delayed',
};

export type ActiveAlert = Location['activeAlerts'][number];

interface HailStatus {
  risk: HailRisk | 'unknown' | 'unmonitored';
  /** Null unless `risk` is `possible` or `imminent`. */
  reason: HailReason | null;
  /** The line under the badge. */
  explanation: string;
}

/** What the possibly cached data of a location still establishes at the current time. */
export interface LocationStatus extends HailStatus {
  id: string;
  name: string;
  timeZone: string;
  advice: string | null;
  /** The NWS alerts that have not expired, most urgent first. */
  alerts: ActiveAlert[];
  /** The most urgent of `alerts` that is a warning. */
  warning: ActiveAlert | undefined;
  alertCountText: string;
  conditions: Conditions | null;
}

interface StatusContext {
  now: Date;
  units: Units;
  deviceTimeZone: string;
  /** False when the location comes from a cache that could not be refreshed. */
  isResponseCurrent: boolean;
}

/** A raised risk holds until its own end. `none` needs a current response with no stale source. */
function computeHailStatus(location: Location, timeZone: string, context: StatusContext): HailStatus {
  const {now, units, isResponseCurrent} = context;
  const {hailRisk, hailReason: reason, staleSources, hasHailForecast} = location;
  if (reason !== null) {
    return new Date(reason.endsAt) > now
      ? {risk: hailRisk, reason, explanation: describeCachedHailReason(reason, units, now, timeZone)}
      : {risk: 'unknown', reason: null, explanation: 'Hail was a risk earlier. Waiting for an update'};
  }
  if (!isResponseCurrent) {
    return {risk: 'unknown', reason: null, explanation: 'Can’t check for hail right now'};
  }
  if (staleSources[0] !== undefined) {
    const explanation = `${DELAY_TEXT_BY_SOURCE[staleSources[0]]}, so hail can’t be ruled out`;
    return {risk: 'unknown', reason: null, explanation};
  }
  const explanation = hasHailForecast
    ? 'No hail threat right now'
    : 'Based on official alerts only: storm tracking and hail outlooks don’t cover this area';
  return {risk: 'none', reason: null, explanation};
}

function selectAdvice({risk, reason}: HailStatus, alerts: ActiveAlert[], now: Date): string | null {
  const shelterAdvice = getShelterAdvice(alerts.map(({event}) => event));
  if (shelterAdvice === null && reason !== null && (risk === 'possible' || risk === 'imminent')) {
    return getHailAdvice({risk, reason, isInsideWarning: false}, now);
  }
  return shelterAdvice;
}

function formatAlertCount(count: number, isCountCurrent: boolean): string {
  if (count > 0) {
    return formatCount(count, 'active alert');
  }
  return isCountCurrent ? 'No official alerts' : 'Can’t check for alerts';
}

export function computeLocationStatus(location: SavedLocation, context: StatusContext): LocationStatus {
  const {now, deviceTimeZone, isResponseCurrent} = context;
  const {id, name} = location;
  if (!location.isMonitored) {
    return {
      id,
      name,
      timeZone: deviceTimeZone,
      risk: 'unmonitored',
      reason: null,
      explanation: 'Monitoring starts when you’re back online',
      advice: null,
      alerts: [],
      warning: undefined,
      alertCountText: formatAlertCount(0, false),
      conditions: null,
    };
  }

  const {activeAlerts, conditions, staleSources} = location;
  const timeZone = location.timeZone ?? deviceTimeZone;
  const hail = computeHailStatus(location, timeZone, context);
  const alerts = activeAlerts.filter(({expires}) => new Date(expires) > now);
  return {
    id,
    name,
    timeZone,
    ...hail,
    advice: selectAdvice(hail, alerts, now),
    alerts,
    warning: alerts.filter(({event}) => isWarningEvent(event)).sort(compareWarnings)[0],
    alertCountText: formatAlertCount(alerts.length, isResponseCurrent && !staleSources.includes('alerts')),
    conditions: conditions && now.getTime() - Date.parse(conditions.time) < MAX_CONDITIONS_AGE_MS ? conditions : null,
  };
}
