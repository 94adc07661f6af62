import type {MessageSummary} from '../alerts/messageStore';
import {assessLocation, type LocationAssessment} from './assessLocation';
import {advanceHailState} from './hailNotificationRules';
import type {MonitoredUser} from './monitoredUsers';
import type {HailState} from './tables';
import type {WeatherSnapshot} from './weatherCache';

export interface AssessedLocation extends LocationAssessment {
  id: string;
  /** Those of `alerts` that warrant a push and have a type that the user enabled. */
  notifiableAlerts: MessageSummary[];
  previousHailState: HailState | null;
  hailState: HailState | null;
}

const NOT_MONITORED: LocationAssessment = {alerts: [], hail: null};

/** A user whom no push can reach is not monitored, so a risk that holds when monitoring resumes counts as a rise. */
export function assessUser(weather: WeatherSnapshot, user: MonitoredUser, now: Date): AssessedLocation[] {
  return user.locations.map(location => {
    const {alerts, hail} =
      user.devices.length === 0 ? NOT_MONITORED : assessLocation(weather, location, user.hailSensitivity, now);
    return {
      id: location.id,
      alerts,
      hail,
      notifiableAlerts: alerts.filter(
        ({action, typeCodes}) => action === 'issue' && typeCodes.some(code => user.enabledTypeCodes.includes(code)),
      ),
      previousHailState: location.hailState,
      hailState: advanceHailState(location.hailState, hail),
    };
  });
}
