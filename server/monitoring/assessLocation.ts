import type {HailSensitivity} from '@hail/common/schemas/preferences';
import {findActiveAlerts, type ZonedPosition} from '../alerts/alertIndex';
import type {MessageSummary} from '../alerts/messageStore';
import {computeHailRisk, type HailAssessment} from '../hail/hailRisk';
import {computeOutlookWindows} from '../hail/outlook/outlookWindows';
import {findStormThreats} from '../hail/storms/stormThreat';
import type {WeatherSnapshot} from './weatherCache';

export interface LocationAssessment {
  /** One message per active NWS event. */
  alerts: MessageSummary[];
  /** Null for the risk `none`. */
  hail: HailAssessment | null;
}

/** Computes the active alerts and hail risk of a location. Home, the alert list and pushes all use this result. */
export function assessLocation(
  weather: WeatherSnapshot,
  position: ZonedPosition,
  sensitivity: HailSensitivity,
  now: Date,
): LocationAssessment {
  const alerts = findActiveAlerts(weather.alerts, position, now);
  const stormThreats = findStormThreats(weather.storms, position, now);
  const outlook = computeOutlookWindows(weather.outlook, position, now);
  return {alerts, hail: computeHailRisk({alerts, stormThreats, outlook}, sensitivity, now)};
}
