import type {Units} from '@hail/common/schemas/accounts';
import type {Conditions} from '@hail/common/schemas/forecasts';
import {formatTemperature, formatWindSpeed, getCompassPoint} from '@hail/common/units';

export const MISSING_VALUE = '—';

const DIRECTION_BY_LETTER: Record<string, string> = {N: 'north', E: 'east', S: 'south', W: 'west'};

export type Wind = Pick<Conditions, 'windMs' | 'windDeg'>;

export function formatOptionalTemperature(tempC: number | null, units: Units): string {
  return tempC === null ? MISSING_VALUE : formatTemperature(tempC, units);
}

export function formatOptionalPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}

// The functions below return phrases for screen readers.

export function describeTemperature(name: string, tempC: number | null, units: Units): string {
  return `${name} ${tempC === null ? 'unavailable' : formatTemperature(tempC, units)}`;
}

export function describeChance(subject: string, percent: number | null): string {
  return percent === null ? `chance of ${subject} unavailable` : `${percent}% chance of ${subject}`;
}

/** Example: "wind 11 mph from the south-west". */
export function describeWind({windMs, windDeg}: Wind, units: Units): string {
  if (windMs === null) {
    return 'wind unavailable';
  }
  const speed = `wind ${formatWindSpeed(windMs, units)}`;
  if (windDeg === null) {
    return speed;
  }
  const direction = [...getCompassPoint(windDeg)].map(letter => DIRECTION_BY_LETTER[letter]).join('-');
  return `${speed} from the ${direction}`;
}
