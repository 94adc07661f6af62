import type {Severity} from '@hail/common/schemas/alerts';
import type {HailReason} from '@hail/common/schemas/hail';
import type {Location} from '@hail/common/schemas/locations';
import {computeLocationStatus, type ActiveAlert, type LocationStatus} from 'components/locations/locationStatus';
import {buildLocation} from './builders';
import {getTestTime, TEST_NOW} from './time';

/** A storm with hail of 1.75 in that takes 20 minutes to pass. */
export function buildStormReason(arrivalMinutes: number): HailReason {
  const [arrivalAt, endsAt] = [getTestTime(arrivalMinutes), getTestTime(arrivalMinutes + 20)];
  return {source: 'storm', probability: 70, sizeIn: 1.75, arrivalAt, endsAt};
}

export function buildStormRisk(arrivalMinutes: number): Partial<Location> {
  return {hailRisk: 'imminent', hailReason: buildStormReason(arrivalMinutes)};
}

/** The id is `event`. */
export function buildActiveAlert(event: string, severity: Severity = 'Severe', remainingMinutes = 40): ActiveAlert {
  return {id: event, event, severity, expires: getTestTime(remainingMinutes)};
}

/** Returns the status of `buildLocation(overrides)` at `TEST_NOW`. */
export function buildLocationStatus(
  overrides: Partial<Location> = {},
  {isResponseCurrent = true} = {},
): LocationStatus {
  return computeLocationStatus(
    {...buildLocation(overrides), isMonitored: true},
    {now: TEST_NOW, units: 'imperial', deviceTimeZone: 'America/Chicago', isResponseCurrent},
  );
}
