import {HOUR_MS} from '@hail/common/durations';
import type {Conditions} from '@hail/common/schemas/forecasts';
import type {Observation} from '../noaa/observation';
import {formatEpochHour, getEpochHour} from './epochHours';

export type Measurements = Pick<Conditions, 'tempC' | 'windMs' | 'windDeg'>;

/** Many stations report hourly, and NWS publishes their reports late. */
const MAX_OBSERVATION_AGE_MS = 2 * HOUR_MS;

function hasMeasurement({tempC, windMs}: Measurements): boolean {
  return tempC !== null || windMs !== null;
}

export function isUsableObservation(observation: Observation, now: Date): boolean {
  return (
    hasMeasurement(observation) && Math.abs(now.getTime() - Date.parse(observation.time)) <= MAX_OBSERVATION_AGE_MS
  );
}

/** NWS reports calm as speed 0 from 0 degrees, which is not a north wind. */
function getWind({windMs, windDeg}: Measurements): Omit<Measurements, 'tempC'> {
  return {windMs, windDeg: windMs === 0 ? null : windDeg};
}

/** Prefers a recent `observation`, and takes what it lacks from the current `forecastHour`. Null when nothing is known. */
export function selectConditions(
  observation: Observation | null,
  forecastHour: Measurements,
  now: Date,
): Conditions | null {
  if (observation !== null && isUsableObservation(observation, now)) {
    return {
      time: observation.time,
      source: 'observation',
      tempC: observation.tempC ?? forecastHour.tempC,
      ...getWind(observation.windMs === null ? forecastHour : observation),
    };
  }
  if (!hasMeasurement(forecastHour)) {
    return null;
  }
  return {
    time: formatEpochHour(getEpochHour(now)),
    source: 'forecast',
    tempC: forecastHour.tempC,
    ...getWind(forecastHour),
  };
}
