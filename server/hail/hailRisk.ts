import {HOUR_MS, IMMINENT_WINDOW_HOURS, POSSIBLE_WINDOW_HOURS} from '@hail/common/durations';
import type {HailReason, HailRisk} from '@hail/common/schemas/hail';
import {HAIL_THRESHOLD_BY_SENSITIVITY, type HailSensitivity} from '@hail/common/schemas/preferences';
import type {Position} from '@hail/common/schemas/primitives';
import type {AlertMessage} from '../noaa/alertMessage';
import type {OutlookWindows} from './outlook/outlookWindows';
import type {StormThreat} from './storms/stormThreat';

export type RaisedHailRisk = Exclude<HailRisk, 'none'>;
export const HAIL_RISK_RANK: Record<HailRisk, number> = {none: 0, possible: 1, imminent: 2};

export interface HailAssessment {
  risk: RaisedHailRisk;
  reason: HailReason;
}

/** What each source says about one position. */
interface HailEvidence {
  alerts: Pick<AlertMessage, 'event' | 'hailRisk' | 'maxHailSizeIn' | 'endsAt'>[];
  /** Earliest arrival first. */
  stormThreats: StormThreat[];
  outlook: OutlookWindows;
}

/** Storm tracks and outlooks exist for the contiguous US only. `position` must be inside our coverage. */
export function hasHailForecast({lat, lon}: Position): boolean {
  return lat > 24 && lat < 50 && lon > -126 && lon < -66;
}

function findStormReason(threats: StormThreat[], threshold: number): HailReason | undefined {
  const threat = threats.find(({probability}) => probability >= threshold);
  return (
    threat && {
      source: 'storm',
      probability: threat.probability,
      sizeIn: threat.sizeIn,
      arrivalAt: threat.arrivalAt.toISOString(),
      endsAt: threat.endsAt.toISOString(),
    }
  );
}

/** Returns the alert of level `risk` with the largest hail. */
function findAlertReason(alerts: HailEvidence['alerts'], risk: RaisedHailRisk): HailReason | undefined {
  const [alert] = alerts
    .filter(({hailRisk}) => hailRisk === risk)
    .sort((a, b) => (b.maxHailSizeIn ?? 0) - (a.maxHailSizeIn ?? 0));
  return (
    alert && {source: 'alert', event: alert.event, sizeIn: alert.maxHailSizeIn, endsAt: alert.endsAt.toISOString()}
  );
}

function findOutlookReason(
  probability: number | null,
  windowHours: number,
  threshold: number,
  now: Date,
): HailReason | undefined {
  if (probability === null || probability < threshold) {
    return undefined;
  }
  return {
    source: 'outlook',
    probability,
    windowHours,
    endsAt: new Date(now.getTime() + windowHours * HOUR_MS).toISOString(),
  };
}

/** Applies the risk rule. Returns null for the risk `none`. Within a level, the most specific source is the reason. */
export function computeHailRisk(
  {alerts, stormThreats, outlook}: HailEvidence,
  sensitivity: HailSensitivity,
  now: Date,
): HailAssessment | null {
  const threshold = HAIL_THRESHOLD_BY_SENSITIVITY[sensitivity];
  const imminentReason =
    findStormReason(stormThreats, threshold) ??
    findAlertReason(alerts, 'imminent') ??
    findOutlookReason(outlook.imminentWindowProb, IMMINENT_WINDOW_HOURS, threshold, now);
  if (imminentReason !== undefined) {
    return {risk: 'imminent', reason: imminentReason};
  }
  const possibleReason =
    findAlertReason(alerts, 'possible') ??
    findOutlookReason(outlook.possibleWindowProb, POSSIBLE_WINDOW_HOURS, threshold, now);
  return possibleReason === undefined ? null : {risk: 'possible', reason: possibleReason};
}

function getArrivalMs(reason: HailReason): number {
  return reason.source === 'storm' ? Date.parse(reason.arrivalAt) : Number.MAX_SAFE_INTEGER;
}

/** Orders tracked storms by arrival, before all other reasons. */
export function compareByArrival(a: HailReason, b: HailReason): number {
  return getArrivalMs(a) - getArrivalMs(b);
}
