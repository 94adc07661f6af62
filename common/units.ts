import type {Units} from './schemas/accounts';

const MPH_PER_METER_PER_SECOND = 2.236936;
export const KMH_PER_METER_PER_SECOND = 3.6;
const CENTIMETERS_PER_INCH = 2.54;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export function formatTemperature(tempC: number, units: Units): string {
  return units === 'imperial' ? `${Math.round(tempC * 1.8 + 32)}°F` : `${Math.round(tempC)}°C`;
}

export function formatWindSpeed(windMs: number, units: Units): string {
  return units === 'imperial'
    ? `${Math.round(windMs * MPH_PER_METER_PER_SECOND)} mph`
    : `${Math.round(windMs * KMH_PER_METER_PER_SECOND)} km/h`;
}

export function formatHailDiameter(sizeIn: number, units: Units): string {
  return units === 'imperial'
    ? `${Number(sizeIn.toFixed(2))} in`
    : `${Number((sizeIn * CENTIMETERS_PER_INCH).toFixed(1))} cm`;
}

/** Returns the nearest of the 16 compass points for `degrees` from 0 to 360. */
export function getCompassPoint(degrees: number): string {
  return COMPASS_POINTS[Math.round(degrees / 22.5)] ?? 'N';
}
